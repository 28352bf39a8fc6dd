import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { getMaxFontScale, TEXT_PRESETS, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits the same width, so that amounts line up in a list. */
  isTabular?: boolean;
}

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_PRESETS[variant],
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_FIGURES,
        style,
      ]}
      {...props}
    />
  );
}
