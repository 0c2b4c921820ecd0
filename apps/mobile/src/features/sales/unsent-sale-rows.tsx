import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { getCommandStatus } from '../queue/command-status';
import { useUnsentSales } from './queries';

/** Lists a POS's queued sales, newest first. One whose response was lost is also in `storedDocs`, and is left out. */
export function UnsentSaleRows({ posId, storedDocs = [] }: { posId: string; storedDocs?: { id: string }[] }) {
  const navigation = useAppNavigation();
  const { formatDateTime, formatMoney } = useFormatters();
  const storedIds = new Set(storedDocs.map((doc) => doc.id));
  const sales = useUnsentSales().filter((sale) => sale.posId === posId && !storedIds.has(sale.receipt.id));

  return sales
    .toReversed()
    .map(({ receipt, ...sale }) => (
      <ListRow
        key={receipt.id}
        title="Sale"
        subtitle={joinDetails(formatDateTime(receipt.occurredAt), receipt.contactName)}
        value={formatMoney(receipt.totalMinor)}
        status={getCommandStatus(sale)}
        onPress={() => navigation.push('Receipt', { receipt })}
      />
    ));
}
