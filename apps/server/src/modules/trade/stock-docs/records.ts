import { createNotFoundError, matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { StockDocLines, StockDocs } from '#platform/database/schema.ts';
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
