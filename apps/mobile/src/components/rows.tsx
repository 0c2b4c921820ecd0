import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../theme';
import { SplitRow } from './adaptive-rows';
import { Icon, type IconName } from './icon';
import { StatusChip, type Status } from './status-chip';
import { getMaxFontScale, SecondaryText, ValueText } from './text';

const MAX_SHORT_TITLE_LENGTH = 32;
const MAX_SHORT_SUBTITLE_LENGTH = 56;
const MIN_SHORT_TEXT_WIDTH = 112;
const MIN_LONG_TEXT_WIDTH = 160;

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

/** Returns the width that the texts need beside a value, so that a long name does not wrap after every word. */
export function getMinTitleWidth(title: string, subtitle?: string | null): number {
  const isLong = title.length > MAX_SHORT_TITLE_LENGTH || (subtitle?.length ?? 0) > MAX_SHORT_SUBTITLE_LENGTH;
  return isLong ? MIN_LONG_TEXT_WIDTH : MIN_SHORT_TEXT_WIDTH;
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
  const end = (value || status) && (
    <>
      {value ? <ValueText variant="titleMedium">{value}</ValueText> : null}
      {status && <StatusChip {...status} />}
    </>
  );
  return (
    <RowFrame label={[title, subtitle, value, status?.label].filter(Boolean).join(', ')} onPress={onPress}>
      {leading}
      {icon && <Icon name={icon} color={colors.primary} />}
      <View style={layout.fill}>
        <SplitRow end={end} minStartWidth={getMinTitleWidth(title, subtitle)}>
          <Text variant="bodyLarge">{title}</Text>
          {subtitle ? (
            <SecondaryText variant="bodySmall" maxFontSizeMultiplier={getMaxFontScale(subtitle)}>
              {subtitle}
            </SecondaryText>
          ) : null}
        </SplitRow>
      </View>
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
      <View style={layout.fill}>
        <SplitRow
          end={
            <ValueText variant={variant} style={onPress && { color: colors.primary }}>
              {value}
            </ValueText>
          }
        >
          <Text variant={variant} style={!isTotal && { color: colors.onSurfaceVariant }}>
            {label}
          </Text>
        </SplitRow>
      </View>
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
});
