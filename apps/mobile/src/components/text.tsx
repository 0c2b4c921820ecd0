import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme';

export function SecondaryText({ style, ...textProps }: ComponentProps<typeof Text>) {
  const { colors } = useAppTheme();
  return <Text variant="bodyMedium" {...textProps} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
