import type { TrialBalance } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { DetailScreen } from '../../components/detail-screen';
import { usePeriodPresets } from '../../components/list/date-range-filter';
import { FilterRow, Toolbar } from '../../components/list/filters';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useReportFilters } from '../organisation/use-report-filters';

function AccountRow({ account }: { account: TrialBalance['accounts'][number] }) {
  const { formatMoney } = useFormatters();
  const formatBalance = (balanceMinor: number) =>
    `${formatMoney(Math.abs(balanceMinor))} ${balanceMinor < 0 ? 'Cr' : 'Dr'}`;
  return (
    <ListRow
      title={`${account.code} ${account.name}`}
      subtitle={joinDetails(
        account.openingMinor !== 0 && `Opening ${formatBalance(account.openingMinor)}`,
        `Debits ${formatMoney(account.debitMinor)}`,
        `Credits ${formatMoney(account.creditMinor)}`,
      )}
      value={formatBalance(account.closingMinor)}
    />
  );
}

export function TrialBalanceScreen() {
  const { formatMoney } = useFormatters();
  const filters = useReportFilters({ period: usePeriodPresets().thisFiscalYear });
  return (
    <>
      <Toolbar>
        <FilterRow>{filters.chips}</FilterRow>
      </Toolbar>
      <DetailScreen query={useRouteQuery('getTrialBalance', { query: filters.query })}>
        {(report) => (
          <>
            <DetailRow label="Total debits" value={formatMoney(report.totalDebitMinor)} isTotal />
            <DetailRow label="Total credits" value={formatMoney(report.totalCreditMinor)} isTotal />
            <Section title="Accounts and closing balances">
              {report.accounts.map((account) => (
                <AccountRow key={account.id} account={account} />
              ))}
            </Section>
          </>
        )}
      </DetailScreen>
    </>
  );
}
