import { createOptions } from '../../components/chip';
import type { Status } from '../../components/status-chip';
import { PAYMENT_METHOD_LABELS } from '../../formatting/text';

export const PAYMENT_METHOD_OPTIONS = createOptions(PAYMENT_METHOD_LABELS);

export const REFUND_DIRECTIONS = { customer: 'out', supplier: 'in' } as const;

/** A row that is not voided needs no status. */
export function getVoidStatus(isVoided: boolean): Status | undefined {
  return isVoided ? { label: 'Voided', tone: 'error' } : undefined;
}
