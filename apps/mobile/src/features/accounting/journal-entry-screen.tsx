import type { JournalEntry, SourceType } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { formatAccountName, formatBranchName, SOURCE_TYPE_LABELS } from './ledger-text';

function findSourceScreen(sourceType: SourceType) {
  switch (sourceType) {
    case 'manual':
    case 'opening':
      return undefined;
    case 'payment':
      return 'PaymentDetail';
    case 'balance_adjustment':
      return 'BalanceAdjustmentDetail';
    case 'compensation':
      return 'CompEntryDetail';
    default:
      return 'StockDocDetail';
  }
}

function EntrySide({ title, entry, side }: { title: string; entry: JournalEntry; side: 'debitMinor' | 'creditMinor' }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const lines = entry.lines.filter((line) => line[side] > 0);
  return (
    <Section title={title}>
      {lines.map((line) => (
        <DetailRow
          key={line.id}
          label={formatAccountName({ code: line.accountCode, name: line.accountName })}
          value={formatMoney(line[side])}
          onPress={() => navigation.push('AccountDetail', { id: line.accountId })}
        />
      ))}
      <DetailRow
        label={`Total ${title.toLowerCase()}`}
        value={formatMoney(sumMinor(lines.map((line) => line[side])))}
        isTotal
      />
    </Section>
  );
}

function EntryDetails({ entry }: { entry: JournalEntry }) {
  const navigation = useAppNavigation();
  const { counterpartId, sourceType } = entry;
  const isOriginal = entry.event === 'post';
  const sourceScreen = findSourceScreen(sourceType);
  return (
    <>
      <DetailHeader
        title={entry.memo}
        caption={joinDetails(formatDate(entry.date), formatBranchName(entry))}
        status={isOriginal && counterpartId ? { label: 'Reversed', tone: 'neutral' } : undefined}
      />
      <DetailRow
        label="Source"
        value={SOURCE_TYPE_LABELS[sourceType]}
        onPress={sourceScreen && (() => navigation.push(sourceScreen, { id: entry.sourceId }))}
      />
      {counterpartId && (
        <DetailRow
          label="Related entry"
          value={isOriginal ? 'Reversal' : 'Original'}
          onPress={() => navigation.push('JournalEntryDetail', { id: counterpartId })}
        />
      )}
      <EntrySide title="Debits" entry={entry} side="debitMinor" />
      <EntrySide title="Credits" entry={entry} side="creditMinor" />
      {sourceType === 'manual' && !counterpartId && (
        <View style={layout.paddedStack}>
          <Button
            label="Reverse entry"
            variant="destructive"
            onPress={() => navigation.push('JournalReversalForm', { entry })}
          />
        </View>
      )}
      <HistorySection entity="journal_entries" id={entry.id} />
    </>
  );
}

export function JournalEntryScreen({ route: { params } }: ScreenProps<'JournalEntryDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getJournalEntry', { params })}>
      {(entry) => <EntryDetails entry={entry} />}
    </DetailScreen>
  );
}
