import { resolveRecordBranchId } from '#modules/core/organisation';
import { matchTradeBranches, type ContactRecord } from '#modules/trade/contacts';
import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { createFieldError } from '@company-manager/contract';

/** Returns `requestedId`, else the contact's branch, else the actor's default. The actor must trade in that branch. */
export async function resolveTransactionBranchId(
  context: RequestContext,
  requestedId: string | null | undefined,
  contact: ContactRecord,
): Promise<string> {
  const branchId = requestedId ?? contact.branchId ?? (await resolveRecordBranchId(context, null));
  if (branchId === null) {
    throw createFieldError('branchId', 'Choose a branch');
  }
  const branch = await context.transaction
    .selectFrom('branches')
    .select('id')
    .where('id', '=', branchId)
    .where('deletedAt', 'is', null)
    .where(matchTradeBranches('branches.id', context.actor))
    .executeTakeFirstOrThrow(createNotFoundError);
  return branch.id;
}
