export { createDownload } from './downloads.ts';
export { XLSX_MIME_TYPE } from './file-types.ts';
export { confirmFile, getFile, getOwnUpload, lockFile, readFileBytes, releaseFile, type StoredFile } from './files.ts';
export { filesModule } from './routes.ts';
export { storeFile } from './uploads.ts';
