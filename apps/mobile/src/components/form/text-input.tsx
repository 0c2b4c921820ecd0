import { useState } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { spacing, useAppTheme } from '../../theme';
import { FieldFrame, useInputBoxStyle, type FieldFrameProps } from './field-frame';

export type TextInputProps = FieldFrameProps & Omit<NativeTextInputProps, 'style' | 'onFocus' | 'onBlur'>;

export const EMAIL_INPUT_PROPS = { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false } as const;

export function TextInput({ label, hint, error, style, ...inputProps }: TextInputProps) {
  const { colors, fonts } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error, isFocused);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[boxStyle, { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize, paddingVertical: spacing.md }]}
      />
    </FieldFrame>
  );
}
