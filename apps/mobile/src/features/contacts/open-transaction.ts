import type { ContactActivity } from '@company-manager/contract';
import type { AppNavigation } from '../../navigation/types';

/** Opens the document, payment or balance adjustment behind a row of a timeline or statement. */
export function openTransaction(
  navigation: AppNavigation,
  { kind, sourceId: id }: Pick<ContactActivity, 'kind' | 'sourceId'>,
): void {
  if (kind === 'payment' || kind === 'refund') {
    navigation.push('PaymentDetail', { id });
  } else if (kind === 'opening' || kind === 'write_off') {
    navigation.push('BalanceAdjustmentDetail', { id });
  } else {
    navigation.push('StockDocDetail', { id });
  }
}
