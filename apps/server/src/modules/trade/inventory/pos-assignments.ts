import { matchMemberScope } from '#modules/core/organisation';
import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { createFieldError } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql } from 'kysely';

/** Makes `memberIds` the sellers of a POS. Assignments of people outside the actor's scope are left unchanged. */
export async function replaceSellers(
  { transaction, actor }: RequestContext,
  posId: string,
  memberIds: string[],
): Promise<void> {
  const membersInScope = transaction.selectFrom('members').select('id').where(matchMemberScope(actor));
  const sellers = await membersInScope
    .select(['name', 'role'])
    .where(matchIds('id', memberIds))
    .where('status', '<>', 'left')
    .execute();
  if (sellers.length < new Set(memberIds).size) {
    throw createNotFoundError();
  }
  const nonSeller = sellers.find((member) => !hasPermission(member, 'sales.record'));
  if (nonSeller) {
    throw createFieldError('memberIds', `${nonSeller.name} has a role that cannot sell`);
  }

  await transaction
    .updateTable('posAssignments')
    .set({ active: sql`${matchIds('memberId', memberIds)}` })
    .where('posId', '=', posId)
    .where('memberId', 'in', membersInScope)
    .execute();
  if (sellers.length > 0) {
    await transaction
      .insertInto('posAssignments')
      .values(sellers.map((seller) => ({ posId, memberId: seller.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
