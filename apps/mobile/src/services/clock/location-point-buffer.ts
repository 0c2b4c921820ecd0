import { MAX_BATCH_POINT_COUNT, type LocationPointInput } from '@company-manager/contract';
import { formatCount } from '../../formatting/text';
import type { AppServices } from '../app-services';

type BufferDependencies = Pick<AppServices, 'adapters' | 'database' | 'commandQueue'>;

/** Stores a point until it joins a batch, so that a day offline does not queue one command per point. */
export async function bufferPoint(
  { database }: BufferDependencies,
  memberId: string,
  point: LocationPointInput,
): Promise<void> {
  await database.executeQuery('INSERT OR IGNORE INTO locationPoints (memberId, recordedAt, content) VALUES (?, ?, ?)', [
    memberId,
    point.recordedAt,
    JSON.stringify(point),
  ]);
}

/** Moves the points of `memberId`, who must be the signed-in member, to the queue. It must not overlap `bufferPoint`. */
export async function enqueueBufferedPoints(
  { adapters, database, commandQueue }: BufferDependencies,
  memberId: string,
): Promise<void> {
  for (;;) {
    const rows = await database.executeQuery<{ recordedAt: string; content: string }>(
      'SELECT recordedAt, content FROM locationPoints WHERE memberId = ? ORDER BY recordedAt LIMIT ?',
      [memberId, MAX_BATCH_POINT_COUNT],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) {
      return;
    }
    await commandQueue.enqueueCommand({
      id: adapters.createUuid(),
      stream: 'attendance',
      routeName: 'uploadLocationBatch',
      input: { body: { points: rows.map((row) => JSON.parse(row.content) as LocationPointInput) } },
      title: `Location history (${formatCount(rows.length, 'position')})`,
    });
    // A crash before this statement sends the points twice, and the server deduplicates them.
    await database.executeQuery('DELETE FROM locationPoints WHERE memberId = ? AND recordedAt <= ?', [
      memberId,
      lastRow.recordedAt,
    ]);
  }
}
