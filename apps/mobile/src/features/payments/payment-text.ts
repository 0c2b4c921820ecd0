import { createOptions } from '../../components/chip';
import { PAYMENT_METHOD_LABELS } from '../../formatting/text';

export const PAYMENT_METHOD_OPTIONS = createOptions(PAYMENT_METHOD_LABELS);

export const REFUND_DIRECTIONS = { customer: 'out', supplier: 'in' } as const;
