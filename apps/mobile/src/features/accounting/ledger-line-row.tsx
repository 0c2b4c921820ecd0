import type { LedgerLine } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { formatBranchName, formatSidedAmount } from './ledger-text';

export function LedgerLineRow({ line }: { line: LedgerLine }) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const details = joinDetails(formatters.formatDate(line.date), formatBranchName(line));
  return (
    <ListRow
      title={line.memo}
      subtitle={`${details}\nBalance ${formatSidedAmount(line.runningBalanceMinor, formatters)}`}
      value={formatSidedAmount(line.debitMinor - line.creditMinor, formatters)}
      onPress={() => navigation.push('JournalEntryDetail', { id: line.entryId })}
    />
  );
}
