import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import type { ServerDependencies } from '#platform/module.ts';
import { createSignedUrl, verifySignedQuery } from '#platform/signed-tokens.ts';
import { ApiError, MAX_FILE_BYTES, type FilePurpose, type Upload, type UploadInput } from '@company-manager/contract';
import { MINUTE_MS } from '@company-manager/domain';
import * as v from 'valibot';
import { selectFile, type FileRecord } from './files.ts';
import { writeContent, type FileContent } from './write-content.ts';

const UPLOAD_TOKEN = {
  name: 'file-upload',
  lifetimeMs: 15 * MINUTE_MS,
  payloadSchema: v.object({ companyId: v.string(), fileKey: v.string() }),
};

function insertFile(context: CompanyContext, input: UploadInput, uploadedBy: string | null): Promise<FileRecord> {
  const limitBytes = MAX_FILE_BYTES[input.purpose];
  if (input.sizeBytes > limitBytes) {
    throw new ApiError('payload_too_large', { limitBytes });
  }
  return context.transaction
    .insertInto('files')
    .values({ ...input, uploadedBy, createdAt: context.now.toISOString() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createUpload(context: RequestContext, input: UploadInput): Promise<Upload> {
  if (input.purpose !== 'signature') {
    requirePermission(context.actor, input.purpose === 'document' ? 'documents.manage' : 'spreadsheets.use');
  }
  const { companyId, id: fileKey } = await insertFile(context, input, context.actor.memberId);
  return { fileKey, uploadUrl: createSignedUrl(context.services, '/files', UPLOAD_TOKEN, { companyId, fileKey }) };
}

/** Holds no database connection while the bytes arrive, because a slow phone can take minutes. */
export async function receiveUpload(
  dependencies: ServerDependencies,
  query: unknown,
  chunks: AsyncIterable<Uint8Array>,
): Promise<FileContent> {
  const { companyId, fileKey } = verifySignedQuery(dependencies.services, UPLOAD_TOKEN, query);
  const file = await runCompanyTransaction(dependencies, { companyId }, (context) =>
    selectFile(context, fileKey).executeTakeFirstOrThrow(createNotFoundError),
  );
  if (file.sha256) {
    throw new ApiError('file_already_uploaded');
  }

  const content = await writeContent(dependencies.services, file, chunks);
  await runCompanyTransaction(dependencies, { companyId }, ({ transaction }) =>
    transaction.updateTable('files').set(content).where('id', '=', fileKey).execute(),
  );
  return content;
}

/** Stores and confirms `bytes` that no member uploaded, and returns their file key. */
export async function storeFile(context: CompanyContext, purpose: FilePurpose, bytes: Uint8Array): Promise<string> {
  const file = await insertFile(context, { purpose, sizeBytes: bytes.length }, null);
  const content = await writeContent(context.services, file, [bytes]);
  await context.transaction
    .updateTable('files')
    .set({ ...content, isConfirmed: true })
    .where('id', '=', file.id)
    .execute();
  return file.id;
}
