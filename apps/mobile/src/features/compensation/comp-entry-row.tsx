import { COMP_ENTRY_KIND_LABELS, type CompLedgerItem } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { getVoidStatus } from '../../components/void-status';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';

export function CompEntryRow({ entry }: { entry: CompLedgerItem }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const isVoided = entry.status === 'voided';
  return (
    <ListRow
      title={joinDetails(COMP_ENTRY_KIND_LABELS[entry.kind], entry.note)}
      subtitle={joinDetails(formatDate(entry.date), !isVoided && `Balance ${formatMoney(entry.runningBalanceMinor)}`)}
      value={formatMoney(entry.signedAmountMinor)}
      status={getVoidStatus(isVoided)}
      onPress={() => navigation.navigate('CompEntryDetail', { id: entry.id })}
    />
  );
}
