import { postJournalEntries } from '#modules/core/ledger';
import {
  getMemberInScope,
  lockCompany,
  lockCompanyAndClientId,
  requireOpenDate,
  resolveRecordBranchId,
} from '#modules/core/organisation';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import { ApiError, type CompEntry, type CompEntryInput } from '@company-manager/contract';
import { canManageCompensation, isPaymentKind } from '@company-manager/domain';
import { buildCompensationEntries } from './journal-entries.ts';
import { matchCompEntryScope } from './scope.ts';

export function selectCompEntries({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('compEntries')
    .innerJoin('members', 'members.id', 'compEntries.memberId')
    .where(matchCompEntryScope(actor));
}

export function getCompEntry(context: RequestContext, entryId: string): Promise<CompEntry> {
  return selectCompEntries(context)
    .selectAll('compEntries')
    .select(['members.name as memberName', 'members.role as memberRole'])
    .select(selectName('branches', 'compEntries.branchId').as('branchName'))
    .where('compEntries.id', '=', entryId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function createCompEntry(requestContext: RequestContext, input: CompEntryInput): Promise<CompEntry> {
  const { transaction, actor, now } = requestContext;
  requirePermission(actor, 'compensation.manage');
  const id = input.id ?? generateRecordId();
  const requestHash = hashRequest(actor, input);
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'compEntries', id, requestHash);
  const member = await getMemberInScope(context, input.memberId);
  if (!canManageCompensation(actor, member)) {
    throw new ApiError('forbidden');
  }

  if (isRepeated) {
    return getCompEntry(context, id);
  }

  requireOpenDate(context, input.date);
  const record = await transaction
    .insertInto('compEntries')
    .values({
      ...input,
      id,
      requestHash,
      branchId: await resolveRecordBranchId(context, input.branchId, member),
      method: isPaymentKind(input.kind) ? input.method : null,
      createdBy: actor.memberId,
      createdAt: now.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await postJournalEntries(context, buildCompensationEntries(record));
  return getCompEntry(context, id);
}

export async function voidCompEntry(
  requestContext: RequestContext,
  entryId: string,
  reason: string,
): Promise<CompEntry> {
  requirePermission(requestContext.actor, 'compensation.manage');
  const context = await lockCompany(requestContext);
  const { memberId, memberRole } = await getCompEntry(context, entryId);
  if (!canManageCompensation(context.actor, { id: memberId, role: memberRole })) {
    throw new ApiError('forbidden');
  }

  const record = await context.transaction
    .updateTable('compEntries')
    .set({ status: 'voided', voidDate: context.today, voidReason: reason })
    .where('id', '=', entryId)
    .where('status', '=', 'posted')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_voided'));
  const voidEntries = buildCompensationEntries(record).filter((entry) => entry.event === 'void');
  await postJournalEntries(context, voidEntries);
  return getCompEntry(context, entryId);
}
