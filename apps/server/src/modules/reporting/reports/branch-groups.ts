import type { CompanyContext } from '#platform/context.ts';

interface BranchGroup<Row> {
  branchId: string | null;
  branchName: string | null;
  rows: Row[];
}

/** Groups `rows` in the order of their branches' names. The rows without a branch come last. */
export async function groupByBranch<Row extends { branchId: string | null }>(
  { transaction }: CompanyContext,
  rows: Row[],
): Promise<BranchGroup<Row>[]> {
  const branches = await transaction
    .selectFrom('branches')
    .select(['id as branchId', 'name as branchName'])
    .orderBy('searchText')
    .orderBy('id')
    .execute();
  const rowsByBranchId = Map.groupBy(rows, (row) => row.branchId);
  return [...branches, { branchId: null, branchName: null }]
    .map((branch) => ({ ...branch, rows: rowsByBranchId.get(branch.branchId) ?? [] }))
    .filter((group) => group.rows.length > 0);
}
