import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { CORNER_RADIUS, layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './icon';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps, so it stays readable with large system fonts. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { color, backgroundColor } = {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    secondary: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
    text: { color: colors.primary, backgroundColor: 'transparent' },
    destructive: { color: colors.error, backgroundColor: colors.errorContainer },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        pressed && layout.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  color,
  onPress,
}: {
  label: string;
  icon: IconName;
  color?: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.iconButton, pressed && layout.pressed]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1, textAlign: 'center' },

  disabled: { opacity: 0.45 },
});
