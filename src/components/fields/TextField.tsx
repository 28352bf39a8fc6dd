import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/metrics';
import { TEXT_PRESETS } from '../../theme/typography';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputHandle, type InputProps } from './Input';

export interface TextFieldProps
  extends
    Pick<FieldFrameProps, 'label' | 'error' | 'badge'>,
    Omit<InputProps, 'accessibilityLabel' | 'ref' | 'multiline' | 'onFocus' | 'onBlur'> {
  /** Makes the field multi-line, with room for this many lines. */
  lineCount?: number;
  /** Shown before the text. */
  prefix?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField({
  label,
  error,
  badge,
  lineCount,
  prefix,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<InputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const lineProps: Partial<InputProps> = lineCount
    ? { multiline: true, scrollEnabled: false }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <FieldFrame label={label} error={error} badge={badge} isFocused={isFocused}>
        <View style={styles.line}>
          {prefix}
          <Input
            ref={inputRef}
            accessibilityLabel={label}
            accessibilityHint={error}
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              styles.input,
              { minHeight: (lineCount ?? 1) * TEXT_PRESETS.body.lineHeight },
              style,
            ]}
            {...lineProps}
            {...inputProps}
          />
        </View>
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0 },
});
