import type { DashboardChart } from '@company-manager/contract';
import { Section } from '../../../components/section';
import { EmptyPanel } from '../panel';
import { AxisChart } from './axis-chart';
import { BarChart } from './bar-chart';

export function ChartSection({ chart }: { chart: DashboardChart }) {
  const hasData = chart.series.some(({ values }) => values.some((value) => value !== null && value !== 0));
  const Chart = chart.kind === 'bar' ? BarChart : AxisChart;
  return (
    <Section title={chart.interval ? `${chart.title} by ${chart.interval}` : chart.title}>
      {hasData ? <Chart chart={chart} /> : <EmptyPanel message="Nothing in this period" />}
    </Section>
  );
}
