import { precheckOpenDate } from '#modules/core/organisation';
import { selectWarehouses } from '#modules/trade/inventory';
import { createStockDoc, postStockDoc } from '#modules/trade/stock-docs';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { amountSchema, createFieldError, dateSchema, MAX_LINE_COUNT, qtySchema } from '@company-manager/contract';
import { sumQty } from '@company-manager/domain';
import * as v from 'valibot';
import type { ColumnEvidence } from '../columns/ambiguous-synonyms.ts';
import { DATE, ID_COLUMN, MONEY, QTY, TEXT } from '../columns/column-types.ts';
import { type RowValues } from '../columns/column.ts';
import type { Importer } from '../planning/importer.ts';
import { RecordIndex } from '../planning/record-index.ts';
import { BRANCH_COLUMN, loadBranchIndex, loadProductIndex, SKU_COLUMN } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { createRepetitionCheck, rejectChanges, requireValue } from '../planning/row-rules.ts';

const LINE_TOTAL_HEADERS = ['Total', 'Total cost', 'Total value', 'Stock value'];

const columns = {
  sku: { ...SKU_COLUMN, synonyms: [...SKU_COLUMN.synonyms, 'Product'] },
  warehouseName: {
    ...TEXT,
    label: 'Warehouse',
    synonyms: ['Warehouse name', 'Store', 'Shop', 'Location'],
    hint: 'It can be blank if there is only one',
  },
  branchName: { ...BRANCH_COLUMN, hint: 'Needed only if warehouses share a name' },
  qty: {
    ...QTY,
    label: 'Quantity',
    isRequired: true,
    synonyms: [
      'Opening stock',
      'Opening quantity',
      'Qty',
      'Quantity on hand',
      'On hand',
      'In stock',
      'Stock',
      'Count',
      'Menge',
      'Cantidad',
      'Quantité',
    ],
  },
  unitPriceMinor: {
    ...MONEY,
    label: 'Unit cost',
    synonyms: [
      'Cost price',
      'Cost per unit',
      'Purchase price',
      {
        headers: ['Cost'],
        meanings: 'the cost of one unit or of the whole quantity',
        isProven: ({ hasHeader }: ColumnEvidence) => hasHeader(LINE_TOTAL_HEADERS),
      },
    ],
    hint: 'The product’s cost if blank',
  },
  date: { ...DATE, label: 'Date', hint: 'Today if blank' },
  id: ID_COLUMN,
};

const lineSchema = v.object({ qty: qtySchema, unitPriceMinor: v.optional(amountSchema), date: dateSchema });
type OpeningLine = v.InferOutput<typeof lineSchema> & { warehouseId: string; productId: string };

const ALREADY_POSTED_MESSAGE = 'Different opening stock is already posted here. Correct it with a stock adjustment';

/** Selects the lines of the posted opening adjustments in the actor's branches. */
export function selectOpeningLines({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('stockDocs')
    .innerJoin('stockDocLines', 'stockDocLines.docId', 'stockDocs.id')
    .innerJoin('products', 'products.id', 'stockDocLines.productId')
    .innerJoin('warehouses', 'warehouses.id', 'stockDocs.toWarehouseId')
    .innerJoin('branches', 'branches.id', 'stockDocs.branchId')
    .select(['stockDocLines.id', 'productId', 'sku', 'qty', 'unitPriceMinor', 'date', 'warehouses.id as warehouseId'])
    .select(['products.name as productName', 'warehouses.name as warehouseName', 'branches.name as branchName'])
    .where((builder) => builder.and({ type: 'adjustment', status: 'posted', isOpening: true }))
    .where(matchBranches('stockDocs.branchId', actor.scopeBranchIds));
}

async function loadWarehouseResolver(context: RequestContext) {
  const branches = await loadBranchIndex(context);
  const allWarehouses = await selectWarehouses(context).execute();
  const warehouses = new RecordIndex('warehouse', allWarehouses, (warehouse) => [warehouse.name]);

  return function resolveWarehouseId({ warehouseName, branchName }: RowValues<typeof columns>): string {
    const branchId = branches.getId('branchName', branchName);
    const isInBranch = (warehouse: { branchId: string }) => !branchId || warehouse.branchId === branchId;
    const candidates = warehouseName
      ? [warehouses.getRecord('warehouseName', warehouseName, isInBranch)]
      : allWarehouses;
    const [warehouse, otherWarehouse] = candidates.filter(isInBranch);
    if (!warehouse) {
      throw createFieldError(
        'warehouseName',
        warehouseName ? 'This warehouse is in another branch' : 'Add a warehouse or a point of sale first',
      );
    }
    if (otherWarehouse) {
      throw createFieldError('warehouseName', 'Name the warehouse that holds this stock');
    }
    return warehouse.id;
  };
}

/** A product gets opening stock once per warehouse. Each batch becomes one posted adjustment. */
export const openingStockImporter: Importer<typeof columns, OpeningLine> = {
  columns,
  batchSize: MAX_LINE_COUNT,

  async createPlanner(context, rows) {
    const { products, productIds } = await loadProductIndex(
      context,
      rows.map((row) => row.sku),
    );
    const resolveWarehouseId = await loadWarehouseResolver(context);
    const storedLines = await selectOpeningLines(context).where(matchIds('productId', productIds)).execute();
    const matcher = new RowMatcher('sku', storedLines, () => null);
    const linesByKey = Map.groupBy(storedLines, (line) => `${line.warehouseId} ${line.productId}`);
    const rejectRepetition = createRepetitionCheck('sku');

    return {
      planRow(values, rowNumber) {
        const productId = products.getRecord('sku', requireValue(values, 'sku')).id;
        const identifiedLine = matcher.findById(values.id);
        if (identifiedLine) {
          rejectChanges(identifiedLine, values, ALREADY_POSTED_MESSAGE);
          return null;
        }

        const { qty, unitPriceMinor, date = context.today } = values;
        const warehouseId = resolveWarehouseId(values);
        const key = `${warehouseId} ${productId}`;
        rejectRepetition(key, rowNumber);
        const lines = linesByKey.get(key);
        if (lines) {
          const posted = { qty: sumQty(lines.map((line) => line.qty)), unitPriceMinor: lines[0]?.unitPriceMinor };
          rejectChanges(posted, { qty, unitPriceMinor }, ALREADY_POSTED_MESSAGE);
          return null;
        }
        if (qty === 0) {
          return null;
        }
        const line = parseRequestValue(lineSchema, { qty: requireValue(values, 'qty'), unitPriceMinor, date });
        precheckOpenDate(context, date);
        return { outcome: 'created', write: { ...line, warehouseId, productId }, batchKey: `${date} ${warehouseId}` };
      },
    };
  },

  async writeBatch(context, lines) {
    const [firstLine] = lines;
    if (!firstLine) {
      return;
    }
    const draft = await createStockDoc(context, {
      type: 'adjustment',
      isOpening: true,
      date: firstLine.date,
      toWarehouseId: firstLine.warehouseId,
      lines: lines.map(({ productId, qty, unitPriceMinor }) => ({
        productId,
        qty,
        unitPriceMinor,
        reason: 'Opening stock',
      })),
    });
    await postStockDoc(context, draft.id);
  },
};
