import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { StockDocLines, StockDocs } from '#platform/database/schema.ts';
import { ApiError } from '@company-manager/contract';
import type { Selectable } from 'kysely';

/** A document as stored, with its lines in order. */
export interface StockDocRecord extends Selectable<StockDocs> {
  lines: Selectable<StockDocLines>[];
}

/** Locks a document that belongs to one of the actor's branches. */
export async function getStockDocForUpdate(
  { transaction, actor }: RequestContext,
  docId: string,
): Promise<StockDocRecord> {
  const doc = await transaction
    .selectFrom('stockDocs')
    .selectAll()
    .where('id', '=', docId)
    .where(matchBranches('branchId', actor.scopeBranchIds))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  const lines = await transaction
    .selectFrom('stockDocLines')
    .selectAll()
    .where('docId', '=', docId)
    .orderBy('lineIndex')
    .execute();
  return { ...doc, lines };
}

/** Refuses to move stock in a deleted branch, where no list would show it. */
export async function requireExistingBranches({ transaction }: RequestContext, doc: StockDocRecord): Promise<void> {
  const deletedBranch = await transaction
    .selectFrom('branches')
    .select('id')
    .where('id', 'in', [doc.branchId, doc.toBranchId ?? doc.branchId])
    .where('deletedAt', 'is not', null)
    .executeTakeFirst();
  if (deletedBranch) {
    throw new ApiError('warehouse_unavailable');
  }
}

export function getWarehouseId(doc: StockDocRecord, column: 'fromWarehouseId' | 'toWarehouseId'): string {
  const warehouseId = doc[column];
  if (warehouseId === null) {
    throw new TypeError(`${column} of ${doc.type} ${doc.id} must not be null`);
  }
  return warehouseId;
}
