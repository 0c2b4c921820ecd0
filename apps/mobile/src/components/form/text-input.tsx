import { useState, type ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { layout, MAX_HEADING_FONT_SCALE, spacing, useAppTheme } from '../../theme';
import { SecondaryText } from '../text';
import { FieldFrame, useInputBoxStyle, type FieldFrameProps } from './field-frame';

export interface TextInputProps extends FieldFrameProps, Omit<NativeTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The value's unit, shown after it. */
  suffix?: string;
  /** A button at the end of the input. */
  trailing?: ReactNode;
  /** For a form's main figure. */
  isLarge?: boolean;
}

export const EMAIL_INPUT_PROPS = { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false } as const;

export function TextInput({
  label,
  hint,
  error,
  style,
  suffix,
  trailing,
  isLarge = false,
  ...inputProps
}: TextInputProps) {
  const { colors, fonts } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error, isFocused);
  const { fontSize, fontWeight } = isLarge ? fonts.headlineSmall : fonts.bodyLarge;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={[boxStyle, styles.box]}>
        <NativeTextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={isLarge ? MAX_HEADING_FONT_SCALE : undefined}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[layout.fill, styles.input, { color: colors.onSurface, fontSize, fontWeight }]}
        />
        {suffix && (
          <SecondaryText variant="titleSmall" style={styles.suffix}>
            {suffix}
          </SecondaryText>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The input holds the padding, so that a tap near the border focuses it.
  box: { flexDirection: 'row', paddingHorizontal: 0 },
  input: { padding: spacing.md },
  suffix: { alignSelf: 'center', marginHorizontal: spacing.md },
});
