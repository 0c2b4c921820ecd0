import { FileExistsError, FileNotFoundError } from '#platform/storage/file-storage.ts';
import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';

export class InMemoryFileStorage {
  bytesByKey = new Map();

  async writeFile(key, chunks) {
    const bytes = await readBuffer(chunks);
    if (this.bytesByKey.has(key)) {
      throw new FileExistsError(`key ${key} already has content`);
    }
    this.bytesByKey.set(key, bytes);
  }

  async openFile(key) {
    if (!this.bytesByKey.has(key)) {
      throw new FileNotFoundError(`key ${key} has no content`);
    }
    return Readable.from(this.bytesByKey.get(key));
  }

  async deleteFile(key) {
    this.bytesByKey.delete(key);
  }
}
