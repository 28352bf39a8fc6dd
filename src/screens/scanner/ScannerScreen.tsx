import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { DarkScreen } from '../../components/layout/DarkScreen';
import { StackHeader } from '../../components/layout/Headers';
import { EmptyState } from '../../components/ScreenStates';
import { usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import { CameraScanner } from './CameraScanner';

/** Asks for the camera permission, and shows the scanner once it is granted. */
export function ScannerScreen(props: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const [hasAsked, setHasAsked] = useState(false);

  const askOnce = useEffectEvent(
    () =>
      void requestPermission()
        .catch(console.warn)
        .then(() => setHasAsked(true)),
  );
  useEffect(() => askOnce(), []);

  if (status === 'granted') {
    return (
      <DarkScreen>
        <CameraScanner {...props} />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen>
      <StackHeader exit="close" />
      {hasAsked && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('capture.cameraDeniedTitle')}
          message={t('scanner.deniedMessage')}
        >
          <Button
            isFitted
            label={t('scanner.openSettings')}
            onPress={() => systemSettings.openAppSettings()}
          />
        </EmptyState>
      )}
    </DarkScreen>
  );
}
