import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CORNER_RADIUS, layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './icon';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function createOptions<Value extends string>(labelByValue: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labelByValue) as Value[]).map((value) => ({ value, label: labelByValue[value] }));
}

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows that pressing opens a list of choices. A long label is then truncated instead of wrapped. */
  hasMenu?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected = false, hasMenu = false, onPress }: ChipProps) {
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  const outlineStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.touchArea, pressed && layout.pressed]}
    >
      <View style={[styles.outline, outlineStyle, icon && styles.withIcon, hasMenu && styles.withMenu]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="titleSmall" numberOfLines={hasMenu ? 1 : undefined} style={[styles.label, { color }]}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </Pressable>
  );
}

/** Shows all options at once, with one selected. Pressing the selected one does not call `onChange`. */
export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
}: {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}) {
  return (
    <View style={layout.chipRow}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  outline: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  withIcon: { paddingLeft: spacing.sm },
  withMenu: { paddingRight: spacing.sm },
  label: { flexShrink: 1 },
});
