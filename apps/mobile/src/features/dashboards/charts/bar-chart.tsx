import type { DashboardChart, DashboardTable } from '@company-manager/contract';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { SplitRow } from '../../../components/adaptive-rows';
import { ValueText } from '../../../components/text';
import { layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../../theme';
import { Panel } from '../panel';
import { useOpenRecord } from '../use-open-record';
import { useValueFormatter } from '../use-value-formatter';

const BAR_HEIGHT = 8;

function BarFrame({ label, onPress, children }: PropsWithChildren<{ label: string; onPress?: () => void }>) {
  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.bar}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.bar, pressed && layout.pressed]}
    >
      {children}
    </Pressable>
  );
}

/**
 * Horizontal bars, each under its label and value. A negative bar extends to the left of zero. A bar opens the record
 * in the row of `table` with the same index.
 */
export function BarChart({ chart, table }: { chart: DashboardChart; table: DashboardTable | undefined }) {
  const { colors } = useAppTheme();
  const formatValue = useValueFormatter();
  const openRecord = useOpenRecord(table?.entity);
  const values = chart.labels.map((_, index) => chart.series[0]?.values[index] ?? 0);
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const convertToPercent = (length: number) => `${(100 * length) / (max - min)}%`;

  function renderBar(value: number, index: number) {
    const valueText = formatValue(value, chart.valueType);
    const row = table?.rows[index];
    const onPress = openRecord && row && (() => openRecord(row.id));
    return (
      <BarFrame key={index} label={`${chart.labels[index]}: ${valueText}`} onPress={onPress}>
        <SplitRow end={<ValueText variant="titleSmall">{valueText}</ValueText>}>
          <Text variant="bodyMedium" style={onPress && { color: colors.primary }}>
            {chart.labels[index]}
          </Text>
        </SplitRow>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={2} fill={colors.surfaceVariant} />
          <Rect
            x={convertToPercent(Math.min(value, 0) - min)}
            width={convertToPercent(Math.abs(value))}
            height={BAR_HEIGHT}
            rx={2}
            fill={value < 0 ? colors.outline : colors.primary}
          />
        </Svg>
      </BarFrame>
    );
  }

  return (
    <Panel>
      <View>{values.map(renderBar)}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
});
