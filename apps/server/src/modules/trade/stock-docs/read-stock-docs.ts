import { listDocIdsByNumber, resolveBranchFilter } from '#modules/core/organisation';
import { searchByContact } from '#modules/trade/contacts';
import { createNotFoundError, isBranchInScope } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchDateRange, matchIds, matchValues } from '#platform/database/conditions.ts';
import type { Transaction } from '#platform/database/connection.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage, type SortOrder } from '#platform/database/pagination.ts';
import { precompileQuery, type BindParameter } from '#platform/database/precompiled-query.ts';
import type {
  ContactType,
  Page,
  StockDoc,
  StockDocQuery,
  StockDocSummary,
  StockDocType,
} from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

const CONTACT_TYPES_BY_DOC_TYPE: Record<StockDocType, ContactType[]> = {
  sale: ['customer'],
  sale_return: ['customer'],
  purchase: ['supplier'],
  purchase_return: ['supplier'],
  transfer: [],
  adjustment: [],
  manufacture: [],
};

function matchEitherBranch(branchIds: Expression<string[] | null>): Expression<SqlBool> {
  return sql`(${branchIds}::uuid[] is null
    or stock_docs.branch_id = any(${branchIds}) or stock_docs.to_branch_id = any(${branchIds}))`;
}

/** Every member reads their own sales, and a seller reads nothing else. */
function matchDocScope(bindParameter: BindParameter<{ actor: Actor }>): Expression<SqlBool> {
  const canReadStock = bindParameter(({ actor }) => hasPermission(actor, 'stock.read'));
  const isInBranchScope = matchEitherBranch(bindParameter(({ actor }) => actor.scopeBranchIds));
  const memberId = bindParameter(({ actor }) => actor.memberId);
  return sql`((${canReadStock} and ${isInBranchScope}) or stock_docs.agent_id = ${memberId})`;
}

function selectStockDocs(transaction: Transaction) {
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
  let docs = selectStockDocs(context.transaction)
    .where(matchDocScope((readValue) => sql.val(readValue(context))))
    .where(matchValues({ type, status, posId, contactId, originalDocId, needsReview }))
    .where(matchDateRange('date', query));
  if (branch) {
    docs = docs.where(matchEitherBranch(sql.val(await resolveBranchFilter(context, branch))));
  }
  const sortOrder: SortOrder = { columns: ['date', 'occurredAt', 'id'], direction: 'desc' };
  if (!search) {
    return fetchPage(docs, query, sortOrder);
  }
  const docIds = await listDocIdsByNumber(context, search);
  return docIds.length > 0
    ? fetchPage(docs.where(matchIds('id', docIds)), query, sortOrder)
    : searchByContact(context, docs, { ...query, contactTypes: type && CONTACT_TYPES_BY_DOC_TYPE[type] }, sortOrder);
}

const selectDocDetail = precompileQuery(
  (transaction, bindParameter: BindParameter<{ actor: Actor; docId: string }>) => {
    const docId = bindParameter((input) => input.docId);
    // The sender of a queued sale needs the response even if they have since lost its branch.
    const isOwnQueuedSale = sql`(is_offline and stock_docs.created_by = ${bindParameter(({ actor }) => actor.memberId)})`;
    return selectStockDocs(transaction)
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
            .select(['payments.id', 'direction', 'method', 'payments.status', 'amountMinor', 'payments.date'])
            .whereRef('docId', '=', 'stockDocs.id')
            .orderBy('payments.createdAt'),
        ).as('payments'),
      ])
      .where('id', '=', docId)
      .where(sql<SqlBool>`(${matchDocScope(bindParameter)} or ${isOwnQueuedSale})`);
  },
);

/** Adds what the actor may do with `doc`, and removes its cost if they may not read it. */
export function applyDocAccess(actor: Actor, doc: Omit<StockDoc, 'canManage'>): StockDoc {
  return {
    ...doc,
    costMinor: hasPermission(actor, 'stock.read') ? doc.costMinor : undefined,
    canManage: hasPermission(actor, 'stock.manage') && isBranchInScope(actor, doc.branchId),
  };
}

export async function getStockDoc({ transaction, actor }: RequestContext, docId: string): Promise<StockDoc> {
  const [doc] = await selectDocDetail(transaction, { actor, docId });
  if (!doc) {
    throw createNotFoundError();
  }
  return applyDocAccess(actor, doc);
}
