import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale, TEXT_PRESETS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

// iOS shifts the text of a single-line input that has a line height.
const { lineHeight, ...INPUT_FONT } = TEXT_PRESETS.bodyMedium;

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<InputHandle>;
}

export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const fontFamily = props.value ? INPUT_FONT.fontFamily : TEXT_PRESETS.body.fontFamily;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale('bodyMedium')}
      style={[
        INPUT_FONT,
        { fontFamily, minHeight: lineHeight, padding: 0, color: colors.text },
        props.multiline && { lineHeight, verticalAlign: 'top' },
        style,
      ]}
      {...props}
    />
  );
}
