import { matchBranches } from '#platform/access.ts';
import type { Actor } from '#platform/context.ts';
import { hasPermission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

/** SQL condition: `column` is a branch where the actor trades. For a seller, those are the branches of their POS units. */
export function matchTradeBranches(column: string, actor: Actor): Expression<SqlBool> {
  if (hasPermission(actor, 'contacts.read')) {
    return matchBranches(column, actor.scopeBranchIds);
  }
  return sql`${sql.ref(column)} in (
    select pos_units.branch_id from pos_units join pos_assignments on pos_assignments.pos_id = pos_units.id
    where pos_assignments.member_id = ${actor.memberId} and pos_assignments.active)`;
}

/** SQL condition: the actor may read the row of `contacts`. */
export function matchContactScope(actor: Actor): Expression<SqlBool> {
  const branchCondition = sql<SqlBool>`(contacts.branch_id is null or ${matchTradeBranches('contacts.branchId', actor)})`;
  if (hasPermission(actor, 'contacts.read')) {
    return branchCondition;
  }
  return sql`(contacts.type = 'customer' and ${branchCondition}
    and exists (select from pos_assignments where member_id = ${actor.memberId} and active))`;
}
