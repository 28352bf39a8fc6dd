import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TYPE_ICONS } from '../../components/typeIcons';
import { DOCUMENT_TYPES } from '../../domain/document';
import { useLocale } from '../../i18n/useLocale';
import { RADII, SPACING } from '../../theme/metrics';
import { useIsNarrowLayout, useIsStackedLayout } from '../../theme/windowSize';
import { createStyles, useTheme } from '../../theme/useTheme';
import { FieldAnchor } from './fields/FieldAnchor';
import { useField } from './fields/useField';
import { useReview } from './ReviewContext';

export function TypePicker(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { colors, tints } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const isStacked = useIsStackedLayout();
  const { clearErrors } = useFormContext();
  const { typeSuggested, typeConfidence } = useReview().origin;
  const { value, error, badge, setValue } = useField('type');
  const percentage = Math.round((typeConfidence ?? 0) * 100);
  const isSuggested = value !== null && value === typeSuggested;
  const shownBadge: BadgeProps | undefined = isSuggested
    ? { icon: Sparkles, tone: 'link', label: t('review.suggested', { percentage }) }
    : badge;

  return (
    <FieldAnchor name="type">
      <View style={styles.container}>
        {typeConfidence !== null && (
          <View style={styles.header}>
            <SectionHeader
              title={t('fields.type')}
              accessory={shownBadge && <Badge {...shownBadge} />}
            />
          </View>
        )}
        <View role="radiogroup" accessibilityLabel={t('fields.type')} style={styles.options}>
          {DOCUMENT_TYPES.map((type) => {
            const color = type === value ? type : 'textSecondary';
            return (
              <Touchable
                key={type}
                role="radio"
                aria-checked={type === value}
                accessibilityLabel={t(`common.type.${type}`)}
                onPress={() => {
                  setValue(type);
                  clearErrors();
                }}
                style={[
                  styles.option,
                  !isNarrow && styles.equalWidth,
                  isStacked && styles.halfWidth,
                  type === value && { borderColor: colors[type], backgroundColor: tints[type] },
                ]}
              >
                <Icon icon={TYPE_ICONS[type]} color={color} />
                <Text
                  variant="captionStrong"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {t(`common.type.${type}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {error !== undefined && (
          <Text role="alert" variant="caption" color="danger" style={styles.error}>
            {error}
          </Text>
        )}
      </View>
    </FieldAnchor>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  header: { minHeight: 24, justifyContent: 'center' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '20%',
    paddingHorizontal: 3,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  equalWidth: { flexBasis: '20%' },
  halfWidth: { flexBasis: '40%' },
  label: { fontSize: 12 },
  error: { paddingHorizontal: SPACING.xs },
}));
