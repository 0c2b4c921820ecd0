import { createNotFoundError } from '#platform/access.ts';
import type { CompanyContext, RequestContext, Services } from '#platform/context.ts';
import type { Files } from '#platform/database/schema.ts';
import { ApiError, type FilePurpose } from '@company-manager/contract';
import type { Selectable } from 'kysely';
import { buffer as readBuffer } from 'node:stream/consumers';

export type FileRecord = Selectable<Files>;
export type StoredFile = FileRecord & { sha256: string; mimeType: string };

export function getStorageKey(file: Pick<FileRecord, 'companyId' | 'id'>): string {
  return `${file.companyId}/${file.id}`;
}

export function selectFile({ transaction }: CompanyContext, fileKey: string) {
  return transaction.selectFrom('files').selectAll().where('id', '=', fileKey);
}

function requireContent({ sha256, mimeType, ...file }: FileRecord): StoredFile {
  if (!sha256 || !mimeType) {
    throw new ApiError('file_incomplete');
  }
  return { ...file, sha256, mimeType };
}

/** Checks no access: `fileKey` must come from a record that the caller has authorised. */
export async function getFile(context: CompanyContext, fileKey: string): Promise<StoredFile> {
  return requireContent(await selectFile(context, fileKey).executeTakeFirstOrThrow(createNotFoundError));
}

/** Returns a file that the actor uploaded for `purpose`, without confirming it. */
export async function getOwnUpload(
  context: RequestContext,
  fileKey: string,
  purpose: FilePurpose,
): Promise<StoredFile> {
  const file = await selectFile(context, fileKey)
    .where('uploadedBy', '=', context.actor.memberId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (file.purpose !== purpose) {
    throw new ApiError('unsupported_file_type', { purpose });
  }
  return requireContent(file);
}

/** Like `getOwnUpload`, and keeps the file permanently. A repeated call is harmless. */
export async function confirmFile(context: RequestContext, fileKey: string, purpose: FilePurpose): Promise<StoredFile> {
  const file = await getOwnUpload(context, fileKey, purpose);
  // No row is updated if the clean-up job has deleted the file since it was read.
  await context.transaction
    .updateTable('files')
    .set({ isConfirmed: true })
    .where('id', '=', fileKey)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
  return file;
}

export async function readFileBytes({ services }: { services: Services }, file: StoredFile): Promise<Buffer> {
  return readBuffer(await services.fileStorage.openFile(getStorageKey(file)));
}

export async function lockFile(context: CompanyContext, fileKey: string): Promise<void> {
  await selectFile(context, fileKey).forNoKeyUpdate().execute();
}

/** Lets the clean-up job delete a file that no record refers to any more. */
export async function releaseFile({ transaction }: CompanyContext, fileKey: string): Promise<void> {
  await transaction.updateTable('files').set({ isConfirmed: false }).where('id', '=', fileKey).execute();
}
