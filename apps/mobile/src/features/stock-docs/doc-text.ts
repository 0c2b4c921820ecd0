import { STOCK_DOC_TYPE_LABELS, type StockDocSummary } from '@company-manager/contract';
import type { Status } from '../../components/status-chip';
import { VOIDED_STATUS } from '../../components/void-status';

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
