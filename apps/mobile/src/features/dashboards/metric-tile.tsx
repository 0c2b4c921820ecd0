import type { DashboardMetric } from '@company-manager/contract';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, type IconName } from '../../components/icon';
import { SecondaryText } from '../../components/text';
import { layout, spacing, useAppTheme } from '../../theme';
import { describeChange } from './metric-change';
import { useValueFormatter } from './use-value-formatter';

const MIN_TILE_WIDTH = 150;
const FIGURE_CHARACTER_WIDTH = 11;

export function TileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

interface MetricTileProps {
  metric: DashboardMetric;
  heading?: { title: string; icon: IconName };
  onPress?: () => void;
}

export function MetricTile({ metric, heading, onPress }: MetricTileProps) {
  const { colors } = useAppTheme();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const formatValue = useValueFormatter();
  const figure = formatValue(metric.value, metric.valueType);
  const change = describeChange(metric, formatValue);
  const paddedFigureWidth = figure.length * FIGURE_CHARACTER_WIDTH + spacing.lg + spacing.sm;
  const requiredWidth = Math.max(MIN_TILE_WIDTH, paddedFigureWidth) * fontScale;
  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={[heading?.title, metric.label, figure, change?.text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        {
          minWidth: Math.min(requiredWidth, windowWidth),
          borderColor: colors.outlineVariant,
          backgroundColor: pressed && onPress ? colors.surfaceVariant : colors.surface,
        },
      ]}
    >
      {heading && (
        <View style={styles.heading}>
          <Icon name={heading.icon} size={20} color={colors.primary} />
          <Text variant="titleSmall" style={layout.fill}>
            {heading.title}
          </Text>
        </View>
      )}
      <SecondaryText variant="bodySmall">{metric.label}</SecondaryText>
      <Text variant="titleLarge" numberOfLines={1} adjustsFontSizeToFit style={layout.tabularFigures}>
        {figure}
      </Text>
      <View style={styles.change}>
        {change && <Icon name={change.icon} size={14} />}
        {change && (
          <SecondaryText variant="bodySmall" style={layout.fill}>
            {change.text}
          </SecondaryText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  heading: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 18 },
});
