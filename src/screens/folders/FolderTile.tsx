import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TYPE_ICONS } from '../../components/typeIcons';
import type { DocumentType } from '../../domain/document';
import type { FolderStatistics } from '../../domain/listEntries';
import { useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { RADII, SPACING } from '../../theme/metrics';
import { useIsStackedLayout } from '../../theme/windowSize';
import { createStyles } from '../../theme/useTheme';

const EMPTY_FOLDER: FolderStatistics = { documentCount: 0, overdueCount: 0, nextDate: null };

interface FolderTileProps {
  type: DocumentType;
  statistics: FolderStatistics | undefined;
  onPress: () => void;
}

export function FolderTile({
  type,
  statistics = EMPTY_FOLDER,
  onPress,
}: FolderTileProps): ReactNode {
  const styles = useStyles();
  const { t, formatNearDate } = useLocale();
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const { documentCount, overdueCount, nextDate } = statistics;
  const name = t(`common.types.${type}`);

  function describeNextDate(): string {
    if (overdueCount > 0) return t('upcoming.overdueCount', { count: overdueCount });
    if (nextDate === null) return t('folders.noDates');
    return t(`folders.next.${type}`, { date: formatNearDate(nextDate, 'short', today) });
  }

  return (
    <Touchable
      accessibilityLabel={[
        name,
        describeNextDate(),
        t('common.documents', { count: documentCount }),
      ].join(', ')}
      feedback="highlight"
      onPress={onPress}
      style={[styles.tile, isStacked && styles.fullWidth]}
    >
      <IconTile icon={TYPE_ICONS[type]} tone={type} size={44} />
      <Text variant="bodyStrong" style={styles.name}>
        {name}
      </Text>
      <Text
        variant={overdueCount > 0 ? 'captionStrong' : 'caption'}
        color={overdueCount > 0 ? 'danger' : 'textSecondary'}
      >
        {describeNextDate()}
      </Text>
      <Text variant={documentCount < 100 ? 'largeTitle' : 'title'} style={styles.count}>
        {documentCount}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  name: { marginTop: SPACING.xxl },
  count: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
}));
