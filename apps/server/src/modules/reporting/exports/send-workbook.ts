import { XLSX_MIME_TYPE } from '#modules/core/files';
import { resolveMemberContext } from '#modules/core/organisation';
import { createConcurrencyLimit } from '#platform/concurrency-limit.ts';
import type { RequestContext } from '#platform/context.ts';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { formatAttachmentHeader } from '#platform/http/content-disposition.ts';
import type { ServerDependencies } from '#platform/module.ts';
import { verifySignedQuery } from '#platform/signed-tokens.ts';
import type { FastifyReply } from 'fastify';
import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import { buildSkippedRowSheets, buildTemplateSheets } from './import-sheets.ts';
import { type ExportSheet } from './sheet.ts';
import { buildExportSheets } from './sources/index.ts';
import { spoolThroughFile } from './spool.ts';
import { WORKBOOK_TOKEN, type WorkbookContent } from './workbook-token.ts';
import { writeWorkbook } from './write-workbook.ts';

// A workbook holds a read connection while it is written. A queued one holds none.
const runLimited = createConcurrencyLimit({ maxActiveCount: 3, maxQueuedCount: 20 });

async function buildSheets(context: RequestContext, content: WorkbookContent): Promise<ExportSheet[]> {
  switch (content.kind) {
    case 'export':
      return buildExportSheets(context, content.exportType, content.filters);
    case 'template':
      return buildTemplateSheets(content.entity);
    case 'skipped_rows':
      return buildSkippedRowSheets(context, content.importId);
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
