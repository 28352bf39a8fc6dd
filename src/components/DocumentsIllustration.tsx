import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { DocumentType } from '../domain/document';
import { RADII, SOFT_SHADOW } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { TYPE_ICONS } from './typeIcons';

const WIDTH = 280;
const HEIGHT = 212;
const LINE_WIDTHS = ['100%', '100%', '58%'] as const;

function PaperSheet({
  type,
  style,
}: {
  type: DocumentType;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sheet, style]}>
      <View style={styles.tile}>
        <IconTile icon={TYPE_ICONS[type]} tone={type} size={36} />
      </View>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

export function DocumentsIllustration({ scale = 1 }: { scale?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { height: HEIGHT * scale }]}>
      <View style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}>
        <View style={styles.disc} />
        <PaperSheet type="warranty" style={styles.leftSheet} />
        <PaperSheet type="contract" style={styles.rightSheet} />
        <PaperSheet type="bill" style={styles.frontSheet} />
        <View style={styles.bell}>
          <Icon icon={Bell} color="onPrimary" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    left: (WIDTH - HEIGHT) / 2,
    width: HEIGHT,
    height: HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
    opacity: scheme === 'dark' ? 0.5 : 1,
  },
  sheet: {
    position: 'absolute',
    width: 108,
    height: 144,
    gap: 9,
    padding: 13,
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.control : colors.surface,
    backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.surface,
    boxShadow: SOFT_SHADOW,
  },
  leftSheet: { left: 14, top: 40, transform: [{ rotate: '-12deg' }] },
  rightSheet: { right: 14, top: 40, alignItems: 'flex-end', transform: [{ rotate: '12deg' }] },
  frontSheet: { left: 86, top: 22 },
  tile: { marginBottom: 11 },
  line: {
    height: 7,
    borderRadius: RADII.pill,
    backgroundColor: scheme === 'dark' ? colors.control : colors.surfaceMuted,
  },
  bell: {
    position: 'absolute',
    left: 166,
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
