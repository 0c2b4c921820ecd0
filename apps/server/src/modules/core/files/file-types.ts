import { ApiError, type FilePurpose } from '@company-manager/contract';
import { fileTypeFromBuffer } from 'file-type';

/** Enough for the magic number of every accepted type, and for the chunks that precede a PNG's pixels. */
export const TYPE_SAMPLE_BYTES = 64 * 1024;

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const FILE_TYPES: { mimeType: string; extension: string; purposes: FilePurpose[] }[] = [
  { mimeType: 'application/pdf', extension: 'pdf', purposes: ['document'] },
  { mimeType: 'image/png', extension: 'png', purposes: ['document', 'signature'] },
  { mimeType: 'image/jpeg', extension: 'jpg', purposes: ['document'] },
  { mimeType: 'image/webp', extension: 'webp', purposes: ['document'] },
  { mimeType: 'image/heic', extension: 'heic', purposes: ['document'] },
  { mimeType: XLSX_MIME_TYPE, extension: 'xlsx', purposes: ['import'] },
];

export async function detectMimeType(purpose: FilePurpose, sample: Uint8Array): Promise<string> {
  // The importer validates the content, because it can name the cause, such as a password.
  if (purpose === 'import') {
    return XLSX_MIME_TYPE;
  }
  // The detector throws on some malformed containers.
  const detectedType = await fileTypeFromBuffer(sample).catch(() => undefined);
  const fileType = FILE_TYPES.find(({ mimeType }) => mimeType === detectedType?.mime);
  if (!fileType?.purposes.includes(purpose)) {
    throw new ApiError('unsupported_file_type', { purpose });
  }
  return fileType.mimeType;
}

export function getFileExtension(mimeType: string): string {
  return FILE_TYPES.find((fileType) => fileType.mimeType === mimeType)?.extension ?? 'bin';
}
