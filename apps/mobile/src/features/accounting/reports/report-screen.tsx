import type { ReactNode } from 'react';
import { DetailHeader } from '../../../components/detail-screen';
import { FilterBar } from '../../../components/list/filters';
import { usePeriodPresets } from '../../../components/list/periods';
import { getVisibleData, QueryView, type QueryState } from '../../../components/query-view';
import { ScrollScreen } from '../../../components/scroll-screen';
import { SecondaryText } from '../../../components/text';
import { formatDate } from '../../../formatting/dates';
import { useFormatters } from '../../../formatting/use-formatters';
import { spacing } from '../../../theme';
import { useReportFilters, type ReportFilters, type ReportSelection } from '../../organisation/use-report-filters';
import { describePeriod } from './periods';

/** Holds a report's filters, which start at `selection` or else at this fiscal year. */
export function useFiscalYearFilters(selection?: ReportSelection): ReportFilters {
  const period = usePeriodPresets().thisFiscalYear;
  return useReportFilters(selection ?? { period });
}

interface ReportHeaderProps {
  /** Names the main figure. */
  title: string;
  /** Undefined while the report is not available. */
  figureMinor: number | undefined;
  filters: ReportFilters;
  /** The report shows balances at the end of the period, and ignores its start. */
  isCumulative?: boolean;
}

export function ReportHeader({ title, figureMinor, filters, isCumulative = false }: ReportHeaderProps) {
  const { formatMoney, getToday } = useFormatters();
  const { period } = filters.selection;
  return (
    <>
      <DetailHeader
        title={title}
        figure={figureMinor === undefined ? '…' : formatMoney(figureMinor)}
        caption={describePeriod(isCumulative ? { to: period.to } : period, getToday())}
      />
      <FilterBar>{filters.chips}</FilterBar>
    </>
  );
}

interface ReportScreenProps<Report> extends Omit<ReportHeaderProps, 'figureMinor'> {
  query: QueryState<Report>;
  getFigure: (report: Report) => number;
  children: (report: Report) => ReactNode;
}

/** Shows a report's main figure, its filters, its rows and the date from which the ledger is complete. */
export function ReportScreen<Report extends { completeFrom: string | null }>({
  query,
  getFigure,
  children,
  ...headerProps
}: ReportScreenProps<Report>) {
  const visibleReport = getVisibleData(query);
  return (
    <ScrollScreen>
      <ReportHeader {...headerProps} figureMinor={visibleReport && getFigure(visibleReport)} />
      <QueryView query={query}>{children}</QueryView>
      {visibleReport?.completeFrom && (
        <SecondaryText variant="bodySmall" style={{ padding: spacing.lg }}>
          The ledger is complete from {formatDate(visibleReport.completeFrom)}. Any earlier activity may show only as
          opening balances.
        </SecondaryText>
      )}
    </ScrollScreen>
  );
}
