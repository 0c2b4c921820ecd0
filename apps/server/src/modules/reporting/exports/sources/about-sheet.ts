import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { ReportQuery } from '@company-manager/contract';
import { defineColumn, type ExportSheet, type ExportValue } from '../sheet.ts';

/** States what a report covers. */
export async function buildAboutSheet(
  { transaction, company, actor, now }: RequestContext,
  { from, to, branch, completeFrom }: ReportQuery & { completeFrom?: string | null },
  extraRows: [string, ExportValue][] = [],
): Promise<ExportSheet> {
  const branchIds = branch ? [branch] : actor.scopeBranchIds;
  const branches = await transaction
    .selectFrom('branches')
    .select('name')
    .where(matchIds('id', branchIds ?? []))
    .where(matchBranches('id', actor.scopeBranchIds))
    .execute();
  const dateRows = Object.entries({ From: from, To: to, 'Ledger complete from': completeFrom }).flatMap(
    ([label, value]): ExportValue[][] => (value ? [[label, { value, format: 'date' }]] : []),
  );
  return {
    name: 'About',
    columns: [defineColumn('Detail'), defineColumn('Value')],
    rows: [
      ['Company', company.name],
      ['Currency', company.currency],
      ['Branch', branchIds ? branches.map(({ name }) => name).join(', ') : 'All branches'],
      ...dateRows,
      ...extraRows,
      ['Exported', { value: now.toISOString(), format: 'instant' }],
    ],
  };
}
