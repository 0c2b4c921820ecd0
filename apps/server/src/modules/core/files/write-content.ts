import type { Services } from '#platform/context.ts';
import { FileExistsError } from '#platform/storage/file-storage.ts';
import { ApiError } from '@company-manager/contract';
import { createHash } from 'node:crypto';
import { detectMimeType, TYPE_SAMPLE_BYTES } from './file-types.ts';
import { getStorageKey, type FileRecord, type StoredFile } from './files.ts';

export type FileContent = Pick<StoredFile, 'sha256' | 'mimeType'>;

/** Streams `chunks` into storage. A wrong size or type fails the stream before it ends, so nothing is stored. */
export async function writeContent(
  { fileStorage }: Services,
  file: FileRecord,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<FileContent> {
  const hash = createHash('sha256');
  let mimeType = '';

  async function* validateChunks(): AsyncIterable<Uint8Array> {
    const sampleChunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of chunks) {
      if (byteCount < TYPE_SAMPLE_BYTES) {
        sampleChunks.push(chunk);
      }
      byteCount += chunk.length;
      if (byteCount > file.sizeBytes) {
        throw new ApiError('payload_too_large', { limitBytes: file.sizeBytes });
      }
      hash.update(chunk);
      yield chunk;
    }
    if (byteCount < file.sizeBytes) {
      throw new ApiError('file_incomplete');
    }
    mimeType = await detectMimeType(file.purpose, Buffer.concat(sampleChunks));
  }

  await fileStorage.writeFile(getStorageKey(file), validateChunks()).catch((error: unknown) => {
    throw error instanceof FileExistsError ? new ApiError('file_already_uploaded') : error;
  });
  return { sha256: hash.digest('hex'), mimeType };
}
