import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { TILE_SIZE } from './IconTile';

/** A separator starts under the text of its row. */
const SEPARATOR_INSETS = {
  text: SPACING.lg,
  tile: SPACING.lg + TILE_SIZE + SPACING.md,
};

export type SeparatorInset = keyof typeof SEPARATOR_INSETS;

export function Separator({ inset }: { inset: SeparatorInset }): ReactNode {
  return <View style={[useStyles().separator, { marginLeft: SEPARATOR_INSETS[inset] }]} />;
}

export function Card({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card with a separator between its children. */
export function RowGroup({
  children,
  inset = 'text',
}: {
  children: ReactNode;
  inset?: SeparatorInset;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={inset} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
  separator: { height: 1, backgroundColor: colors.border },
}));
