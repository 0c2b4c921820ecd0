import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { DB } from '#platform/database/schema.ts';
import { ApiError } from '@company-manager/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { getBranch } from './branches.ts';
import { lockOrganisation } from './organisation-lock.ts';
import { lockCompany } from './posting-lock.ts';

function selectNames(table: keyof DB, condition: Expression<unknown>): RawBuilder<string[]> {
  return sql`array(select name from ${sql.table(table)} where ${condition} order by search_text)`;
}

export async function deleteBranch(context: RequestContext, branchId: string): Promise<void> {
  const { transaction, actor, now } = context;
  requirePermission(actor, 'company.manage');
  // The exclusive lock waits for postings in progress, which could add stock to the branch.
  await lockCompany(context, 'exclusive');
  await lockOrganisation(context);
  const { id } = await getBranch(context, branchId);

  const hasStock = sql`exists (select from stock_levels where warehouse_id = warehouses.id and qty > 0)`;
  const blockers = await transaction
    .selectNoFrom([
      selectNames('members', sql`${id} = any(branch_ids) and status <> 'left'`).as('members'),
      selectNames('posUnits', sql`branch_id = ${id} and active`).as('posUnits'),
      selectNames('warehouses', sql`branch_id = ${id} and ${hasStock}`).as('warehouses'),
      selectNames('branches', sql`parent_id = ${id} and deleted_at is null`).as('childBranches'),
    ])
    .executeTakeFirstOrThrow();
  if (Object.values(blockers).some((names) => names.length > 0)) {
    throw new ApiError('branch_in_use', blockers);
  }
  await transaction.updateTable('branches').set({ deletedAt: now.toISOString() }).where('id', '=', id).execute();
}
