import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QrBill } from '../../analysis/types';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

function FoundBill({ creditorName, amount, currency }: QrBill): ReactNode {
  const styles = useStyles();
  const { t, formatMoney } = useLocale();
  return (
    <View accessible style={styles.card}>
      <IconTile icon={QrCode} tone="success" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('scanner.billFound')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {creditorName}
        </Text>
      </View>
      {amount !== null && (
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {formatMoney(amount, currency)}
        </Text>
      )}
    </View>
  );
}

interface ScanStatusProps {
  qrBill: QrBill | null;
  showsForeignCode: boolean;
  hint: string;
}

export function ScanStatus({ qrBill, showsForeignCode, hint }: ScanStatusProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();

  function renderStatus(): ReactNode {
    if (qrBill) return <FoundBill {...qrBill} />;
    if (showsForeignCode)
      return <Banner icon={QrCode} title={t('analysis.notice.codeUnrecognized')} />;
    return (
      <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {hint}
      </Text>
    );
  }

  return (
    <View aria-live="polite" style={styles.container}>
      {renderStatus()}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    minHeight: 68,
    justifyContent: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
