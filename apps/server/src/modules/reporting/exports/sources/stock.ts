import { resolveBranchFilter } from '#modules/core/organisation';
import { listStockLevels } from '#modules/trade/inventory';
import { listStockDocs } from '#modules/trade/stock-docs';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange, matchIds, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { reportQuerySchema, routes, STOCK_DOC_TYPE_LABELS, type ExportFilters } from '@company-manager/contract';
import { sql } from 'kysely';
import * as v from 'valibot';
import { FETCH_SIZE, readList, readPages } from '../read-lists.ts';
import { createSheet, defineColumn, type ExportSheet, type ExportSource } from '../sheet.ts';

const DOC_REFERENCE_COLUMNS = {
  number: defineColumn('Number'),
  type: defineColumn('Type', 'enum'),
  date: defineColumn('Date', 'date'),
};
const PRODUCT_COLUMNS = {
  sku: defineColumn('SKU'),
  productName: defineColumn('Product'),
  qty: defineColumn('Quantity', 'number'),
  unit: defineColumn('Unit'),
};
const AMOUNT_COLUMNS = {
  netMinor: defineColumn('Net', 'money'),
  taxMinor: defineColumn('Tax', 'money'),
  totalMinor: defineColumn('Total', 'money'),
};
const DOC_SUMMARY_COLUMNS = {
  ...DOC_REFERENCE_COLUMNS,
  status: defineColumn('Status', 'enum'),
  contactName: defineColumn('Contact'),
  posName: defineColumn('Point of sale'),
};
const DOC_COLUMNS = {
  ...DOC_SUMMARY_COLUMNS,
  agentName: defineColumn('Agent'),
  fromWarehouseName: defineColumn('From warehouse'),
  toWarehouseName: defineColumn('To warehouse'),
  ...AMOUNT_COLUMNS,
  occurredAt: defineColumn('Recorded', 'instant'),
  note: defineColumn('Note'),
  id: defineColumn('ID'),
};
const LINE_COLUMNS = {
  ...DOC_SUMMARY_COLUMNS,
  ...PRODUCT_COLUMNS,
  unitPriceMinor: defineColumn('Unit price', 'money'),
  discountPercent: defineColumn('Discount', 'percent'),
  taxRatePercent: defineColumn('Tax rate', 'percent'),
  ...AMOUNT_COLUMNS,
  reason: defineColumn('Reason'),
  docId: defineColumn('Document ID'),
};
const STOCK_COLUMNS = {
  warehouseName: defineColumn('Warehouse'),
  ...PRODUCT_COLUMNS,
  valueMinor: defineColumn('Value', 'money'),
};

async function* readDocLines(context: RequestContext, filters: ExportFilters) {
  for await (const docs of readPages(context, routes.listStockDocs, listStockDocs, filters)) {
    const docById = new Map(docs.map((doc) => [doc.id, doc]));
    const docIds = [...docById.keys()];
    const lines = context.transaction
      .selectFrom('stockDocLines')
      .innerJoin('products', 'products.id', 'stockDocLines.productId')
      .select(['docId', 'sku', 'products.name as productName', 'unit', 'qty', 'reason', 'unitPriceMinor'])
      .select(['discountPercent', 'stockDocLines.taxRatePercent', 'netMinor', 'taxMinor', 'totalMinor'])
      .where(matchIds('docId', docIds))
      .orderBy(sql`array_position(${docIds}::uuid[], doc_id)`)
      .orderBy('lineIndex');
    for await (const line of lines.stream(FETCH_SIZE)) {
      const { number, type, date, status, contactName, posName } = docById.get(line.docId) ?? {};
      yield { number, type, date, status, contactName, posName, ...line };
    }
  }
}

function buildDocSheets(context: RequestContext, filters: ExportFilters, title: string): ExportSheet[] {
  const { type } = parseRequestValue(routes.listStockDocs.query, filters);
  const docs = readList(context, routes.listStockDocs, listStockDocs, filters);
  return [
    createSheet(type ? `${STOCK_DOC_TYPE_LABELS[type]}s` : title, DOC_COLUMNS, docs),
    createSheet('Lines', LINE_COLUMNS, readDocLines(context, filters)),
  ];
}

const movementQuerySchema = v.object({ ...routes.listStockLevels.query.entries, ...reportQuerySchema.entries });

/** Lists the movements of all products, each product's in posting order. */
async function listMovements(context: RequestContext, query: v.InferOutput<typeof movementQuerySchema>) {
  const { productId, warehouseId, branch } = query;
  const movements = context.transaction
    .selectFrom('stockMovements')
    .innerJoin('warehouses', 'warehouses.id', 'stockMovements.warehouseId')
    .innerJoin('products', 'products.id', 'stockMovements.productId')
    .innerJoin('stockDocs', 'stockDocs.id', 'stockMovements.docId')
    .select(['number', 'type', 'stockMovements.date', 'sku', 'unit', 'qty', 'valueMinor'])
    .select([
      'warehouses.name as warehouseName',
      'products.name as productName',
      sql<boolean>`event = 'void'`.as('isVoid'),
    ])
    .where(matchBranches('warehouses.branchId', await resolveBranchFilter(context, branch)))
    .where(matchValues({ productId, warehouseId }))
    .where(matchDateRange('stockMovements.date', query));
  return fetchPage(movements, query, { columns: ['productId', 'stockMovements.id'], direction: 'asc' });
}

export const stockSources = {
  sales: (context, filters, title) => buildDocSheets(context, { ...filters, type: 'sale' }, title),
  stock_docs: buildDocSheets,

  stock_levels(context, filters, title) {
    return [createSheet(title, STOCK_COLUMNS, readList(context, routes.listStockLevels, listStockLevels, filters))];
  },

  stock_movements(context, filters, title) {
    const columns = { ...DOC_REFERENCE_COLUMNS, isVoid: defineColumn('Void', 'enum'), ...STOCK_COLUMNS };
    return [createSheet(title, columns, readList(context, { query: movementQuerySchema }, listMovements, filters))];
  },
} satisfies Record<string, ExportSource>;
