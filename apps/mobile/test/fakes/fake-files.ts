import { createHash, randomUUID } from 'node:crypto';

/** Keeps files in memory, and transfers them with fetch. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  const pickFile = jest.fn(async () => null);
  const readBytes = (file) => bytesByUri.get(file.uri);

  function addFile(name, bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    bytesByUri.set(uri, Buffer.from(bytes));
    return { uri, name, sizeBytes: bytes.byteLength };
  }

  return {
    /** Makes the user choose this file in the next picker. Otherwise the user cancels. */
    setNextPickedFile: (name, bytes) => pickFile.mockResolvedValueOnce(addFile(name, bytes)),
    readBytes,

    pickFile,
    createFile: async (name, base64) => addFile(name, Buffer.from(base64, 'base64')),
    uploadFile: jest.fn(async (file, url, onProgress) => {
      const response = await fetch(url, { method: 'PUT', body: readBytes(file) });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    }),
    async downloadFile(url, name) {
      const response = await fetch(url);
      if (!response.ok) {
        throw new Error(`download responded with status ${response.status}`);
      }
      return addFile(name, await response.arrayBuffer());
    },
    hashFile: async (file) => createHash('sha256').update(readBytes(file)).digest('hex'),
    previewFile: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
  };
}
