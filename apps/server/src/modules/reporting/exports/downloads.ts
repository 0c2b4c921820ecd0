import { XLSX_MIME_TYPE } from '#modules/core/files';
import { formatEnumValue, getImport, requireImportAccess } from '#modules/reporting/imports';
import type { RequestContext } from '#platform/context.ts';
import { buildFileName } from '#platform/http/content-disposition.ts';
import { createSignedUrl } from '#platform/signed-tokens.ts';
import {
  EXPORT_TYPES,
  IMPORT_ENTITIES,
  type ExportFilters,
  type ExportType,
  type FileDownload,
  type ImportEntity,
} from '@company-manager/contract';
import { mapRows } from './sheet.ts';
import { buildExportSheets } from './sources/index.ts';
import { WORKBOOK_PATH, WORKBOOK_TOKEN, type WorkbookContent } from './workbook-token.ts';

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

export async function getSkippedRows(context: RequestContext, importId: string): Promise<FileDownload> {
  const { entity } = await getImport(context, importId);
  return createWorkbookDownload(context, `${IMPORT_ENTITIES[entity].label} to correct`, {
    kind: 'skipped_rows',
    importId,
  });
}
