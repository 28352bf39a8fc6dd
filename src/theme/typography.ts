import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

interface TextPreset {
  fontFamily: keyof typeof FONTS;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function definePreset(
  fontFamily: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextPreset {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_PRESETS = {
  display: definePreset('Inter_700Bold', 40, 46, -1.2),
  largeTitle: definePreset('Inter_700Bold', 32, 38, -0.8),
  title: definePreset('Inter_700Bold', 22, 28, -0.4),
  unit: definePreset('Inter_600SemiBold', 20, 26, -0.3),
  body: definePreset('Inter_400Regular', 16, 22, -0.2),
  bodyMedium: definePreset('Inter_500Medium', 16, 22, -0.2),
  bodyStrong: definePreset('Inter_600SemiBold', 16, 22, -0.2),
  label: definePreset('Inter_600SemiBold', 14, 18, -0.1),
  caption: definePreset('Inter_400Regular', 13, 18, 0),
  captionStrong: definePreset('Inter_600SemiBold', 13, 18, 0),
  micro: definePreset('Inter_500Medium', 11, 14, 0),
};

export type TextVariant = keyof typeof TEXT_PRESETS;

/** Headings are large already, and `micro` labels a tab or a chart column of fixed width. */
export function getMaxFontScale(variant: TextVariant): number {
  // A title must stay larger than body text at its own limit.
  if (variant === 'title') return 1.6;
  return TEXT_PRESETS[variant].fontSize > 16 || variant === 'micro' ? 1.3 : 2;
}
