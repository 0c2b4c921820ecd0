import type { DashboardChart, DashboardTable } from '@company-manager/contract';
import { Section } from '../../../components/section';
import { EmptyPanel } from '../panel';
import { AxisChart } from './axis-chart';
import { BarChart } from './bar-chart';

/** `table` is the table whose first rows a ranking chart shows. */
export function ChartSection({ chart, table }: { chart: DashboardChart; table: DashboardTable | undefined }) {
  const hasData = chart.series.some(({ values }) => values.some((value) => value !== null && value !== 0));
  const plot = chart.kind === 'bar' ? <BarChart chart={chart} table={table} /> : <AxisChart chart={chart} />;
  return (
    <Section title={chart.interval ? `${chart.title} by ${chart.interval}` : chart.title}>
      {hasData ? plot : <EmptyPanel message="Nothing in this period" />}
    </Section>
  );
}
