import CameraOff from 'lucide-react-native/icons/camera-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileUp from 'lucide-react-native/icons/file-up';
import Image from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { CloseOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { supportsQrBills } from '../../domain/countries';
import { useSettings } from '../../hooks/appState';
import { usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n/useLocale';
import type { CaptureRequest } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

export type CaptureMethod = 'camera' | 'file' | 'photos' | 'manual';

function ScanCard({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const hint = t(
    supportsQrBills(useSettings().country) ? 'capture.scanHintQr' : 'capture.scanHint',
  );
  return (
    <Touchable
      accessibilityLabel={`${t('capture.scan')}, ${hint}`}
      onPress={onPress}
      style={styles.scanCard}
    >
      <View style={styles.scanTile}>
        <Icon icon={ScanLine} color="onPrimary" size={26} />
      </View>
      <View style={styles.scanTexts}>
        <Text variant="bodyStrong" color="onPrimary" style={styles.scanTitle}>
          {t('capture.scan')}
        </Text>
        <Text variant="caption" color="onPrimary" style={styles.scanHint}>
          {hint}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="onPrimary" size={18} />
    </Touchable>
  );
}

export function CaptureSheet({
  target,
  maxPageCount,
  close,
}: CaptureRequest & { close: CloseOverlay<CaptureMethod> }): ReactNode {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const camera = usePermission('camera');
  return (
    <Sheet title={t(`capture.title.${target.kind}`)} onDismiss={close}>
      {camera.status === 'denied' ? (
        <Banner
          icon={CameraOff}
          title={t('capture.cameraDeniedTitle')}
          message={t('capture.cameraDeniedMessage')}
          actions={[{ label: t('common.open'), onPress: () => systemSettings.openAppSettings() }]}
        />
      ) : (
        <ScanCard onPress={() => close('camera')} />
      )}
      <RowGroup inset="tile">
        <Row
          icon={FileUp}
          tone="bill"
          title={t('capture.file')}
          subtitle={t('capture.fileHint')}
          onPress={() => close('file')}
        />
        <Row
          icon={Image}
          tone="success"
          title={t('capture.photos')}
          subtitle={t('capture.photosHint', { count: maxPageCount })}
          onPress={() => close('photos')}
        />
        {target.kind === 'newDocument' && (
          <Row
            icon={Keyboard}
            tone="contract"
            title={t('capture.manual')}
            subtitle={t('capture.manualHint')}
            onPress={() => close('manual')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scanCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  scanTile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.banner,
    backgroundColor: `${colors.onPrimary}22`,
  },
  scanTexts: { flex: 1, gap: 2 },
  scanTitle: { fontSize: 18 },
  scanHint: { opacity: 0.75 },
}));
