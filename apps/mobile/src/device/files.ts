export type FileSource = 'pdf' | 'xlsx' | 'photo' | 'camera';

/** A file on the phone. `name` is the one to show, which the `uri` need not contain. */
export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export class CameraPermissionError extends Error {}

export interface FilesAdapter {
  /** Resolves to null if the user cancels. Throws `CameraPermissionError` if camera access is refused. */
  pickFile(source: FileSource): Promise<LocalFile | null>;
  createFile(name: string, base64: string): Promise<LocalFile>;
  /** Sends a PUT, and resolves for every HTTP status. `onProgress` receives a fraction from 0 to 1. */
  uploadFile(
    file: LocalFile,
    url: string,
    onProgress?: (fraction: number) => void,
  ): Promise<{ status: number; body: string }>;
  /** Rejects for an HTTP error status. */
  downloadFile(url: string, name: string): Promise<LocalFile>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  hashFile(file: LocalFile): Promise<string>;
  /** Opens the system's viewer. */
  previewFile(file: LocalFile, mimeType: string): Promise<void>;
  shareFile(file: LocalFile, mimeType: string): Promise<void>;
}
