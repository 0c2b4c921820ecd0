import type { DashboardChart } from '@company-manager/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { useAppTheme } from '../../../theme';
import type { ValueAxis } from './axes';

export const PLOT_HEIGHT = 168;
const GUTTER = 8;
const MAX_COLUMN_WIDTH = 32;
// LineChart leaves this much of its height empty, for cursor labels.
const LINE_CHART_FOOTER_HEIGHT = 40;

export interface PlotProps {
  kind: DashboardChart['kind'];
  series: { color: string; values: number[] }[];
  axis: ValueAxis;
  /** The horizontal space of one point, which is drawn in its centre. */
  slotWidth: number;
  selectedIndex: number;
}

/** The same scale as LineChart's, so that the grid and the markers line up with its path. */
export function calculateY({ min, max }: ValueAxis, value: number): number {
  return GUTTER + ((max - value) / (max - min)) * (PLOT_HEIGHT - 2 * GUTTER);
}

function Columns({ series, axis, slotWidth }: PlotProps) {
  const width = Math.min((0.75 * slotWidth) / series.length, MAX_COLUMN_WIDTH);
  return series.flatMap(({ color, values }, seriesIndex) =>
    values.map((value, index) => (
      <Rect
        key={`${seriesIndex}/${index}`}
        x={(index + 0.5) * slotWidth + (seriesIndex - series.length / 2) * width}
        y={calculateY(axis, Math.max(value, 0))}
        width={width}
        height={Math.abs(calculateY(axis, value) - calculateY(axis, 0))}
        fill={color}
      />
    )),
  );
}

function Markers({ series, axis, slotWidth, selectedIndex }: PlotProps) {
  const x = (selectedIndex + 0.5) * slotWidth;
  return series.map(({ color, values }) => (
    <Circle key={color} cx={x} cy={calculateY(axis, values[selectedIndex] ?? 0)} r={4} fill={color} />
  ));
}

/** A single point has no line, and shows as its marker. */
function Lines({ series, axis, slotWidth }: PlotProps) {
  return series
    .filter(({ values }) => values.length > 1)
    .map(({ color, values }) => (
      <LineChart.Provider key={color} data={values.map((value, timestamp) => ({ timestamp, value }))} yRange={axis}>
        <LineChart
          absolute
          width={(values.length - 1) * slotWidth}
          height={PLOT_HEIGHT + LINE_CHART_FOOTER_HEIGHT}
          yGutter={GUTTER}
          style={{ left: slotWidth / 2 }}
        >
          <LineChart.Path color={color} width={2} showInactivePath={false} pathProps={{ isTransitionEnabled: false }} />
        </LineChart>
      </LineChart.Provider>
    ));
}

export function Plot(props: PlotProps) {
  const { kind, axis, slotWidth, selectedIndex } = props;
  const { colors } = useAppTheme();
  const selectedX = (selectedIndex + 0.5) * slotWidth;
  return (
    <View style={styles.plot}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {axis.ticks.map((tick) => {
          const y = calculateY(axis, tick);
          return (
            <Line key={tick} x2="100%" y1={y} y2={y} stroke={tick === 0 ? colors.outline : colors.outlineVariant} />
          );
        })}
        <Line x1={selectedX} x2={selectedX} y2={PLOT_HEIGHT} stroke={colors.outline} strokeDasharray="3 3" />
        {kind === 'line' ? <Markers {...props} /> : <Columns {...props} />}
      </Svg>
      {kind === 'line' && <Lines {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's locationX is relative to its target, which must be the parent.
  plot: { pointerEvents: 'none', height: PLOT_HEIGHT },
});
