import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export const TILE_SIZE = 40;

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = TILE_SIZE }: IconTileProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: (RADII.tile * size) / TILE_SIZE,
        backgroundColor: tints[tone],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
