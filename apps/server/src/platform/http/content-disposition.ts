const MAX_BASE_NAME_LENGTH = 60;

/** Builds a file name from a user's `title` that is valid on every file system and inside a file URI. */
export function buildFileName(title: string, extension: string): string {
  const characters = [...title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim()];
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'file'}.${extension}`;
}

/** Returns the `Content-Disposition` value for a `fileName` from `buildFileName`. */
export function formatAttachmentHeader(fileName: string): string {
  return `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`;
}
