import { DASHBOARD_TITLES, type Dashboard } from '@company-manager/contract';
import type { DateRange } from '@company-manager/domain';
import { useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { DetailHeader } from '../../components/detail-screen';
import { FilterBar } from '../../components/list/filters';
import { getVisibleData, QueryView } from '../../components/query-view';
import { ScrollScreen } from '../../components/scroll-screen';
import { EmptyState } from '../../components/states';
import { SecondaryText } from '../../components/text';
import { formatDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useReportFilters } from '../organisation/use-report-filters';
import { useExportButton } from '../spreadsheets/use-export-button';
import { ChartSection } from './charts/chart-section';
import { describeChange } from './metric-change';
import { MetricTile, TileGrid } from './metric-tile';
import { ReportTable } from './report-table';
import { useValueFormatter } from './use-value-formatter';

// The full title of the location dashboard does not fit the header at 320 points.
const HEADER_TITLES = { ...DASHBOARD_TITLES, location: 'Location coverage' };

function formatRange({ from, to }: DateRange): string {
  return from === to ? formatDate(to) : `${formatDate(from)} – ${formatDate(to)}`;
}

function DashboardHeader({ dashboard }: { dashboard: Dashboard | undefined }) {
  const formatValue = useValueFormatter();
  const metric = dashboard?.metrics[0];
  if (!dashboard || !metric) {
    // No-break spaces keep the header's height, so that the filters do not move while the figures load.
    return <DetailHeader title={'\u00a0'} figure="…" caption={'\u00a0'} />;
  }
  return (
    <DetailHeader
      title={metric.label}
      figure={formatValue(metric.value, metric.valueType)}
      caption={joinDetails(formatRange(dashboard.period), describeChange(metric, formatValue)?.text)}
    />
  );
}

function FinancialModeExplanation() {
  const navigation = useAppNavigation();
  const canChangeMode = usePermission('company.manage');
  return (
    <EmptyState
      icon="bank-outline"
      title="Financial mode is off"
      message="Income, expenses, profit and cash come from the ledger. They appear here once an Owner turns financial mode on."
      actions={
        canChangeMode ? [{ label: 'Set up financial mode', onPress: () => navigation.navigate('FinancialMode') }] : []
      }
    />
  );
}

function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  const { metrics, charts, tables, period, previousPeriod } = dashboard;
  return (
    <>
      <TileGrid>
        {metrics.slice(1).map((metric) => (
          <MetricTile key={metric.key} metric={metric} />
        ))}
      </TileGrid>
      {charts.map((chart) => (
        // A new period resets the chart's selected point.
        <ChartSection
          key={`${chart.key}/${period.from}/${period.to}`}
          chart={chart}
          table={tables.find(({ key }) => key === chart.key)}
        />
      ))}
      {tables.map((table) => (
        <ReportTable key={table.key} table={table} />
      ))}
      <SecondaryText variant="bodySmall" style={{ padding: spacing.lg }}>
        Changes compare with {formatRange(previousPeriod)}.
      </SecondaryText>
    </>
  );
}

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>) {
  const { dashboardKey, selection } = route.params;
  const filters = useReportFilters(selection, { allowsAllDates: false });
  const query = useRouteQuery('getDashboard', { params: { key: dashboardKey }, query: filters.query });
  const visibleDashboard = getVisibleData(query);
  useScreenTitle(HEADER_TITLES[dashboardKey]);
  useExportButton('dashboard', { ...filters.query, dashboardKey });

  if (visibleDashboard?.emptyReason) {
    return <FinancialModeExplanation />;
  }
  return (
    <ScrollScreen>
      <DashboardHeader dashboard={visibleDashboard} />
      <FilterBar>{filters.chips}</FilterBar>
      <QueryView query={query}>{(dashboard) => <DashboardContent dashboard={dashboard} />}</QueryView>
    </ScrollScreen>
  );
}
