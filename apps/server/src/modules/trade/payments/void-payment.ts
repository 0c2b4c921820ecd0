import { buildReversalEntry, postJournalEntries } from '#modules/core/ledger';
import { lockCompany, type PostingContext } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import { ApiError, type Payment } from '@company-manager/contract';
import { lockOriginalDoc } from './doc-settlement.ts';
import { buildPaymentEntry } from './journal-entries.ts';
import { getPayment } from './payments.ts';

/** Voids the posted payments that match `filter`, posts their reversals and returns their count. */
export async function voidPayments(
  context: PostingContext,
  filter: { id: string } | { docId: string },
  reason: string,
): Promise<number> {
  const payments = await context.transaction
    .updateTable('payments')
    .set({ status: 'voided', voidDate: context.today, voidReason: reason })
    .where(matchValues({ ...filter, status: 'posted' }))
    .returningAll()
    .execute();
  const entries = payments.map((payment) => buildReversalEntry(buildPaymentEntry(payment), payment.voidDate));
  await postJournalEntries(context, entries);
  return payments.length;
}

export async function voidPayment(requestContext: RequestContext, paymentId: string, reason: string): Promise<Payment> {
  requirePermission(requestContext.actor, 'payments.manage');
  const context = await lockCompany(requestContext);
  const payment = await getPayment(context, paymentId);
  // The sale would be left unpaid, with no customer to owe it.
  if (payment.contactId === null && payment.status === 'posted') {
    throw new ApiError('payment_without_contact');
  }

  if (payment.docId) {
    await lockOriginalDoc(context, payment.docId);
  }
  const voidedCount = await voidPayments(context, { id: paymentId }, reason);
  if (voidedCount === 0) {
    throw new ApiError('already_voided');
  }
  return getPayment(context, paymentId);
}
