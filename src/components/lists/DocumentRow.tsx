import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DocumentSummary } from '../../domain/listEntries';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useIsNarrowLayout, useIsStackedLayout } from '../../theme/windowSize';
import { createStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { PressHandler } from '../Touchable';
import { TYPE_ICONS } from '../typeIcons';
import { HighlightedText } from './HighlightedText';
import { SwipeableRow, type SwipeAction } from './SwipeableRow';

export interface StatusLabel {
  label: string;
  tone: Tone;
}

export interface DocumentRowProps {
  document: DocumentSummary;
  subtitle: string;
  status: StatusLabel | null;
  /** Search terms to highlight. */
  terms?: readonly string[];
  excerpt?: string | null;
  /** Marks a document whose reminder came due while the app was closed. */
  hasUnseenReminder?: boolean;
  actions?: SwipeAction[];
  onPress: PressHandler;
}

export function DocumentRow({
  document,
  subtitle,
  status,
  terms = [],
  excerpt,
  hasUnseenReminder = false,
  actions = [],
  onPress,
}: DocumentRowProps): ReactNode {
  const styles = useStyles();
  const { t, formatMoney } = useLocale();
  const isStacked = useIsStackedLayout();
  const titleVariant = useIsNarrowLayout() ? 'label' : 'bodyStrong';
  const { type, title, amount, currency } = document;
  const money = amount !== null && currency !== null ? formatMoney(amount, currency) : null;
  const labelParts = [
    title,
    money,
    subtitle,
    status?.label,
    excerpt,
    t(`common.type.${type}`),
    hasUnseenReminder && t('lists.newReminder'),
  ];

  return (
    <SwipeableRow
      itemKey={document.id}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      actions={actions}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View>
          <IconTile icon={TYPE_ICONS[type]} tone={type} />
          {hasUnseenReminder && (
            <View style={styles.unseenMark}>
              <Icon icon={Bell} color="onPrimary" size={11} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <View style={!isStacked && styles.line}>
            <HighlightedText
              terms={terms}
              variant={titleVariant}
              // A single word is shortened rather than broken in two.
              numberOfLines={isStacked || title.includes(' ') ? 2 : 1}
              style={!isStacked && styles.leading}
            >
              {title}
            </HighlightedText>
            {money !== null && (
              <Text variant={titleVariant} isTabular>
                {money}
              </Text>
            )}
          </View>
          <View style={!isStacked && styles.line}>
            <HighlightedText
              terms={terms}
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={!isStacked && styles.leading}
            >
              {subtitle}
            </HighlightedText>
            {status && (
              <Text
                variant={status.tone === 'neutral' ? 'caption' : 'captionStrong'}
                color={status.tone}
              >
                {status.label}
              </Text>
            )}
          </View>
          {excerpt ? (
            <HighlightedText
              terms={terms}
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
            >
              {excerpt}
            </HighlightedText>
          ) : null}
        </View>
      </View>
    </SwipeableRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // No flexShrink: with it, Yoga ignores the flexBasis of a row's only flexible child.
  leading: { flexGrow: 1, flexBasis: 88, minWidth: 0 },
  unseenMark: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.link,
  },
}));
