import type { DashboardChart } from '@company-manager/contract';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { SplitRow } from '../../../components/adaptive-rows';
import { ValueText } from '../../../components/text';
import { spacing, useAppTheme } from '../../../theme';
import { Panel } from '../panel';
import { useValueFormatter } from '../use-value-formatter';

const BAR_HEIGHT = 8;

/** Horizontal bars, each under its label and value. A negative bar extends to the left of zero. */
export function BarChart({ chart }: { chart: DashboardChart }) {
  const { colors } = useAppTheme();
  const formatValue = useValueFormatter();
  const values = chart.labels.map((_, index) => chart.series[0]?.values[index] ?? 0);
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const convertToPercent = (length: number) => `${(100 * length) / (max - min)}%`;
  return (
    <Panel>
      {values.map((value, index) => (
        <View
          key={index}
          accessible
          aria-label={`${chart.labels[index]}: ${formatValue(value, chart.valueType)}`}
          style={{ gap: spacing.xs }}
        >
          <SplitRow end={<ValueText variant="titleSmall">{formatValue(value, chart.valueType)}</ValueText>}>
            <Text variant="bodyMedium">{chart.labels[index]}</Text>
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
        </View>
      ))}
    </Panel>
  );
}
