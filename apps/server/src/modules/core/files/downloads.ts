import { createNotFoundError } from '#platform/access.ts';
import type { Services } from '#platform/context.ts';
import { buildFileName, formatAttachmentHeader } from '#platform/http/content-disposition.ts';
import { createSignedUrl, verifySignedQuery } from '#platform/signed-tokens.ts';
import { FileNotFoundError } from '#platform/storage/file-storage.ts';
import type { FileDownload } from '@company-manager/contract';
import { MINUTE_MS } from '@company-manager/domain';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';
import { getFileExtension } from './file-types.ts';
import { getStorageKey, type StoredFile } from './files.ts';

const DOWNLOAD_TOKEN = {
  name: 'file-download',
  lifetimeMs: 15 * MINUTE_MS,
  payloadSchema: v.object({
    storageKey: v.string(),
    fileName: v.string(),
    mimeType: v.string(),
    sizeBytes: v.number(),
  }),
};

/** Creates a signed URL for `file`, which downloads under a name derived from `title`. */
export function createDownload({ services }: { services: Services }, file: StoredFile, title: string): FileDownload {
  const { mimeType, sizeBytes } = file;
  const fileName = buildFileName(title, getFileExtension(mimeType));
  const payload = { storageKey: getStorageKey(file), fileName, mimeType, sizeBytes };
  return { downloadUrl: createSignedUrl(services, '/files', DOWNLOAD_TOKEN, payload), fileName, mimeType };
}

export async function sendDownload(services: Services, query: unknown, reply: FastifyReply): Promise<FastifyReply> {
  const { storageKey, fileName, mimeType, sizeBytes } = verifySignedQuery(services, DOWNLOAD_TOKEN, query);
  const stream = await services.fileStorage.openFile(storageKey).catch((error: unknown) => {
    // A URL can outlive its file. Many of these warnings mean that STORAGE_DIRECTORY has lost files.
    if (error instanceof FileNotFoundError) {
      services.logger.warn({ storageKey }, 'downloaded file is not in storage');
      throw createNotFoundError();
    }
    throw error;
  });
  return reply
    .type(mimeType)
    .headers({ 'Content-Length': sizeBytes, 'Content-Disposition': formatAttachmentHeader(fileName) })
    .send(stream);
}
