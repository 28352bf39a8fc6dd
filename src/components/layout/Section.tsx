import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';

export interface SectionHeaderProps {
  title: string;
  /** A subtotal. */
  value?: string;
  color?: ColorName;
  accessory?: ReactNode;
}

export function SectionHeader({
  title,
  value,
  color = 'textSecondary',
  accessory,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color={color} style={styles.shrinking}>
        {title}
      </Text>
      {Boolean(value) && (
        <Text variant="label" color={color} isTabular style={styles.shrinking}>
          {value}
        </Text>
      )}
      {accessory}
    </View>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

/** An explanation under a card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  shrinking: { flexShrink: 1 },
  footnote: { paddingHorizontal: SPACING.xs },
});
