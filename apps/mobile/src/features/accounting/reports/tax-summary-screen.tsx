import type { TaxSummary } from '@company-manager/contract';
import { useRouteQuery } from '../../../api/hooks';
import { Section } from '../../../components/section';
import { useFormatters } from '../../../formatting/use-formatters';
import type { ReportSelection } from '../../organisation/use-report-filters';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { SOURCE_TYPE_LABELS } from '../ledger-text';
import { AmountRow } from './amount-row';
import { createPeriodBefore, createPeriodThrough } from './periods';
import { ReportScreen, useFiscalYearFilters } from './report-screen';

const NET_TAX_LABEL = 'Tax on sales less tax on purchases';

function AccountSection({
  account,
  selection,
}: {
  account: TaxSummary['accounts'][number];
  selection: ReportSelection;
}) {
  const { id, name, systemKey, openingMinor, movements, closingMinor } = account;
  const { from } = selection.period;
  const lines = { ...selection, accountId: id };
  return (
    <Section title={`${name}, ${systemKey === 'output_tax' ? 'on sales' : 'on purchases'}`}>
      {from && (
        <AmountRow
          label="Brought forward"
          amountMinor={openingMinor}
          lines={{ ...lines, period: createPeriodBefore(from) }}
        />
      )}
      {movements.map(({ sourceType, amountMinor }) => (
        <AmountRow
          key={sourceType}
          label={SOURCE_TYPE_LABELS[sourceType]}
          amountMinor={amountMinor}
          lines={{ ...lines, sourceType }}
        />
      ))}
      <AmountRow label="Closing balance" amountMinor={closingMinor} lines={lines} isTotal />
    </Section>
  );
}

function TotalsSection({ report, selection }: { report: TaxSummary; selection: ReportSelection }) {
  const { getToday } = useFormatters();
  const cumulativePeriod = createPeriodThrough(selection.period.to ?? getToday());
  const isReclaimable = report.owedMinor < 0;
  return (
    <Section title="Totals">
      <AmountRow
        label={NET_TAX_LABEL}
        amountMinor={report.netTaxMinor}
        lines={{ ...selection, figure: 'net_tax' }}
        isTotal
      />
      <AmountRow
        label={isReclaimable ? 'Tax to reclaim' : 'Tax owed'}
        amountMinor={Math.abs(report.owedMinor)}
        lines={{ ...selection, period: cumulativePeriod, figure: isReclaimable ? 'tax_to_reclaim' : 'tax_owed' }}
        isTotal
      />
    </Section>
  );
}

export function TaxSummaryScreen() {
  const filters = useFiscalYearFilters();
  useExportButton('tax_summary', filters.query);
  return (
    <ReportScreen
      title={NET_TAX_LABEL}
      filters={filters}
      query={useRouteQuery('getTaxSummary', { query: filters.query })}
      getFigure={(report) => report.netTaxMinor}
    >
      {(report) => (
        <>
          {report.accounts.map((account) => (
            <AccountSection key={account.id} account={account} selection={filters.selection} />
          ))}
          <TotalsSection report={report} selection={filters.selection} />
        </>
      )}
    </ReportScreen>
  );
}
