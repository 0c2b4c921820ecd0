import { matchBranches } from '#platform/access.ts';
import type { Actor } from '#platform/context.ts';
import { canManageMember, hasCompanyWideScope, ROLES } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

/** SQL condition: the row of `members` is the actor, or has a role whose compensation the actor reads. */
export function matchReadableMember(actor: Actor): Expression<SqlBool> {
  const roles = ROLES.filter((role) => hasCompanyWideScope(actor) || canManageMember(actor, { role }));
  return sql`(members.id = ${actor.memberId} or members.role = any(${roles}))`;
}

/** SQL condition: the actor may read the row of `comp_entries`. The query must also have its row of `members`. */
export function matchCompEntryScope(actor: Actor): Expression<SqlBool> {
  const isInBranchScope = matchBranches('compEntries.branchId', actor.scopeBranchIds);
  return sql`(${matchReadableMember(actor)} and (members.id = ${actor.memberId} or ${isInBranchScope}))`;
}
