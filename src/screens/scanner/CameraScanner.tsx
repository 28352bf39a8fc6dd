import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { FittedBox } from '../../components/layout/FittedBox';
import { StackHeader } from '../../components/layout/Headers';
import { useDialogs } from '../../components/overlays/useDialogs';
import { EmptyState } from '../../components/ScreenStates';
import { toFrame } from '../../domain/geometry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import type { CameraHandle } from '../../services/capture';
import { useServices } from '../../services/Services';
import { PAPER_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { ScannerControls } from './ScannerControls';
import { ScanStatus } from './ScanStatus';
import { useLiveCode } from './useLiveCode';
import { useScannedPages } from './useScannedPages';

export function CameraScanner({ navigation, route }: ScreenProps<'Scanner'>): ReactNode {
  const { maxPageCount } = route.params;
  const { t } = useLocale();
  const { CameraView } = useServices().camera;
  const { chooseOption } = useDialogs();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const isFinishedRef = useRef(false);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const liveCode = useLiveCode();
  const { pageUris, retakeUri, takePage, startRetake, removePage, finishPages } = useScannedPages(
    cameraRef,
    maxPageCount,
  );
  const canAddPage = retakeUri !== null || pageUris.length < maxPageCount;
  useDiscardGuard(pageUris.length > 0, isFinishedRef);

  async function editPage(uri: string, title: string): Promise<void> {
    const command = await chooseOption({
      title,
      options: [
        { value: 'retake', icon: Camera, tone: 'link', title: t('scanner.retake') },
        { value: 'remove', icon: Trash2, tone: 'danger', title: t('common.remove') },
      ],
    });
    if (command === 'retake') startRetake(uri);
    if (command === 'remove') await removePage(uri);
  }

  async function finishScan(): Promise<void> {
    if (isFinishedRef.current || (pageUris.length === 0 && cameraState !== 'ready')) return;
    const uris = await finishPages();
    const files = uris.map((uri, index) => ({
      uri,
      name: t('common.pageOf', { page: index + 1, total: uris.length }),
    }));
    isFinishedRef.current = true;
    navigation.replace('Analysis', {
      ...route.params,
      files,
      source: 'scan',
      livePayload: liveCode.payload,
    });
  }

  function getTitle(): string {
    if (retakeUri !== null)
      return t('scanner.retakeTitle', { page: pageUris.indexOf(retakeUri) + 1 });
    return pageUris.length === 0
      ? t('scanner.title')
      : t('scanner.pageCount', { taken: pageUris.length, count: maxPageCount });
  }

  return (
    <>
      <StackHeader exit="close" title={getTitle()}>
        <IconButton
          icon={Zap}
          variant={isTorchOn ? 'primary' : 'surface'}
          accessibilityLabel={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </StackHeader>
      {cameraState === 'failed' ? (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
        >
          <Button isFitted label={t('common.retry')} onPress={() => setCameraState('starting')} />
        </EmptyState>
      ) : (
        <FittedBox
          proportions={{ width: 3, height: 4 }}
          renderContent={(size) => (
            <>
              {isFocused && (
                <CameraView
                  ref={cameraRef}
                  isTorchOn={isTorchOn}
                  onReady={() => setCameraState('ready')}
                  onError={() => setCameraState('failed')}
                  onCodeScanned={liveCode.handleCode}
                />
              )}
              {liveCode.bounds && (
                <View style={[styles.outline, toFrame(liveCode.bounds, size, SPACING.sm)]} />
              )}
            </>
          )}
        />
      )}
      <ScanStatus
        qrBill={liveCode.qrBill}
        showsForeignCode={liveCode.showsForeignCode}
        hint={t(canAddPage ? 'scanner.hint' : 'scanner.limitReached')}
      />
      <ScannerControls
        pageUris={pageUris}
        retakeUri={retakeUri}
        canTakePage={canAddPage && cameraState === 'ready'}
        onPagePress={editPage}
        onShutter={takePage}
        onDone={finishScan}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 3,
    borderRadius: RADII.tile,
    borderColor: PAPER_COLORS.detectedCode,
  },
});
