import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  error?: string;
  icon?: LucideIcon;
  /** Shows `icon` on a tinted tile. */
  tone?: Tone;
  /** Shown after the title. */
  badge?: BadgeProps;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: PressHandler;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
}

export function Row({
  title,
  subtitle,
  value,
  error,
  icon,
  tone,
  badge,
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />,
  role,
  isChecked,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon &&
        (tone ? <IconTile icon={icon} tone={tone} /> : <Icon icon={icon} color="textSecondary" />)}
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={styles.heading}>
            <Text
              variant={tone ? 'bodyStrong' : 'body'}
              color={error ? 'danger' : 'text'}
              style={styles.shrinking}
            >
              {title}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          {value !== undefined && (
            <Text color="textSecondary" style={styles.shrinking}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {error !== undefined && (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        )}
      </View>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={[title, badge?.label, value, subtitle, error].filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
  accessory: { marginLeft: -SPACING.xs, marginVertical: -SPACING.xs },
});
