import { getBom, setBom } from '#modules/trade/catalogue';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { ApiError, bomInputSchema, qtySchema } from '@company-manager/contract';
import * as v from 'valibot';
import { QTY } from '../columns/column-types.ts';
import type { Importer } from '../planning/importer.ts';
import { loadProductIndex, SKU_COLUMN } from '../planning/references.ts';
import { createRepetitionCheck, requireValue } from '../planning/row-rules.ts';

interface BomLine {
  productId: string;
  componentId: string;
  qty: number;
}

const columns = {
  productSku: {
    ...SKU_COLUMN,
    label: 'Product SKU',
    synonyms: ['Parent SKU', 'Product code', 'Finished product', 'Product', 'Parent', 'SKU'],
  },
  componentSku: {
    ...SKU_COLUMN,
    label: 'Component SKU',
    synonyms: ['Component code', 'Component', 'Material', 'Ingredient', 'Part'],
  },
  qty: {
    ...QTY,
    label: 'Quantity',
    isRequired: true,
    synonyms: ['Qty', 'Quantity per unit'],
    hint: 'For one unit of the product',
  },
};

const lineQtySchema = v.object({ qty: qtySchema });

function isCyclicLine(linesByProductId: Map<string, BomLine[]>, { productId, componentId }: BomLine): boolean {
  const reachableIds = new Set([componentId]);
  // A Set's iterator also visits the ids that are added during the loop.
  for (const id of reachableIds) {
    linesByProductId.get(id)?.forEach((line) => reachableIds.add(line.componentId));
  }
  return reachableIds.has(productId);
}

/** A row adds a component or changes its quantity. Components that the sheet omits are kept. */
export const bomLineImporter: Importer<typeof columns, BomLine> = {
  columns,
  batchSize: 100,

  async createPlanner(context, rows) {
    const { products } = await loadProductIndex(
      context,
      rows.flatMap((row) => [row.productSku, row.componentSku]),
    );
    const storedLines = await context.transaction
      .selectFrom('bomLines')
      .select(['productId', 'componentId', 'qty'])
      .execute();
    const linesByProductId = Map.groupBy(storedLines, (line) => line.productId);
    const rejectRepetition = createRepetitionCheck('componentSku');

    return {
      planRow(values, rowNumber) {
        const productId = products.getRecord('productSku', requireValue(values, 'productSku')).id;
        const componentId = products.getRecord('componentSku', requireValue(values, 'componentSku')).id;
        rejectRepetition(`${productId} ${componentId}`, rowNumber);
        const lines = linesByProductId.get(productId) ?? [];
        const stored = lines.find((line) => line.componentId === componentId);
        const qty = values.qty ?? stored?.qty ?? requireValue(values, 'qty');
        const line = { productId, componentId, ...parseRequestValue(lineQtySchema, { qty }) };
        if (stored) {
          return stored.qty === line.qty ? null : { outcome: 'updated', write: line };
        }
        if (isCyclicLine(linesByProductId, line)) {
          throw new ApiError('bom_cycle');
        }
        linesByProductId.set(productId, [...lines, line]);
        return { outcome: 'created', write: line };
      },
    };
  },

  async writeBatch(context, lines) {
    for (const [productId, productLines] of Map.groupBy(lines, (line) => line.productId)) {
      const storedBom = await getBom(context, productId);
      const lineByComponentId = new Map([...storedBom.lines, ...productLines].map((line) => [line.componentId, line]));
      await setBom(context, productId, parseRequestValue(bomInputSchema, { lines: [...lineByComponentId.values()] }));
    }
  },
};
