import { resolveBranchFilter, type PostingContext } from '#modules/core/organisation';
import { searchByContact } from '#modules/trade/contacts';
import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchDateRange, matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage, type SortOrder } from '#platform/database/pagination.ts';
import type { Payments } from '#platform/database/schema.ts';
import { buildInsert, type Statement } from '#platform/database/statements.ts';
import type { Page, Payment, PaymentQuery } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { type Expression, type Insertable, type Selectable, type SqlBool } from 'kysely';

export type PaymentRecord = Selectable<Payments>;
export type NewPayment = Omit<Insertable<Payments>, 'createdBy' | 'createdAt'>;

function addCreator({ actor, now }: PostingContext, payments: NewPayment[]): Insertable<Payments>[] {
  return payments.map((payment) => ({ ...payment, createdBy: actor.memberId, createdAt: now.toISOString() }));
}

export function buildPaymentInserts(context: PostingContext, payments: NewPayment[]): Statement[] {
  return buildInsert('payments', addCreator(context, payments));
}

/** Stores payments that the caller has validated. The caller posts their journal entries. */
export async function insertPayments(context: PostingContext, payments: NewPayment[]): Promise<PaymentRecord[]> {
  if (payments.length === 0) {
    return [];
  }
  return context.transaction.insertInto('payments').values(addCreator(context, payments)).returningAll().execute();
}

/** A seller reads only the payments that they recorded. */
function matchPaymentScope(actor: Actor): Expression<SqlBool> {
  return hasPermission(actor, 'payments.manage')
    ? matchBranches('branchId', actor.scopeBranchIds)
    : matchValues({ createdBy: actor.memberId });
}

function selectPayments({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('payments')
    .selectAll()
    .select((builder) => [
      selectName('contacts', 'payments.contactId').as('contactName'),
      selectName('branches', 'payments.branchId').as('branchName'),
      builder.selectFrom('stockDocs').select('number').whereRef('stockDocs.id', '=', 'payments.docId').as('docNumber'),
    ])
    .where(matchPaymentScope(actor));
}

export async function listPayments(context: RequestContext, query: PaymentQuery): Promise<Page<Payment>> {
  const { contactId, docId, direction, branch, search } = query;
  let payments = selectPayments(context)
    .where(matchValues({ contactId, docId, direction }))
    .where(matchDateRange('date', query));
  if (branch) {
    payments = payments.where(matchBranches('branchId', await resolveBranchFilter(context, branch)));
  }
  const sortOrder: SortOrder = { columns: ['date', 'createdAt', 'id'], direction: 'desc' };
  return search ? searchByContact(context, payments, query, sortOrder) : fetchPage(payments, query, sortOrder);
}

export function getPayment(context: RequestContext, paymentId: string): Promise<Payment> {
  return selectPayments(context).where('id', '=', paymentId).executeTakeFirstOrThrow(createNotFoundError);
}
