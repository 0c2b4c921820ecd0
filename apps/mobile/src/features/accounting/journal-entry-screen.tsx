import type { JournalEntry } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { useRouteQuery } from '../../api/hooks';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { HistorySection } from '../history/history-section';

function EntrySide({ title, entry, side }: { title: string; entry: JournalEntry; side: 'debitMinor' | 'creditMinor' }) {
  const { formatMoney } = useFormatters();
  const lines = entry.lines.filter((line) => line[side] > 0);
  return (
    <Section title={title}>
      {lines.map((line) => (
        <DetailRow key={line.id} label={`${line.accountCode} ${line.accountName}`} value={formatMoney(line[side])} />
      ))}
      <DetailRow
        label={`Total ${title.toLowerCase()}`}
        value={formatMoney(sumMinor(lines.map((line) => line[side])))}
        isTotal
      />
    </Section>
  );
}

export function JournalEntryScreen({ route: { params } }: ScreenProps<'JournalEntryDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getJournalEntry', { params })}>
      {(entry) => (
        <>
          <DetailHeader
            title={entry.memo}
            caption={joinDetails(formatDate(entry.date), entry.branchName ?? 'Company')}
          />
          <EntrySide title="Debits" entry={entry} side="debitMinor" />
          <EntrySide title="Credits" entry={entry} side="creditMinor" />
          <HistorySection entity="journal_entries" id={entry.id} />
        </>
      )}
    </DetailScreen>
  );
}
