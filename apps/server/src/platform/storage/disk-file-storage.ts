import { randomUUID } from 'node:crypto';
import { access, constants, link, mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../startup-error.ts';
import { FileExistsError, FileNotFoundError, type FileStorage } from './file-storage.ts';

const CONTENT_FILE_NAME = 'content';
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

/** Each key is a directory, so deleting it also removes a temporary file that a crash left behind. */
export async function openDiskFileStorage(rootDirectory: string): Promise<FileStorage> {
  await mkdir(rootDirectory, DIRECTORY_OPTIONS)
    .then(() => access(rootDirectory, constants.W_OK))
    .catch((error: Error) => {
      throw new StartupError(`STORAGE_DIRECTORY must be a writable directory (${error.message}).`);
    });

  return {
    async writeFile(key, chunks) {
      const directory = path.join(rootDirectory, key);
      const temporaryPath = path.join(directory, `${randomUUID()}.partial`);
      await mkdir(directory, DIRECTORY_OPTIONS);
      try {
        await writeFile(temporaryPath, chunks, { flush: true });
        // Unlike rename, link fails if the target exists.
        await link(temporaryPath, path.join(directory, CONTENT_FILE_NAME)).catch((error: NodeJS.ErrnoException) => {
          throw error.code === 'EEXIST' ? new FileExistsError(`key ${key} already has content`) : error;
        });
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async openFile(key) {
      const fileHandle = await open(path.join(rootDirectory, key, CONTENT_FILE_NAME)).catch(
        (error: NodeJS.ErrnoException) => {
          throw error.code === 'ENOENT' ? new FileNotFoundError(`key ${key} has no content`) : error;
        },
      );
      return fileHandle.createReadStream();
    },

    deleteFile: (key) => rm(path.join(rootDirectory, key), { recursive: true, force: true }),
  };
}
