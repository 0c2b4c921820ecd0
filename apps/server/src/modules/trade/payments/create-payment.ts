import { postJournalEntries } from '#modules/core/ledger';
import { lockCompanyAndClientId, requireOpenDate, type PostingContext } from '#modules/core/organisation';
import { getContactForUpdate, matchTradeBranches } from '#modules/trade/contacts';
import { getPosUnit } from '#modules/trade/inventory';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import type { StockDocs } from '#platform/database/schema.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  ApiError,
  createFieldError,
  SETTLING_DIRECTIONS,
  type ContactType,
  type Payment,
  type PaymentInput,
} from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import type { Selectable } from 'kysely';
import { getDocSettlement, lockOriginalDoc } from './doc-settlement.ts';
import { buildPaymentEntry } from './journal-entries.ts';
import { getPayment, insertPayments } from './payments.ts';
import { resolveTransactionBranchId } from './transaction-branch.ts';

/** A seller may link a payment only to their own sale. */
async function getLinkedDocForUpdate(context: PostingContext, docId: string): Promise<Selectable<StockDocs>> {
  const { transaction, actor } = context;
  await lockOriginalDoc(context, docId);
  return transaction
    .selectFrom('stockDocs')
    .selectAll()
    .where(matchValues({ id: docId, agentId: hasPermission(actor, 'payments.manage') ? undefined : actor.memberId }))
    .where(matchTradeBranches('stockDocs.branchId', actor))
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function requirePayableDoc(
  context: PostingContext,
  doc: Selectable<StockDocs>,
  input: PaymentInput,
  contactType: ContactType,
): Promise<void> {
  if (doc.contactId !== input.contactId) {
    throw createFieldError('docId', 'Choose a document of this contact');
  }
  if (doc.status !== 'posted') {
    throw new ApiError('not_posted');
  }
  const { paidMinor, dueMinor } = await getDocSettlement(context, doc.originalDocId ?? doc.id);
  const isRefund = input.direction !== SETTLING_DIRECTIONS[contactType];
  // Voiding a return voids its payments, which must not undo a payment towards the original.
  if (doc.originalDocId !== null && !isRefund) {
    throw createFieldError('direction', 'A return can only be refunded');
  }
  const maxAmountMinor = Math.max(isRefund ? paidMinor : dueMinor, 0);
  if (input.amountMinor > maxAmountMinor) {
    throw new ApiError(isRefund ? 'refund_exceeds_paid' : 'payment_exceeds_due', { maxAmountMinor });
  }
}

export async function createPayment(requestContext: RequestContext, input: PaymentInput): Promise<Payment> {
  const { id = generateRecordId(), date = requestContext.today } = input;
  const requestHash = hashRequest(requestContext.actor, input);
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'payments', id, requestHash);
  if (isRepeated) {
    return getPayment(context, id);
  }

  // A seller may only collect, dated today. Their contact scope holds only the customers of their POS units.
  if (input.direction === 'out' || date !== context.today) {
    requirePermission(context.actor, 'payments.manage');
  }
  requireOpenDate(context, date);
  const pos = input.posId ? await getPosUnit(context, input.posId) : undefined;
  const doc = input.docId ? await getLinkedDocForUpdate(context, input.docId) : undefined;
  const contact = await getContactForUpdate(context, input.contactId, pos && 'customer');
  const branchId =
    doc?.branchId ?? (await resolveTransactionBranchId(context, input.branchId ?? pos?.branchId, contact));
  if (pos && pos.branchId !== branchId) {
    throw createFieldError('posId', "Choose a point of sale in the payment's branch");
  }
  if (doc) {
    await requirePayableDoc(context, doc, input, contact.type);
  }

  const payments = await insertPayments(context, [
    { ...input, id, date, branchId, requestHash, contactType: contact.type },
  ]);
  await postJournalEntries(context, payments.map(buildPaymentEntry));
  return getPayment(context, id);
}
