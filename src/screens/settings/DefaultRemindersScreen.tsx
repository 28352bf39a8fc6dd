import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { OffsetChips } from '../../components/fields/OffsetChips';
import { IconTile } from '../../components/IconTile';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { TYPE_ICONS } from '../../components/typeIcons';
import { DOCUMENT_TYPES } from '../../domain/document';
import { useSettings, useUpdateSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';

export function DefaultRemindersScreen(): ReactNode {
  const { t } = useLocale();
  const { defaultOffsets } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <StackHeader title={t('settings.defaultReminders')} />
      <ScrollContent>
        <Footnote>{t('settings.defaultRemindersHint')}</Footnote>
        {DOCUMENT_TYPES.map((type) => (
          <Card key={type} style={styles.card}>
            <View style={styles.heading}>
              <IconTile icon={TYPE_ICONS[type]} tone={type} size={32} />
              <Text role="heading" variant="bodyStrong">
                {t(`common.types.${type}`)}
              </Text>
            </View>
            <OffsetChips
              type={type}
              offsets={defaultOffsets[type]}
              onChange={(offsets) =>
                updateSettings({ defaultOffsets: { ...defaultOffsets, [type]: offsets } })
              }
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
