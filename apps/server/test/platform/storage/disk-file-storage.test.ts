import { openDiskFileStorage } from '#platform/storage/disk-file-storage.ts';
import { FileExistsError, FileNotFoundError } from '#platform/storage/file-storage.ts';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { beforeEach, expect, test } from 'vitest';

let rootDirectory;
let storage;

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'file-storage-'));
  storage = await openDiskFileStorage(rootDirectory);
  return () => rm(rootDirectory, { recursive: true });
});

test('keeps the first content of a key', async () => {
  await storage.writeFile('key', Readable.from(['first']));

  await expect(storage.writeFile('key', Readable.from(['second']))).rejects.toThrow(FileExistsError);
  expect(await readText(await storage.openFile('key'))).toBe('first');
});

test('leaves no partial file after an interrupted write', async () => {
  async function* generateChunks() {
    yield Buffer.from('start');
    throw new Error('aborted');
  }

  await expect(storage.writeFile('key', generateChunks())).rejects.toThrow('aborted');
  expect(await readdir(path.join(rootDirectory, 'key'))).toEqual([]);
});

test('reports a key without content', async () => {
  await expect(storage.openFile('key')).rejects.toThrow(FileNotFoundError);
});

test('deletes a key with its directory', async () => {
  await storage.writeFile('key', Readable.from(['content']));

  await storage.deleteFile('key');

  expect(await readdir(rootDirectory)).toEqual([]);
});

test('names STORAGE_DIRECTORY if the root is not a directory', async () => {
  await storage.writeFile('key', Readable.from(['content']));

  await expect(openDiskFileStorage(path.join(rootDirectory, 'key/content'))).rejects.toThrow('STORAGE_DIRECTORY');
});
