import type { FilesAdapter, LocalFile } from '@company-manager/mobile/src/device/files';

const ACCEPTED_TYPES = { pdf: '.pdf', xlsx: '.xlsx', photo: 'image/*', camera: 'image/*' };

function describeBlob(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, sizeBytes: blob.size };
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`download responded with status ${response.status}`);
  }
  return response.blob();
}

export const files: FilesAdapter = {
  pickFile: (source) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: ACCEPTED_TYPES[source] });
      input.onchange = () => resolve(input.files?.[0] ? describeBlob(input.files[0], input.files[0].name) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  createFile: async (name, base64) => describeBlob(await fetchBlob(`data:;base64,${base64}`), name),

  async uploadFile({ uri }, url, onProgress) {
    const response = await fetch(url, { method: 'PUT', body: await fetchBlob(uri) });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },

  downloadFile: async (url, name) => describeBlob(await fetchBlob(url), name),

  async hashFile({ uri }) {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetchBlob(uri)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  previewFile: ({ uri }) => Promise.resolve(void window.open(uri)),

  shareFile: ({ uri, name }) =>
    Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: name }).click()),
};
