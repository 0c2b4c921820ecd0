import { STOCK_DOC_TYPE_LABELS, type StockDocSummary } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import type { Status } from '../../components/status-chip';
import { VOIDED_STATUS } from '../../components/void-status';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { CONTACT_TYPE_BY_DOC_TYPE } from './doc-types';

const DOC_STATUSES: Record<StockDocSummary['status'], Status> = {
  draft: { label: 'Draft', tone: 'neutral' },
  posted: { label: 'Posted', tone: 'success' },
  voided: VOIDED_STATUS,
};

export function getDocStatus(doc: StockDocSummary): Status {
  return doc.needsReview ? { label: 'Needs review', tone: 'warning' } : DOC_STATUSES[doc.status];
}

export function getDocTitle({ type, number }: Pick<StockDocSummary, 'type' | 'number'>): string {
  return number ? `${STOCK_DOC_TYPE_LABELS[type]} ${number}` : STOCK_DOC_TYPE_LABELS[type];
}

/** Omits the usual status, Posted, so that the exceptions stand out. */
export function StockDocRow({ doc, detail }: { doc: StockDocSummary; detail?: string }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const status = getDocStatus(doc);
  const hasAmounts = doc.type in CONTACT_TYPE_BY_DOC_TYPE;
  const warehouseNames = [...new Set([doc.fromWarehouseName, doc.toWarehouseName])].filter(Boolean).join(' → ');
  return (
    <ListRow
      title={getDocTitle(doc)}
      subtitle={joinDetails(formatDate(doc.date), hasAmounts ? doc.contactName : warehouseNames, detail)}
      value={hasAmounts ? formatMoney(doc.totalMinor) : undefined}
      status={status === DOC_STATUSES.posted ? undefined : status}
      onPress={() => navigation.push('StockDocDetail', { id: doc.id })}
    />
  );
}
