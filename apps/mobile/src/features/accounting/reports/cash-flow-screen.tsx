import type { CashFlow, SourceType } from '@company-manager/contract';
import { useRouteQuery } from '../../../api/hooks';
import { DetailRow } from '../../../components/rows';
import { Section } from '../../../components/section';
import { useFormatters } from '../../../formatting/use-formatters';
import type { ScreenProps } from '../../../navigation/types';
import type { ReportSelection } from '../../organisation/use-report-filters';
import { useExportButton } from '../../spreadsheets/list-actions';
import { SOURCE_TYPE_LABELS } from '../ledger-text';
import { LedgerLinkRow, TotalRow } from './amount-rows';
import { ReportScreen, useFiscalYearFilters } from './report-screen';
import { createPeriodBefore } from './statement-groups';

const FLOW_TITLES: Record<SourceType, string> = {
  ...SOURCE_TYPE_LABELS,
  sale: 'Paid with sales',
  payment: 'Other customer and supplier payments',
  compensation: 'Paid to staff',
  opening: 'Opening entries',
  manual: 'Manual entries',
};

function FlowSection({ flow, selection }: { flow: CashFlow['flows'][number]; selection: ReportSelection }) {
  const { formatMoney } = useFormatters();
  const { sourceType, accounts, inflowMinor, outflowMinor } = flow;
  return (
    <Section title={FLOW_TITLES[sourceType]}>
      {accounts.map(({ id, name, amountMinor }) => (
        <LedgerLinkRow key={id} title={name} amountMinor={amountMinor} ledger={{ ...selection, id, sourceType }} />
      ))}
      {accounts.length > 1 && <TotalRow label="Net" amountMinor={flow.netMinor} />}
      {inflowMinor > 0 && outflowMinor > 0 && (
        <>
          <DetailRow label="Of which money in" value={formatMoney(inflowMinor)} />
          <DetailRow label="Of which money out" value={formatMoney(-outflowMinor)} />
        </>
      )}
    </Section>
  );
}

export function CashFlowScreen({ route }: ScreenProps<'CashFlow'>) {
  const filters = useFiscalYearFilters(route.params);
  const { selection } = filters;
  const { from } = selection.period;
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
          <Section title="At the start of the period">
            {from &&
              report.accounts
                .filter((account) => account.openingMinor !== 0)
                .map(({ id, name, openingMinor }) => (
                  <LedgerLinkRow
                    key={id}
                    title={name}
                    amountMinor={openingMinor}
                    ledger={{ ...selection, id, period: createPeriodBefore(from) }}
                  />
                ))}
            <TotalRow label="Opening cash" amountMinor={report.openingMinor} />
          </Section>
          {report.flows.map((flow) => (
            <FlowSection key={flow.sourceType} flow={flow} selection={selection} />
          ))}
          <Section title="At the end of the period">
            {report.accounts.map(({ id, name, closingMinor }) => (
              <LedgerLinkRow key={id} title={name} amountMinor={closingMinor} ledger={{ ...selection, id }} />
            ))}
            <TotalRow label="Closing cash" amountMinor={report.closingMinor} />
          </Section>
        </>
      )}
    </ReportScreen>
  );
}
