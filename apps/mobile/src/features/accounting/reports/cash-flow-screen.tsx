import type { CashFlow, SourceType } from '@company-manager/contract';
import { useRouteQuery } from '../../../api/hooks';
import { Section } from '../../../components/section';
import { useFormatters } from '../../../formatting/use-formatters';
import type { ReportSelection } from '../../organisation/use-report-filters';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { SOURCE_TYPE_LABELS } from '../ledger-text';
import { AmountRow } from './amount-row';
import { createPeriodBefore, createPeriodThrough } from './periods';
import { ReportScreen, useFiscalYearFilters } from './report-screen';

const FLOW_TITLES: Record<SourceType, string> = {
  ...SOURCE_TYPE_LABELS,
  sale: 'Paid with sales',
  payment: 'Other customer and supplier payments',
  compensation: 'Paid to staff',
  opening: 'Opening entries',
  manual: 'Manual entries',
};

function OpeningSection({ report, selection }: { report: CashFlow; selection: ReportSelection }) {
  const { from } = selection.period;
  if (!from) {
    return null;
  }
  const filters = { ...selection, period: createPeriodBefore(from) };
  return (
    <Section title="At the start of the period">
      {report.accounts
        .filter((account) => account.openingMinor !== 0)
        .map(({ id, name, openingMinor }) => (
          <AmountRow key={id} label={name} amountMinor={openingMinor} lines={{ ...filters, accountId: id }} />
        ))}
      <AmountRow
        label="Opening cash"
        amountMinor={report.openingMinor}
        lines={{ ...filters, figure: 'cash' }}
        isTotal
      />
    </Section>
  );
}

function FlowSection({ flow, selection }: { flow: CashFlow['flows'][number]; selection: ReportSelection }) {
  const { sourceType, accounts, netMinor, inflowMinor, outflowMinor } = flow;
  const filters = { ...selection, sourceType };
  // The credits of opening entries are their reversals, not payments.
  const hasBothDirections = sourceType !== 'opening' && inflowMinor > 0 && outflowMinor > 0;
  return (
    <Section title={FLOW_TITLES[sourceType]}>
      {accounts.map(({ id, name, amountMinor }) => (
        <AmountRow key={id} label={name} amountMinor={amountMinor} lines={{ ...filters, accountId: id }} />
      ))}
      {accounts.length > 1 && (
        <AmountRow label="Net" amountMinor={netMinor} lines={{ ...filters, figure: 'cash' }} isTotal />
      )}
      {hasBothDirections && (
        <>
          <AmountRow label="Of which money in" amountMinor={inflowMinor} lines={{ ...filters, figure: 'cash_in' }} />
          <AmountRow
            label="Of which money out"
            amountMinor={-outflowMinor}
            lines={{ ...filters, figure: 'cash_out' }}
          />
        </>
      )}
    </Section>
  );
}

function ClosingSection({ report, selection }: { report: CashFlow; selection: ReportSelection }) {
  const { getToday } = useFormatters();
  const cumulativePeriod = createPeriodThrough(selection.period.to ?? getToday());
  return (
    <Section title="At the end of the period">
      {report.accounts.map(({ id, name, closingMinor }) => (
        <AmountRow key={id} label={name} amountMinor={closingMinor} lines={{ ...selection, accountId: id }} />
      ))}
      <AmountRow
        label="Closing cash"
        amountMinor={report.closingMinor}
        lines={{ ...selection, period: cumulativePeriod, figure: 'cash' }}
        isTotal
      />
      <AmountRow label="Net cash flow" amountMinor={report.netMinor} lines={{ ...selection, figure: 'cash' }} isTotal />
    </Section>
  );
}

export function CashFlowScreen() {
  const filters = useFiscalYearFilters();
  const { selection } = filters;
  useExportButton('cash_flow', filters.query);
  return (
    <ReportScreen
      title="Net cash flow"
      filters={filters}
      query={useRouteQuery('getCashFlow', { query: filters.query })}
      getFigure={(report) => report.netMinor}
    >
      {(report) => (
        <>
          <OpeningSection report={report} selection={selection} />
          {report.flows.map((flow) => (
            <FlowSection key={flow.sourceType} flow={flow} selection={selection} />
          ))}
          <ClosingSection report={report} selection={selection} />
        </>
      )}
    </ReportScreen>
  );
}
