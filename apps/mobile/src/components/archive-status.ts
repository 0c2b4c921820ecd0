import type { Status } from './status-chip';

/** A record that is not archived needs no status. */
export function getArchiveStatus({ archived }: { archived: boolean }): Status | undefined {
  return archived ? { label: 'Archived', tone: 'neutral' } : undefined;
}
