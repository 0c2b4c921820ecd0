import type { PostingContext } from '#modules/core/organisation';
import type { Payments } from '#platform/database/schema.ts';
import type { Insertable, Selectable } from 'kysely';

export type PaymentRecord = Selectable<Payments>;
type NewPayment = Omit<Insertable<Payments>, 'createdBy' | 'createdAt'>;

/** Stores payments that the caller has validated. The caller posts their journal entries. */
export async function insertPayments(context: PostingContext, payments: NewPayment[]): Promise<PaymentRecord[]> {
  if (payments.length === 0) {
    return [];
  }
  const creation = { createdBy: context.actor.memberId, createdAt: context.now.toISOString() };
  return context.transaction
    .insertInto('payments')
    .values(payments.map((payment) => ({ ...payment, ...creation })))
    .returningAll()
    .execute();
}
