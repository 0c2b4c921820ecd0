import type { DashboardChart, DashboardValueType } from '@company-manager/contract';
import { formatMajorUnits } from '@company-manager/domain';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useMembership } from '../../../api/session-hooks';
import { SecondaryText } from '../../../components/text';
import { useFormatters } from '../../../formatting/use-formatters';
import { layout, spacing, useAppTheme } from '../../../theme';
import { Panel } from '../panel';
import { useValueFormatter } from '../use-value-formatter';
import { abbreviateNumber, calculateValueAxis, formatPointLabel, type ValueAxis } from './axes';
import { calculateY, Plot, PLOT_HEIGHT } from './plot';

const LABEL_HEIGHT = 16;
const VALUE_LABEL_WIDTH = 40;
const POINT_LABEL_WIDTH = 64;

function AxisLabel({ text, style }: { text: string; style: TextStyle }) {
  return (
    <SecondaryText aria-hidden numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.axisLabel, style]}>
      {text}
    </SecondaryText>
  );
}

function ValueLabels({ axis, valueType }: { axis: ValueAxis; valueType: DashboardValueType }) {
  const { currency } = useMembership().company;
  const { formatQty } = useFormatters();
  const units: Partial<Record<DashboardValueType, string>> = {
    money: currency,
    percent: '%',
    hours: 'Hours',
    kilometres: 'km',
  };
  return (
    <View style={{ width: VALUE_LABEL_WIDTH }}>
      <AxisLabel text={units[valueType] ?? 'Count'} style={{ top: -LABEL_HEIGHT, fontWeight: '600' }} />
      {axis.ticks.map((tick) => (
        <AxisLabel
          key={tick}
          text={abbreviateNumber(valueType === 'money' ? Number(formatMajorUnits(tick, currency)) : tick, formatQty)}
          style={{ top: calculateY(axis, tick) - LABEL_HEIGHT / 2 }}
        />
      ))}
    </View>
  );
}

/** Labels evenly spaced points, as many as fit. */
function PointLabels({ chart, slotWidth }: { chart: DashboardChart; slotWidth: number }) {
  const step = Math.ceil(POINT_LABEL_WIDTH / slotWidth);
  return Array.from({ length: Math.floor(chart.labels.length / step) }, (_, labelIndex) => {
    const index = labelIndex * step + Math.floor((step - 1) / 2);
    const left = (index + 0.5) * slotWidth - POINT_LABEL_WIDTH / 2;
    return (
      <AxisLabel
        key={index}
        text={formatPointLabel(chart, index).short}
        style={{ top: PLOT_HEIGHT, left, width: POINT_LABEL_WIDTH, textAlign: 'center' }}
      />
    );
  });
}

/** Returns the latest point with data in a chart over time, and otherwise the highest point. */
function findInitialIndex({ interval, labels, series }: DashboardChart): number {
  const magnitudes = labels.map((_, index) => Math.max(...series.map(({ values }) => Math.abs(values[index] ?? 0))));
  return interval ? magnitudes.map(Boolean).lastIndexOf(true) : magnitudes.indexOf(Math.max(...magnitudes));
}

/** A line or column chart that shows the values of the touched point. */
export function AxisChart({ chart }: { chart: DashboardChart }) {
  const { colors } = useAppTheme();
  const formatValue = useValueFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const pointCount = chart.labels.length;
  const slotWidth = plotWidth / pointCount;
  const selectedIndex = touchedIndex ?? findInitialIndex(chart);
  const selectedLabel = formatPointLabel(chart, selectedIndex).full;
  const series = chart.series.map(({ label, values }, index) => ({
    color: index === 0 ? colors.primary : colors.outline,
    values: values.map((value) => value ?? 0),
    selectedText: `${label} ${formatValue(values[selectedIndex], chart.valueType)}`,
  }));
  const axis = calculateValueAxis(series.flatMap(({ values }) => values));

  const selectPoint = (index: number) => setTouchedIndex(Math.max(0, Math.min(index, pointCount - 1)));
  const handleTouch = (event: GestureResponderEvent) =>
    selectPoint(Math.floor(event.nativeEvent.locationX / slotWidth));

  return (
    <Panel>
      <View>
        <SecondaryText variant="bodySmall">{selectedLabel}</SecondaryText>
        {series.map(({ color, selectedText }) => (
          <View key={color} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="titleSmall" style={layout.tabularFigures}>
              {selectedText}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.frame}>
        <ValueLabels axis={axis} valueType={chart.valueType} />
        {/* LineChart's own cursor activates on touch, which stops the screen from scrolling. A responder yields to it. */}
        <View
          accessible
          role="slider"
          aria-label={`${chart.title} chart`}
          aria-valuetext={[selectedLabel, ...series.map(({ selectedText }) => selectedText)].join(', ')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          style={layout.fill}
        >
          {plotWidth > 0 && (
            <>
              <Plot kind={chart.kind} series={series} axis={axis} slotWidth={slotWidth} selectedIndex={selectedIndex} />
              <PointLabels chart={chart} slotWidth={slotWidth} />
            </>
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: LABEL_HEIGHT },
  axisLabel: { position: 'absolute', pointerEvents: 'none', fontSize: 11, lineHeight: LABEL_HEIGHT },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
