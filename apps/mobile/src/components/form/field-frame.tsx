import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../theme';
import { SecondaryText } from '../text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }: PropsWithChildren<FieldFrameProps>) {
  const { colors } = useAppTheme();
  return (
    <View style={[{ gap: spacing.xs }, style]}>
      <Text variant="titleSmall">{label}</Text>
      {children}
      {error && (
        <Text role="alert" aria-live="polite" variant="bodySmall" style={{ color: colors.error }}>
          {error}
        </Text>
      )}
      {!error && hint && <SecondaryText variant="bodySmall">{hint}</SecondaryText>}
    </View>
  );
}

/** `valueText` is undefined while it loads. */
export function ReadOnlyField({ valueText, ...frameProps }: FieldFrameProps & { valueText: string | undefined }) {
  return (
    <FieldFrame {...frameProps}>
      <Text variant="bodyLarge">{valueText ?? '…'}</Text>
    </FieldFrame>
  );
}

export function useInputBoxStyle(error: string | undefined, isFocused = false) {
  const { colors } = useAppTheme();
  const borderColor = isFocused ? colors.primary : colors.outline;
  return {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: error ? colors.error : borderColor,
    backgroundColor: colors.surface,
  };
}
