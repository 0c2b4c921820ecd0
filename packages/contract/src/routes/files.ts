import * as v from 'valibot';
import type { RouteTable } from '../route.ts';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = { document: 25 * MEGABYTE, signature: MEGABYTE, import: 10 * MEGABYTE };

const uploadInputSchema = v.object({
  purpose: v.picklist(['document', 'signature', 'import']),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1, 'This file is empty')),
});
export type UploadInput = v.InferOutput<typeof uploadInputSchema>;
export type FilePurpose = UploadInput['purpose'];

const uploadSchema = v.object({ fileKey: v.string(), uploadUrl: v.string() });
export type Upload = v.InferOutput<typeof uploadSchema>;

export const fileDownloadSchema = v.object({ downloadUrl: v.string(), fileName: v.string(), mimeType: v.string() });
export type FileDownload = v.InferOutput<typeof fileDownloadSchema>;

export const fileRoutes = {
  createUpload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Reserve a file key, and get the signed URL that takes one PUT of its bytes',
    body: uploadInputSchema,
    response: uploadSchema,
  },
} satisfies RouteTable;

export interface FileErrors {
  link_expired: object;
  file_already_uploaded: object;
  file_incomplete: object;
  unsupported_file_type: { purpose: FilePurpose };
}
