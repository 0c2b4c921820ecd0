import type { AccountLedger } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList, useRouteQuery } from '../../api/hooks';
import { Chip } from '../../components/chip';
import { ListScreen } from '../../components/list/list-screen';
import { ALL_DATES } from '../../components/list/periods';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useFormatters } from '../../formatting/use-formatters';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useReportFilters } from '../organisation/use-report-filters';
import { useExportButton } from '../spreadsheets/use-export-button';
import { LedgerLineRow } from './ledger-line-row';
import { formatAccountName, formatSidedAmount } from './ledger-text';
import { SourceTypeFilter } from './source-type-filter';

function LedgerTotals({ ledger }: { ledger: AccountLedger }) {
  const formatters = useFormatters();
  return (
    <>
      <DetailRow label="Opening balance" value={formatSidedAmount(ledger.openingMinor, formatters)} />
      <DetailRow label="Debits" value={formatters.formatMoney(ledger.debitMinor)} />
      <DetailRow label="Credits" value={formatters.formatMoney(ledger.creditMinor)} />
      {ledger.openingMinor !== 0 && (
        <DetailRow label="Net change" value={formatSidedAmount(ledger.debitMinor - ledger.creditMinor, formatters)} />
      )}
      <DetailRow label="Closing balance" value={formatSidedAmount(ledger.closingMinor, formatters)} isTotal />
      <Section title="Entries, newest first" />
    </>
  );
}

export function AccountLedgerScreen({ route }: ScreenProps<'AccountLedger'>) {
  const { id, period = ALL_DATES, branch } = route.params;
  const filters = useReportFilters({ period, branch });
  const [sourceType, setSourceType] = useState(route.params.sourceType);
  const [exactBranch, setExactBranch] = useState(route.params.exactBranch);
  const params = { id };
  const query = { ...filters.query, sourceType, exactBranch: exactBranch?.id };
  const { data: account } = useRouteQuery('getAccount', { params });
  const { data: ledger } = useRouteQuery('getAccountLedger', { params, query: { ...query, limit: 1 } });
  useScreenTitle(account && formatAccountName(account));
  useExportButton('account_ledger', { ...query, accountId: id });

  return (
    <ListScreen
      noun="entry"
      pluralNoun="entries"
      icon="book-open-outline"
      query={useRouteList('getAccountLedger', { params, query })}
      filters={
        <>
          {exactBranch && (
            <Chip
              label={`Only ${exactBranch.name}`}
              icon="close"
              isSelected
              onPress={() => setExactBranch(undefined)}
            />
          )}
          {filters.chips}
          <SourceTypeFilter value={sourceType} onChange={setSourceType} />
        </>
      }
      isFiltered={filters.isFiltered || sourceType !== undefined || exactBranch !== undefined}
      header={ledger && <LedgerTotals ledger={ledger} />}
      renderItem={(line) => <LedgerLineRow line={line} />}
    />
  );
}
