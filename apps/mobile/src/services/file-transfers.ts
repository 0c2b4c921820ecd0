import type { FileDownload, FilePurpose } from '@company-manager/contract';
import * as v from 'valibot';
import { parseApiError } from '../api/client';
import { ConnectionError } from '../api/connection-error';
import type { LocalFile } from '../device/files';
import type { AppServices } from './app-services';

type TransferServices = Pick<AppServices, 'adapters' | 'api'>;

// A proxy's error page is not JSON.
const responseBodySchema = v.fallback(v.pipe(v.string(), v.parseJson()), null);

/** Uploads `file` and returns its key, which the route that receives it confirms. */
export async function uploadFile(
  { adapters, api }: TransferServices,
  file: LocalFile,
  purpose: FilePurpose,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { fileKey, uploadUrl } = await api.callRoute('createUpload', { body: { purpose, sizeBytes: file.sizeBytes } });
  const { status, body } = await adapters.files.uploadFile(file, uploadUrl, onProgress).catch((cause: unknown) => {
    throw new ConnectionError(`upload of fileKey ${fileKey} got no response`, { cause });
  });
  if (status !== 200) {
    const apiError = parseApiError(status, v.parse(responseBodySchema, body));
    throw apiError ?? new ConnectionError(`upload of fileKey ${fileKey} got status ${status}`);
  }
  return fileKey;
}

export function downloadFile({ adapters }: TransferServices, download: FileDownload): Promise<LocalFile> {
  return adapters.files.downloadFile(download.downloadUrl, download.fileName).catch((cause: unknown) => {
    throw new ConnectionError(`download of fileName ${download.fileName} failed`, { cause });
  });
}

/** Downloads a file and opens the system's share sheet. */
export async function shareDownload(services: TransferServices, download: FileDownload): Promise<void> {
  await services.adapters.files.shareFile(await downloadFile(services, download), download.mimeType);
}
