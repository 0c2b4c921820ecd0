import { lockCompany, resolveMemberContext } from '#modules/core/organisation';
import type { CompanyContext } from '#platform/context.ts';
import { buildInsert, executeStatements } from '#platform/database/statements.ts';
import type { JobContext } from '#platform/jobs/job.ts';
import { tryExclusiveTransaction } from '#platform/jobs/resumable-jobs.ts';
import type { ImportEntity } from '@company-manager/contract';
import { sql, type SqlBool } from 'kysely';
import type { Table } from './columns/table.ts';
import { getImporter } from './importers.ts';
import { countOutcomes, type PlannedRow } from './planning/plan-rows.ts';
import { convertToRowErrors } from './planning/row-errors.ts';

export interface ImportRun {
  job: JobContext;
  entity: ImportEntity;
  memberId: string;
  table: Table;
}

export async function omitRecordedRows(
  { transaction }: CompanyContext,
  importId: string,
  rows: PlannedRow[],
): Promise<PlannedRow[]> {
  const recordedRows = await transaction
    .selectFrom('importRows')
    .select('rowNumber')
    .where('importId', '=', importId)
    .where(sql<SqlBool>`row_number = any(${rows.map((row) => row.rowNumber)})`)
    .execute();
  const recordedRowNumbers = new Set(recordedRows.map((row) => row.rowNumber));
  return rows.filter((row) => !recordedRowNumbers.has(row.rowNumber));
}

function recordRows(context: CompanyContext, importId: string, rows: PlannedRow[]): Promise<void> {
  const { createdCount, updatedCount, unchangedCount, skippedCount } = countOutcomes(rows);
  const records = rows.map(({ rowNumber, outcome, errors }) => ({ importId, rowNumber, outcome, errors }));
  return executeStatements(context, [
    ...buildInsert('importRows', records),
    sql`update imports
      set created_count = created_count + ${createdCount}, updated_count = updated_count + ${updatedCount},
        unchanged_count = unchanged_count + ${unchangedCount}, skipped_count = skipped_count + ${skippedCount}
      where id = ${importId}`,
  ]);
}

/** Writes and records `rows` in one transaction. Returns false if another run of the job is processing the import. */
async function commitBatch({ job, entity, memberId }: ImportRun, rows: PlannedRow[]): Promise<boolean> {
  const writes = rows.map((row) => row.write).filter((write) => write !== undefined);
  const isCommitted = await tryExclusiveTransaction(
    job,
    async (context) => {
      if ((await omitRecordedRows(context, job.recordId, rows)).length < rows.length) {
        return false;
      }
      if (writes.length > 0) {
        await getImporter(entity).writeBatch(await lockCompany(await resolveMemberContext(context, memberId)), writes);
      }
      await recordRows(context, job.recordId, rows);
      return true;
    },
    { actorId: memberId },
  );
  return isCommitted ?? false;
}

/** A use case can reject a row that the plan accepted. The batch is then bisected until only that row is skipped. */
async function commitValidRows(run: ImportRun, rows: PlannedRow[]): Promise<boolean> {
  const [firstRow] = rows;
  if (!firstRow) {
    return true;
  }
  try {
    return await commitBatch(run, rows);
  } catch (error) {
    const errors = convertToRowErrors(error, run.table, firstRow.rowNumber);
    if (rows.length === 1) {
      return commitBatch(run, [{ ...firstRow, outcome: 'skipped', errors, write: undefined }]);
    }
    const middleIndex = Math.floor(rows.length / 2);
    return (await commitValidRows(run, rows.slice(0, middleIndex))) && commitValidRows(run, rows.slice(middleIndex));
  }
}

function* splitIntoBatches(rows: PlannedRow[], batchSize: number): Generator<PlannedRow[]> {
  yield rows.filter((row) => row.write === undefined);
  const changedRows = rows.filter((row) => row.write !== undefined);
  const groups = [...Map.groupBy(changedRows, (row) => row.batchKey ?? '')];
  for (const [, groupRows] of groups.toSorted(([leftKey], [rightKey]) => leftKey.localeCompare(rightKey))) {
    for (let index = 0; index < groupRows.length; index += batchSize) {
      yield groupRows.slice(index, index + batchSize);
    }
  }
}

/** Returns false if it stopped because another run of the job is processing the import. */
export async function writeRows(run: ImportRun, rows: PlannedRow[]): Promise<boolean> {
  for (const batch of splitIntoBatches(rows, getImporter(run.entity).batchSize)) {
    if (!(await commitValidRows(run, batch))) {
      return false;
    }
  }
  return true;
}
