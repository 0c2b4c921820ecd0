import { confirmFile } from '#modules/core/files';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import { hashRequest, isRepeatedRequest } from '#platform/idempotency.ts';
import { enqueueJob } from '#platform/jobs/job.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  ApiError,
  type ColumnMapping,
  type ImportInput,
  type ImportJob,
  type ImportSource,
  type ImportSummary,
  type ListQuery,
  type Page,
  type RowError,
} from '@company-manager/contract';
import { sql } from 'kysely';
import { listUnmappedRequiredLabels } from './columns/table.ts';
import { previewTable, readUploadedTable } from './preview-import.ts';

export const IMPORT_JOB_NAME = 'import_workbook';

export function selectImports({ transaction }: CompanyContext) {
  return transaction
    .selectFrom('imports')
    .selectAll()
    .select([
      sql<number>`created_count + updated_count + unchanged_count`.as('rowsOk'),
      selectName('members', 'imports.createdBy').as('createdByName'),
    ])
    .$narrowType<{ columnMapping: ColumnMapping }>();
}

/** A workbook can hold anything, so only its uploader and the Owners read an import. */
function selectReadableImports(context: RequestContext) {
  const { actor } = context;
  requirePermission(actor, 'spreadsheets.use');
  return selectImports(context).where(matchValues({ createdBy: actor.role === 'owner' ? undefined : actor.memberId }));
}

export function listImports(context: RequestContext, query: ListQuery): Promise<Page<ImportSummary>> {
  return fetchPage(selectReadableImports(context), query, { columns: ['sequenceNumber'], direction: 'desc' });
}

async function listRowErrors({ transaction }: CompanyContext, importId: string): Promise<RowError[]> {
  const rows = await transaction
    .selectFrom('importRows')
    .select(sql<RowError[]>`errors`.as('errors'))
    .where((builder) => builder.and({ importId, outcome: 'skipped' }))
    .orderBy('rowNumber')
    .execute();
  return rows.flatMap((row) => row.errors);
}

export async function getImport(context: RequestContext, importId: string): Promise<ImportJob & ImportSource> {
  const record = await selectReadableImports(context)
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const hasEnded = record.status === 'done' || record.status === 'failed';
  return { ...record, rowErrors: hasEnded ? await listRowErrors(context, importId) : [] };
}

export async function createImport(context: RequestContext, input: ImportInput): Promise<ImportJob> {
  const { id = generateRecordId(), entity, fileKey, fileName, columnMapping = {} } = input;
  const requestHash = hashRequest(context.actor, input);
  if (await isRepeatedRequest(context, 'imports', id, requestHash)) {
    return getImport(context, id);
  }

  const table = await readUploadedTable(context, input);
  if (table.ambiguousColumns.length > 0) {
    throw new ApiError('ambiguous_columns', { ambiguousColumns: table.ambiguousColumns });
  }
  if (listUnmappedRequiredLabels(table).length > 0) {
    const { status, missingColumnNames } = await previewTable(context, input, table);
    if (status === 'missing_columns') {
      throw new ApiError('missing_columns', { columnNames: missingColumnNames });
    }
  }

  await confirmFile(context, fileKey, 'import');
  await context.transaction
    .insertInto('imports')
    .values({
      id,
      requestHash,
      entity,
      fileKey,
      fileName,
      columnMapping: JSON.stringify(columnMapping),
      rowCount: table.dataRows.length,
      createdBy: context.actor.memberId,
      createdAt: context.now.toISOString(),
    })
    .execute();
  await enqueueJob(context, { name: IMPORT_JOB_NAME }, id);
  return getImport(context, id);
}
