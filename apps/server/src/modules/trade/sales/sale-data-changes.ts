import { selectPosUnits } from '#modules/trade/inventory';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { decodeCursor, encodeCursor } from '#platform/database/pagination.ts';
import { idSchema, type SaleData, type SaleDataChanges } from '@company-manager/contract';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import * as v from 'valibot';
import { createChangeReaders, type Snapshot } from './sale-data-readers.ts';

const PAGE_ROW_COUNT = 5000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const xidSchema = v.pipe(v.string(), v.regex(/^\d{1,18}$/));
const snapshotSchema = v.object({ nextXid: xidSchema, runningXids: v.array(xidSchema) });
const cursorSchema = v.object({
  /** Identifies the database and the member's scope. A cache that was built under another key is invalid. */
  cacheKey: v.string(),
  /** The current pass reads the changes that this snapshot did not see, or every row if it is null. */
  since: v.nullable(snapshotSchema),
  /** The snapshot of the current pass's first page, or null between passes. */
  passSnapshot: v.nullable(snapshotSchema),
  readerIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  afterId: idSchema,
});

function createPassCursor(cacheKey: string, since: Snapshot | null): v.InferOutput<typeof cursorSchema> {
  return { cacheKey, since, passSnapshot: null, readerIndex: 0, afterId: NIL_UUID };
}

/**
 * Transaction ids are comparable only within one database history. Restoring a dump changes the table's OID, and
 * restoring a physical backup changes the server's start time.
 */
function getDatabaseState({ transaction }: RequestContext): Promise<Snapshot & { identity: string }> {
  return transaction
    .selectNoFrom([
      sql<string>`concat('products'::regclass::oid, pg_postmaster_start_time())`.as('identity'),
      sql<string>`pg_snapshot_xmax(pg_current_snapshot())::text`.as('nextXid'),
      sql<string[]>`array(select pg_snapshot_xip(pg_current_snapshot())::text)`.as('runningXids'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns one page of what a seller's phone needs to sell offline. */
export async function getSaleDataChanges(context: RequestContext, encodedCursor?: string): Promise<SaleDataChanges> {
  requirePermission(context.actor, 'sales.record');
  const posUnits = await selectPosUnits(context).orderBy('posUnits.searchText').orderBy('posUnits.id').execute();
  const warehouseIds = [...new Set(posUnits.map((pos) => pos.warehouseId))].sort();
  const { identity, ...snapshot } = await getDatabaseState(context);

  const { memberId, role, scopeBranchIds } = context.actor;
  const cacheKey = hash(
    'sha256',
    JSON.stringify([identity, memberId, role, scopeBranchIds, warehouseIds]),
    'base64url',
  );
  const clientCursor = encodedCursor ? decodeCursor(encodedCursor, cursorSchema) : undefined;
  const cursor = clientCursor?.cacheKey === cacheKey ? clientCursor : createPassCursor(cacheKey, null);
  const passSnapshot = cursor.passSnapshot ?? snapshot;

  const data: SaleData = { products: [], priceRules: [], customers: [], removedCustomerIds: [], stockLevels: [] };
  const page = { posUnits: posUnits.filter((pos) => pos.active), isReset: cursor !== clientCursor };
  let remainingRowCount = PAGE_ROW_COUNT;
  for (const [readerIndex, readChanges] of createChangeReaders(context, warehouseIds).entries()) {
    if (readerIndex < cursor.readerIndex) {
      continue;
    }
    const afterId = readerIndex === cursor.readerIndex ? cursor.afterId : NIL_UUID;
    const ids = await readChanges({ since: cursor.since, afterId, limit: remainingRowCount }, data);
    remainingRowCount -= ids.length;
    if (remainingRowCount === 0) {
      return {
        ...page,
        ...data,
        hasMore: true,
        cursor: encodeCursor({ ...cursor, passSnapshot, readerIndex, afterId: ids.at(-1) }),
      };
    }
  }
  return { ...page, ...data, hasMore: false, cursor: encodeCursor(createPassCursor(cacheKey, passSnapshot)) };
}
