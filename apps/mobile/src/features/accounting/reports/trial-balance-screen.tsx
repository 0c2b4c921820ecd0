import type { TrialBalance } from '@company-manager/contract';
import { useRouteQuery } from '../../../api/hooks';
import { ListRow } from '../../../components/rows';
import { Section } from '../../../components/section';
import { useFormatters, type Formatters } from '../../../formatting/use-formatters';
import { useAppNavigation } from '../../../navigation/hooks';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { formatAccountName, formatSidedAmount } from '../ledger-text';
import { AmountRow } from './amount-row';
import { ReportScreen, useFiscalYearFilters } from './report-screen';

function describeMovement(account: TrialBalance['accounts'][number], formatters: Formatters): string {
  return [
    account.openingMinor !== 0 && `Opening ${formatSidedAmount(account.openingMinor, formatters)}`,
    account.debitMinor !== 0 && `Debits ${formatters.formatMoney(account.debitMinor)}`,
    account.creditMinor !== 0 && `Credits ${formatters.formatMoney(account.creditMinor)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function TrialBalanceScreen() {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const filters = useFiscalYearFilters();
  useExportButton('trial_balance', filters.query);
  return (
    <ReportScreen
      title="Debits less credits"
      filters={filters}
      query={useRouteQuery('getTrialBalance', { query: filters.query })}
      getFigure={(report) => report.totalDebitMinor - report.totalCreditMinor}
    >
      {(report) => (
        <>
          <AmountRow
            label="Total debits"
            amountMinor={report.totalDebitMinor}
            lines={{ ...filters.selection, figure: 'debits' }}
            isTotal
          />
          <AmountRow
            label="Total credits"
            amountMinor={report.totalCreditMinor}
            lines={{ ...filters.selection, figure: 'credits' }}
            isTotal
          />
          <Section title="Accounts and closing balances">
            {report.accounts.map((account) => (
              <ListRow
                key={account.id}
                title={formatAccountName(account)}
                subtitle={describeMovement(account, formatters)}
                value={formatSidedAmount(account.closingMinor, formatters)}
                onPress={() => navigation.push('AccountLedger', { ...filters.selection, id: account.id })}
              />
            ))}
            {report.accounts.length === 0 && <ListRow title="No entries up to the end of this period" />}
          </Section>
        </>
      )}
    </ReportScreen>
  );
}
