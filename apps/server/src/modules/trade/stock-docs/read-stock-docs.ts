import { resolveBranchFilter } from '#modules/core/organisation';
import { resolveContactSearch } from '#modules/trade/contacts';
import { createNotFoundError, isBranchInScope, matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchDateRange, matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { Page, StockDoc, StockDocQuery, StockDocSummary } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

function matchEitherBranch(branchIds: string[] | null): Expression<SqlBool> {
  return sql`(${matchBranches('stockDocs.branchId', branchIds)} or ${matchBranches('stockDocs.toBranchId', branchIds)})`;
}

/** Every member reads their own sales, and a seller reads nothing else. */
function matchDocScope(actor: Actor): Expression<SqlBool> {
  const isOwnSale = sql<SqlBool>`stock_docs.agent_id = ${actor.memberId}`;
  return hasPermission(actor, 'stock.read')
    ? sql`(${matchEitherBranch(actor.scopeBranchIds)} or ${isOwnSale})`
    : isOwnSale;
}

function selectStockDocs({ transaction }: RequestContext) {
  return transaction
    .selectFrom('stockDocs')
    .selectAll()
    .select([
      selectName('contacts', 'stockDocs.contactId').as('contactName'),
      selectName('posUnits', 'stockDocs.posId').as('posName'),
      selectName('members', 'stockDocs.agentId').as('agentName'),
      selectName('warehouses', 'stockDocs.fromWarehouseId').as('fromWarehouseName'),
      selectName('warehouses', 'stockDocs.toWarehouseId').as('toWarehouseName'),
    ]);
}

export async function listStockDocs(
  context: RequestContext,
  query: StockDocQuery,
): Promise<Page<StockDocSummary & Pick<StockDoc, 'netMinor' | 'taxMinor' | 'note'>>> {
  const { type, status, posId, contactId, originalDocId, needsReview, branch, search } = query;
  let docs = selectStockDocs(context)
    .where(matchDocScope(context.actor))
    .where(matchValues({ type, status, posId, contactId, originalDocId, needsReview }))
    .where(matchDateRange('date', query));
  if (branch) {
    docs = docs.where(matchEitherBranch(await resolveBranchFilter(context, branch)));
  }
  if (search) {
    docs = docs.where(sql<SqlBool>`(starts_with(number, upper(${search}))
      or ${await resolveContactSearch(context, search)})`);
  }
  return fetchPage(docs, query, { columns: ['date', 'occurredAt', 'id'], direction: 'desc' });
}

export async function getStockDoc(context: RequestContext, docId: string): Promise<StockDoc> {
  // The sender of a queued sale needs the response even if they have since lost its branch.
  const isOwnQueuedSale = sql`(is_offline and stock_docs.created_by = ${context.actor.memberId})`;
  const { costMinor, ...doc } = await selectStockDocs(context)
    .select((builder) => [
      jsonArrayFrom(
        builder
          .selectFrom('stockDocLines')
          .innerJoin('products', 'products.id', 'stockDocLines.productId')
          .selectAll('stockDocLines')
          .select(['products.name as productName', 'sku', 'unit'])
          .whereRef('docId', '=', 'stockDocs.id')
          .orderBy('lineIndex'),
      ).as('lines'),
      jsonArrayFrom(
        builder
          .selectFrom('payments')
          .selectAll('payments')
          .whereRef('docId', '=', 'stockDocs.id')
          .orderBy('payments.createdAt'),
      ).as('payments'),
    ])
    .where('id', '=', docId)
    .where(sql<SqlBool>`(${matchDocScope(context.actor)} or ${isOwnQueuedSale})`)
    .executeTakeFirstOrThrow(createNotFoundError);
  const { actor } = context;
  return {
    ...doc,
    costMinor: hasPermission(actor, 'stock.read') ? costMinor : undefined,
    canManage: hasPermission(actor, 'stock.manage') && isBranchInScope(actor, doc.branchId),
  };
}
