import type { SourceType } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ALL_DATES } from '../../components/list/periods';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useReportFilters } from '../organisation/use-report-filters';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { formatBranchName } from './ledger-text';
import { SourceTypeFilter } from './source-type-filter';

export function JournalScreen() {
  const navigation = useAppNavigation();
  const openImport = useImportAction();
  const { formatDate, formatMoney } = useFormatters();
  const filters = useReportFilters({ period: ALL_DATES });
  const [search, setSearch] = useState('');
  const [sourceType, setSourceType] = useState<SourceType>();
  const query = { ...filters.query, search, sourceType };
  const entriesQuery = useRouteList('listJournalEntries', { query });
  useExportButton('journal', query);
  return (
    <ListScreen
      noun="manual entry"
      pluralNoun="entries"
      icon="book-open-outline"
      emptyMessage="Sales, purchases and payments are posted here automatically."
      query={entriesQuery}
      header={entriesQuery.data?.length ? <Section title="Entries and their total debits" /> : undefined}
      onSearch={setSearch}
      filters={
        <>
          {filters.chips}
          <SourceTypeFilter value={sourceType} onChange={setSourceType} />
        </>
      }
      isFiltered={filters.isFiltered || search !== '' || sourceType !== undefined}
      onCreate={() => navigation.push('JournalEntryForm')}
      onImport={openImport}
      renderItem={(entry) => (
        <ListRow
          title={entry.memo}
          subtitle={joinDetails(formatDate(entry.date), formatBranchName(entry))}
          value={formatMoney(sumMinor(entry.lines.map((line) => line.debitMinor)))}
          onPress={() => navigation.push('JournalEntryDetail', { id: entry.id })}
        />
      )}
    />
  );
}
