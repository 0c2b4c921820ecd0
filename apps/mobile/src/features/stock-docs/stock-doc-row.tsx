import { type StockDocSummary } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { getDocStatus, getDocTitle } from './doc-text';
import { CONTACT_TYPE_BY_DOC_TYPE } from './doc-types';

/** Omits the usual status, Posted, so that the exceptions stand out. */
export function StockDocRow({ doc, detail }: { doc: StockDocSummary; detail?: string }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const hasDefaultStatus = doc.status === 'posted' && !doc.needsReview;
  const hasAmounts = doc.type in CONTACT_TYPE_BY_DOC_TYPE;
  const warehouseNames = [...new Set([doc.fromWarehouseName, doc.toWarehouseName])].filter(Boolean).join(' → ');
  return (
    <ListRow
      title={getDocTitle(doc)}
      subtitle={joinDetails(formatDate(doc.date), hasAmounts ? doc.contactName : warehouseNames, detail)}
      value={hasAmounts ? formatMoney(doc.totalMinor) : undefined}
      status={hasDefaultStatus ? undefined : getDocStatus(doc)}
      onPress={() => navigation.push('StockDocDetail', { id: doc.id })}
    />
  );
}
