import type { Readable } from 'node:stream';

export class FileExistsError extends Error {}
export class FileNotFoundError extends Error {}

/** Write-once storage. The server generates every `key`; none comes from a user. */
export interface FileStorage {
  /** Stores all of `chunks`, or nothing if reading them throws. Throws `FileExistsError` if `key` has content. */
  writeFile(key: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  /** Throws `FileNotFoundError` if `key` has no content. */
  openFile(key: string): Promise<Readable>;
  /** Succeeds for a missing `key` too. */
  deleteFile(key: string): Promise<void>;
}
