import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';
import { layout, useAppTheme } from '../theme';

/** How many 16-point digits fit the narrowest row. */
const ROW_DIGIT_COUNT = 26;

export function SecondaryText({ style, ...textProps }: ComponentProps<typeof Text>) {
  const { colors } = useAppTheme();
  return <Text variant="bodyMedium" {...textProps} style={[{ color: colors.onSurfaceVariant }, style]} />;
}

/** A row's value. An amount follows the system font only while it fits one line, so it never breaks between digits. */
export function ValueText({ style, children, ...textProps }: ComponentProps<typeof Text> & { children: string }) {
  // A formatted amount contains only no-break spaces.
  const number = children.split(' ').find((word) => /\d/.test(word));
  const maxFontSizeMultiplier = number ? Math.max(1, ROW_DIGIT_COUNT / number.length) : undefined;
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[layout.tabularFigures, { textAlign: 'right' }, style]}
    >
      {children}
    </Text>
  );
}
