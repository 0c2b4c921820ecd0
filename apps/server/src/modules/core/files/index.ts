export { createDownload } from './downloads.ts';
export { confirmFile, getFile, getOwnUpload, lockFile, readFileBytes, releaseFile, type StoredFile } from './files.ts';
export { filesModule } from './routes.ts';
export { storeFile } from './uploads.ts';
