import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  ANALYSIS_STEPS,
  type AnalysisProgress,
  type AnalysisStep,
} from '../../actions/capture/analyzePages';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { supportsQrBills } from '../../domain/countries';
import { useSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export function StepList({
  progress,
  pageCount,
}: {
  progress: AnalysisProgress;
  pageCount: number;
}): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { country } = useSettings();
  const isFinished = (step: AnalysisStep): boolean =>
    ANALYSIS_STEPS.indexOf(step) < ANALYSIS_STEPS.indexOf(progress.step);

  function describeResult(step: AnalysisStep): string {
    if (step === progress.step && step !== 'suggesting')
      return t('common.pageOf', { page: progress.pageIndex + 1, total: pageCount });
    if (!isFinished(step)) return '';
    if (step === 'decoding') return t(progress.hasQrBill ? 'analysis.found' : 'analysis.notFound');
    return t('common.pages', { count: pageCount });
  }

  function renderIndicator(step: AnalysisStep): ReactNode {
    if (step === progress.step) return <ActivityIndicator aria-hidden color={colors.link} />;
    return isFinished(step) ? (
      <Icon icon={CircleCheck} color="success" size={24} />
    ) : (
      <Icon icon={Circle} color="control" size={24} />
    );
  }

  return (
    <RowGroup>
      {ANALYSIS_STEPS.filter((step) => step !== 'decoding' || supportsQrBills(country)).map(
        (step) => (
          <View key={step} accessible aria-busy={step === progress.step} style={styles.row}>
            <View style={styles.indicator}>{renderIndicator(step)}</View>
            <Text variant="bodyMedium" style={styles.label}>
              {t(`analysis.step.${step}`)}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {describeResult(step)}
            </Text>
          </View>
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  indicator: { width: 24, alignItems: 'center' },
  label: { flex: 1 },
});
