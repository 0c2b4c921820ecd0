// An offline phone keeps selling with the access that it last synchronised. The audit log shows whether the seller
// really had that access, so `isOffline` cannot reach a record that was never in their scope.
import { listBranchSubtreeIds } from '#modules/core/organisation';
import type { RequestContext } from '#platform/context.ts';
import type { Role } from '@company-manager/domain';
import { MAX_QUEUE_AGE_DAYS } from '@company-manager/domain';
import { sql } from 'kysely';

/** Returns the values that `column` of a record has had in the last `MAX_QUEUE_AGE_DAYS`, without the current one. */
export async function listFormerValues<Value>(
  context: RequestContext,
  recordId: string,
  column: string,
): Promise<Value[]> {
  const { rows } = await sql<{ value: Value }>`
    select before -> ${column}::text as value from audit_events
    where entity_id = ${recordId} and entity in ('members', 'contacts') and before ? ${column}
      and at > now() - make_interval(days => ${MAX_QUEUE_AGE_DAYS})
  `.execute(context.transaction);
  return rows.map((row) => row.value);
}

/** Returns whether the actor is, or recently was, an Owner or a manager of one of `branchIds`. */
export async function hasManagedBranch(context: RequestContext, branchIds: string[]): Promise<boolean> {
  const { memberId, role, branchIds: assignedIds } = context.actor;
  const roles = [role, ...(await listFormerValues<Role>(context, memberId, 'role'))];
  const formerIds = await listFormerValues<string[]>(context, memberId, 'branch_ids');
  const managedIds = await listBranchSubtreeIds(context, [...assignedIds, ...formerIds.flat()]);
  return roles.includes('owner') || (roles.includes('manager') && branchIds.some((id) => managedIds.includes(id)));
}
