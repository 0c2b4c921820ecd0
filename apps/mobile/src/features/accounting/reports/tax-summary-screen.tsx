import { useRouteQuery } from '../../../api/hooks';
import { Section } from '../../../components/section';
import type { ScreenProps } from '../../../navigation/types';
import { useExportButton } from '../../spreadsheets/list-actions';
import { SOURCE_TYPE_LABELS } from '../ledger-text';
import { LedgerLinkRow, TotalRow } from './amount-rows';
import { ReportScreen, useFiscalYearFilters } from './report-screen';
import { createPeriodBefore } from './statement-groups';

export function TaxSummaryScreen({ route }: ScreenProps<'TaxSummary'>) {
  const filters = useFiscalYearFilters(route.params);
  const { selection } = filters;
  const { from } = selection.period;
  useExportButton('tax_summary', filters.query);
  return (
    <ReportScreen
      title="Tax on sales less tax on purchases"
      filters={filters}
      query={useRouteQuery('getTaxSummary', { query: filters.query })}
      getFigure={(report) => report.netTaxMinor}
    >
      {({ accounts, owedMinor }) => (
        <>
          {accounts.map(({ id, name, systemKey, openingMinor, movements, closingMinor }) => (
            <Section key={id} title={`${name}, ${systemKey === 'output_tax' ? 'on sales' : 'on purchases'}`}>
              {from && (
                <LedgerLinkRow
                  title="Brought forward"
                  amountMinor={openingMinor}
                  ledger={{ ...selection, id, period: createPeriodBefore(from) }}
                />
              )}
              {movements.map(({ sourceType, amountMinor }) => (
                <LedgerLinkRow
                  key={sourceType}
                  title={SOURCE_TYPE_LABELS[sourceType]}
                  amountMinor={amountMinor}
                  ledger={{ ...selection, id, sourceType }}
                />
              ))}
              <TotalRow label="Closing balance" amountMinor={closingMinor} />
            </Section>
          ))}
          <Section title="At the end of the period">
            <TotalRow label={owedMinor < 0 ? 'Tax to reclaim' : 'Tax owed'} amountMinor={Math.abs(owedMinor)} />
          </Section>
        </>
      )}
    </ReportScreen>
  );
}
