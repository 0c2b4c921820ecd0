import { XLSX_MIME_TYPE } from '#modules/core/files';
import { resolveMemberContext } from '#modules/core/organisation';
import { formatEnumValue, getImport, requireImportAccess } from '#modules/reporting/imports';
import { createConcurrencyLimit } from '#platform/concurrency-limit.ts';
import type { RequestContext } from '#platform/context.ts';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { buildFileName, formatAttachmentHeader } from '#platform/http/content-disposition.ts';
import type { ServerDependencies } from '#platform/module.ts';
import { createSignedUrl, verifySignedQuery } from '#platform/signed-tokens.ts';
import {
  EXPORT_TYPES,
  exportFiltersSchema,
  exportTypeSchema,
  IMPORT_ENTITIES,
  importEntitySchema,
  type ExportFilters,
  type ExportType,
  type FileDownload,
  type ImportEntity,
} from '@company-manager/contract';
import { MINUTE_MS } from '@company-manager/domain';
import type { FastifyReply } from 'fastify';
import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import * as v from 'valibot';
import { buildFailedRowSheets, buildTemplateSheets } from './import-sheets.ts';
import { mapRows, type ExportSheet } from './sheet.ts';
import { buildExportSheets } from './sources/index.ts';
import { spoolThroughFile } from './spool.ts';
import { writeWorkbook } from './write-workbook.ts';

const contentSchema = v.variant('kind', [
  v.object({ kind: v.literal('export'), exportType: exportTypeSchema, filters: exportFiltersSchema }),
  v.object({ kind: v.literal('template'), entity: importEntitySchema }),
  v.object({ kind: v.literal('failed_rows'), importId: v.string() }),
]);
type WorkbookContent = v.InferOutput<typeof contentSchema>;

const WORKBOOK_TOKEN = {
  name: 'workbook-download',
  lifetimeMs: 15 * MINUTE_MS,
  payloadSchema: v.object({
    companyId: v.string(),
    memberId: v.string(),
    fileName: v.string(),
    content: contentSchema,
  }),
};

export const WORKBOOK_PATH = '/workbooks';

// A workbook holds a read connection while it is written. A queued one holds none.
const runLimited = createConcurrencyLimit({ maxActiveCount: 3, maxQueuedCount: 20 });

function createWorkbookDownload(
  { services, company, actor }: RequestContext,
  title: string,
  content: WorkbookContent,
): FileDownload {
  const fileName = buildFileName(title, 'xlsx');
  const payload = { companyId: company.id, memberId: actor.memberId, fileName, content };
  return {
    downloadUrl: createSignedUrl(services, WORKBOOK_PATH, WORKBOOK_TOKEN, payload),
    fileName,
    mimeType: XLSX_MIME_TYPE,
  };
}

export async function getExport(
  context: RequestContext,
  exportType: ExportType,
  filters: ExportFilters,
): Promise<FileDownload> {
  const [sheet] = await buildExportSheets(context, exportType, filters);
  // Reading one row reports an invalid or inaccessible filter now, instead of as a failed download.
  const rows = mapRows(sheet?.rows ?? [], (row) => row);
  await rows.next();
  await rows.return(undefined);
  const title = [
    EXPORT_TYPES[exportType].label,
    formatEnumValue(filters.dashboardKey ?? filters.type ?? ''),
    context.today,
  ].join(' ');
  return createWorkbookDownload(context, title, { kind: 'export', exportType, filters });
}

export function getImportTemplate(context: RequestContext, entity: ImportEntity): FileDownload {
  requireImportAccess(context, entity);
  return createWorkbookDownload(context, `${IMPORT_ENTITIES[entity].label} template`, { kind: 'template', entity });
}

export async function getFailedRows(context: RequestContext, importId: string): Promise<FileDownload> {
  const { entity } = await getImport(context, importId);
  return createWorkbookDownload(context, `${IMPORT_ENTITIES[entity].label} to correct`, {
    kind: 'failed_rows',
    importId,
  });
}

async function buildSheets(context: RequestContext, content: WorkbookContent): Promise<ExportSheet[]> {
  switch (content.kind) {
    case 'export':
      return buildExportSheets(context, content.exportType, content.filters);
    case 'template':
      return buildTemplateSheets(content.entity);
    case 'failed_rows':
      return buildFailedRowSheets(context, content.importId);
  }
}

/** Writes the workbook from one snapshot, with the role and scope that the member has now. */
export async function sendWorkbook(
  dependencies: ServerDependencies,
  query: unknown,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { companyId, memberId, fileName, content } = verifySignedQuery(dependencies.services, WORKBOOK_TOKEN, query);

  function writeContent(output: Writable, signal: AbortSignal): Promise<void> {
    return runCompanyTransaction(
      dependencies,
      { companyId, isolationLevel: 'repeatable read' },
      async (companyContext) => {
        const context = await resolveMemberContext(companyContext, memberId);
        await writeWorkbook(output, await buildSheets(context, content), { company: context.company, signal });
      },
    );
  }

  const chunks = spoolThroughFile((output, signal) => runLimited(() => writeContent(output, signal)));
  const body = Readable.from(chunks, { objectMode: false });
  // An error before the first byte gets a JSON response. A later one aborts the connection.
  await once(body, 'readable');
  return reply.type(XLSX_MIME_TYPE).header('Content-Disposition', formatAttachmentHeader(fileName)).send(body);
}
