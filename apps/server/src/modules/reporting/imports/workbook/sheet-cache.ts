import { readFileBytes, type StoredFile } from '#modules/core/files';
import type { Services } from '#platform/context.ts';
import { MINUTE_MS } from '@company-manager/domain';
import { readSheet } from './read-sheet.ts';
import type { Sheet } from './sheet.ts';

// The preview, each change of mapping, the confirmation and the job read one immutable file in quick succession.
let latestEntry: { fileKey: string; sheet: Sheet } | undefined;
const expiryTimer = setTimeout(() => (latestEntry = undefined), 2 * MINUTE_MS).unref();

/** Returns the first visible sheet of `file`. The caller must not modify it. */
export async function getSheet(services: Services, file: StoredFile): Promise<Sheet> {
  const sheet =
    latestEntry?.fileKey === file.id ? latestEntry.sheet : await readSheet(await readFileBytes({ services }, file));
  latestEntry = { fileKey: file.id, sheet };
  expiryTimer.refresh();
  return sheet;
}
