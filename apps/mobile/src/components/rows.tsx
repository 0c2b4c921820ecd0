import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './icon';
import { StatusChip, type Status } from './status-chip';
import { SecondaryText } from './text';

interface RowFrameProps {
  label?: string;
  extraStyle?: StyleProp<ViewStyle>;
  onPress?: () => void;
  children: ReactNode;
}

export function RowFrame({ label, extraStyle, onPress, children }: RowFrameProps) {
  const { colors } = useAppTheme();
  const style = [
    layout.row,
    styles.row,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    extraStyle,
  ];
  if (!onPress) {
    return (
      <View accessible aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      {children}
    </Pressable>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** An amount or quantity, shown on the right. */
  value?: string;
  status?: Status;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row that has no value or status. Pass null for neither. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One record of a list, or one entry of a menu. */
export function ListRow({ title, subtitle, icon, value, status, leading, trailing, onPress }: ListRowProps) {
  const { colors } = useAppTheme();
  const hasChevron = onPress && !value && !status && trailing === undefined;
  return (
    <RowFrame label={[title, subtitle, value, status?.label].filter(Boolean).join(', ')} onPress={onPress}>
      {leading}
      {icon && <Icon name={icon} color={colors.primary} />}
      <View style={layout.fill}>
        <Text variant="bodyLarge" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <SecondaryText variant="bodySmall">{subtitle}</SecondaryText> : null}
      </View>
      {value || status ? (
        <View style={styles.valueColumn}>
          {value ? (
            <Text variant="titleMedium" style={[layout.tabularFigures, styles.value]}>
              {value}
            </Text>
          ) : null}
          {status && <StatusChip {...status} />}
        </View>
      ) : null}
      {hasChevron ? <Icon name="chevron-right" size={20} /> : trailing}
    </RowFrame>
  );
}

interface DetailRowProps {
  label: string;
  /** The row is omitted if there is no value. */
  value: string | null | undefined;
  isTotal?: boolean;
  /** Opens the record that the value names. */
  onPress?: () => void;
}

/** One labelled value of a record. */
export function DetailRow({ label, value, isTotal = false, onPress }: DetailRowProps) {
  const { colors } = useAppTheme();
  if (!value) {
    return null;
  }
  const variant = isTotal ? 'titleMedium' : 'bodyLarge';
  return (
    <RowFrame label={`${label}, ${value}`} onPress={onPress}>
      <Text variant={variant} style={[styles.label, !isTotal && { color: colors.onSurfaceVariant }]}>
        {label}
      </Text>
      <Text
        variant={variant}
        style={[layout.fill, layout.tabularFigures, styles.value, onPress && { color: colors.primary }]}
      >
        {value}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} color={colors.primary} />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  valueColumn: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
  label: { maxWidth: '55%' },
  value: { textAlign: 'right' },
});
