import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';
import { layout, useAppTheme } from '../theme';

/** How many 16-point digits fit the narrowest row. */
const ROW_DIGIT_COUNT = 26;

export function SecondaryText({ style, ...textProps }: ComponentProps<typeof Text>) {
  const { colors } = useAppTheme();
  return <Text variant="bodyMedium" {...textProps} style={[{ color: colors.onSurfaceVariant }, style]} />;
}

/** Returns the largest font scale at which no amount in `text` breaks between its digits. */
export function getMaxFontScale(text: string): number | undefined {
  // A formatted amount contains only no-break spaces.
  const numberLengths = text
    .split(/[ \n]/)
    .filter((word) => /\d/.test(word))
    .map((word) => word.length);
  return numberLengths.length > 0 ? Math.max(1, ROW_DIGIT_COUNT / Math.max(...numberLengths)) : undefined;
}

/** The right-aligned value of a row. */
export function ValueText({ style, children, ...textProps }: ComponentProps<typeof Text> & { children: string }) {
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={getMaxFontScale(children)}
      style={[layout.tabularFigures, { textAlign: 'right', maxWidth: '100%' }, style]}
    >
      {children}
    </Text>
  );
}
