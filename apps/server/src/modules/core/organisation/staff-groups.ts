import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import {
  ApiError,
  type Page,
  type StaffGroup,
  type StaffGroupInput,
  type StaffGroupQuery,
  type StaffGroupTable,
  type WithClientId,
} from '@company-manager/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { getBranch } from './branches.ts';
import { lockOrganisation } from './organisation-lock.ts';

/** SQL condition: the row of `members` holds the position. Its fields are values or column references. */
export function matchPositionHolders(
  position: Record<'name' | 'branchId', string | Expression<unknown>>,
): Expression<SqlBool> {
  return sql`(members.position = ${position.name} and ${position.branchId} = any(members.branch_ids))`;
}

const MEMBER_CONDITION_BY_TABLE = {
  departments: sql`members.department_id = staff_group.id`,
  positions: matchPositionHolders({ name: sql.ref('staffGroup.name'), branchId: sql.ref('staffGroup.branchId') }),
};

function selectStaffGroups({ transaction, actor }: RequestContext, table: StaffGroupTable) {
  requirePermission(actor, 'people.readNames');
  const memberCount = sql<number>`(select count(*) from members where status <> 'left' and ${MEMBER_CONDITION_BY_TABLE[table]})`;
  return transaction
    .selectFrom(transaction.dynamic.table(table).as('staffGroup'))
    .innerJoin('branches', 'branches.id', 'staffGroup.branchId')
    .select([
      'staffGroup.id',
      'staffGroup.name',
      'staffGroup.branchId',
      'branches.name as branchName',
      memberCount.as('memberCount'),
    ])
    .where('staffGroup.deletedAt', 'is', null)
    .where('branches.deletedAt', 'is', null)
    .where(matchBranches('branches.id', actor.scopeBranchIds));
}

export function listStaffGroups(
  context: RequestContext,
  table: StaffGroupTable,
  query: StaffGroupQuery,
): Promise<Page<StaffGroup>> {
  const groups = selectStaffGroups(context, table)
    .where(matchValues({ branchId: query.branchId }))
    .where(matchSearch('staffGroup.searchText', query.search));
  return fetchPage(groups, query, sortByName('staffGroup'));
}

export function getStaffGroup(context: RequestContext, table: StaffGroupTable, id: string): Promise<StaffGroup> {
  return selectStaffGroups(context, table).where('staffGroup.id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

async function getStaffGroupForUpdate(
  context: RequestContext,
  table: StaffGroupTable,
  id: string,
): Promise<StaffGroup> {
  requirePermission(context.actor, 'people.manage');
  await lockOrganisation(context);
  return getStaffGroup(context, table, id);
}

export async function createStaffGroup(
  context: RequestContext,
  table: StaffGroupTable,
  input: WithClientId<StaffGroupInput>,
): Promise<StaffGroup> {
  requirePermission(context.actor, 'people.manage');
  await getBranch(context, input.branchId);
  const { id } = await context.transaction.insertInto(table).values(input).returning('id').executeTakeFirstOrThrow();
  return getStaffGroup(context, table, id);
}

export async function renameStaffGroup(
  context: RequestContext,
  table: StaffGroupTable,
  id: string,
  name: string,
): Promise<StaffGroup> {
  const group = await getStaffGroupForUpdate(context, table, id);
  await context.transaction.updateTable(table).set({ name }).where('id', '=', id).execute();
  if (table === 'positions') {
    await context.transaction
      .updateTable('members')
      .set({ position: name })
      .where('status', '<>', 'left')
      .where(matchPositionHolders(group))
      .execute();
  }
  return getStaffGroup(context, table, id);
}

export async function deleteStaffGroup(context: RequestContext, table: StaffGroupTable, id: string): Promise<void> {
  const { transaction, now } = context;
  const { memberCount } = await getStaffGroupForUpdate(context, table, id);
  if (memberCount > 0) {
    throw new ApiError('staff_group_in_use', { memberCount });
  }
  await transaction.updateTable(table).set({ deletedAt: now.toISOString() }).where('id', '=', id).execute();
  if (table === 'departments') {
    // A former member who is invited again must not return to a deleted department.
    await transaction.updateTable('members').set({ departmentId: null }).where('departmentId', '=', id).execute();
  }
}
