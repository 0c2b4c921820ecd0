import { buildReversalEntry, postJournalEntries } from '#modules/core/ledger';
import { lockCompany, lockCompanyAndClientId, requireOpenDate } from '#modules/core/organisation';
import { getContact, getContactBalance, getContactForUpdate } from '#modules/trade/contacts';
import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import { ApiError, type BalanceAdjustment, type BalanceAdjustmentInput } from '@company-manager/contract';
import { buildBalanceAdjustmentEntry } from './journal-entries.ts';
import { resolveTransactionBranchId } from './transaction-branch.ts';

export function getBalanceAdjustment(
  { transaction, actor }: RequestContext,
  adjustmentId: string,
): Promise<BalanceAdjustment> {
  requirePermission(actor, 'payments.manage');
  return transaction
    .selectFrom('balanceAdjustments')
    .selectAll()
    .select([
      selectName('contacts', 'balanceAdjustments.contactId').as('contactName'),
      selectName('branches', 'balanceAdjustments.branchId').as('branchName'),
    ])
    .where('id', '=', adjustmentId)
    .where(matchBranches('branchId', actor.scopeBranchIds))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Another branch may have collected or written off a debt that is still open in the actor's branches. */
async function requireOpenBalance(context: RequestContext, contactId: string, amountMinor: number): Promise<void> {
  const { balanceMinor: scopedBalanceMinor } = await getContact(context, contactId);
  const companyBalanceMinor = await getContactBalance(context, contactId);
  const maxAmountMinor = Math.max(Math.min(scopedBalanceMinor, companyBalanceMinor), 0);
  if (amountMinor > maxAmountMinor) {
    throw new ApiError('write_off_exceeds_balance', { maxAmountMinor });
  }
}

export async function createBalanceAdjustment(
  requestContext: RequestContext,
  input: BalanceAdjustmentInput,
): Promise<BalanceAdjustment> {
  requirePermission(requestContext.actor, 'payments.manage');
  const { id = generateRecordId(), date = requestContext.today } = input;
  const requestHash = hashRequest(requestContext.actor, input);
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'balanceAdjustments', id, requestHash);
  if (isRepeated) {
    return getBalanceAdjustment(context, id);
  }

  requireOpenDate(context, date);
  const contact = await getContactForUpdate(context, input.contactId);
  const branchId = await resolveTransactionBranchId(context, input.branchId, contact);
  if (input.kind === 'write_off') {
    await requireOpenBalance(context, contact.id, input.amountMinor);
  }

  const adjustment = await context.transaction
    .insertInto('balanceAdjustments')
    .values({
      ...input,
      id,
      date,
      branchId,
      requestHash,
      contactType: contact.type,
      createdBy: context.actor.memberId,
      createdAt: context.now.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await postJournalEntries(context, [buildBalanceAdjustmentEntry(adjustment)]);
  return getBalanceAdjustment(context, id);
}

export async function voidBalanceAdjustment(
  requestContext: RequestContext,
  adjustmentId: string,
  reason: string,
): Promise<BalanceAdjustment> {
  requirePermission(requestContext.actor, 'payments.manage');
  const context = await lockCompany(requestContext);
  const adjustment = await getBalanceAdjustment(context, adjustmentId);
  const voidedRow = await context.transaction
    .updateTable('balanceAdjustments')
    .set({ status: 'voided', voidDate: context.today, voidReason: reason })
    .where('id', '=', adjustmentId)
    .where('status', '=', 'posted')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_voided'));
  await postJournalEntries(context, [buildReversalEntry(buildBalanceAdjustmentEntry(voidedRow), voidedRow.voidDate)]);
  return { ...adjustment, ...voidedRow };
}
