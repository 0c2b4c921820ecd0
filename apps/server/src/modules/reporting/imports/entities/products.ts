import { createProducts, updateProducts, type NewProduct, type ProductChange } from '#modules/trade/catalogue';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { createFieldError, productInputSchema, routes } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql, type SqlBool } from 'kysely';
import {
  buildNameOrCodeSynonyms,
  hasOnlyBarcodes,
  hasOnlyRates,
  type ColumnEvidence,
} from '../columns/ambiguous-synonyms.ts';
import { quoteText, removeUnstorableCharacters } from '../columns/cell-error.ts';
import { BOOLEAN, ID_COLUMN, MONEY, PERCENT, TEXT } from '../columns/column-types.ts';
import { type RowValues } from '../columns/column.ts';
import type { Importer } from '../planning/importer.ts';
import { GENERIC_CODE_HEADERS, listRowIds, SKU_COLUMN, SKU_HEADERS } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { createRepetitionCheck, pickChanges } from '../planning/row-rules.ts';
import { matchTexts } from '../planning/text-keys.ts';

const DEFAULT_UNIT = 'piece';
const COST_HEADERS = ['Unit cost', 'Cost price', 'Cost', 'Purchase price', 'Buying price'];
const BARCODE_HEADERS = ['Barcode', 'Barcode number', 'EAN', 'EAN number', 'EAN-13', 'GTIN', 'UPC', 'UPC number'];

const columns = {
  sku: {
    ...SKU_COLUMN,
    synonyms: [
      ...SKU_HEADERS,
      {
        headers: GENERIC_CODE_HEADERS,
        meanings: 'SKUs or barcodes',
        alternativeKey: 'barcode',
        isProven: (evidence: ColumnEvidence) => evidence.hasHeader(BARCODE_HEADERS) || !hasOnlyBarcodes(evidence),
      },
    ],
    hint: 'An existing SKU updates that product',
  },
  name: {
    ...TEXT,
    label: 'Name',
    isRequired: true,
    synonyms: [
      'Product name',
      'Item name',
      buildNameOrCodeSynonyms(['Product']),
      'Title',
      'Description',
      buildNameOrCodeSynonyms(['Item']),
      'Bezeichnung',
      'Nombre',
      'Nom',
      'Nome',
    ],
  },
  unit: {
    ...TEXT,
    label: 'Unit',
    synonyms: ['Unit of measure', 'UOM', 'Einheit', 'Unidad', 'Unité'],
    hint: `Such as kg or box. A new product without one gets “${DEFAULT_UNIT}”`,
  },
  basePriceMinor: {
    ...MONEY,
    label: 'Base price',
    isRequired: true,
    synonyms: [
      'Selling price',
      'Sales price',
      'Retail price',
      'Regular price',
      'Price',
      'Unit price',
      'Preis',
      'Precio',
      'Prix',
      'Preço',
      // Beside another price column, this one holds reduced prices.
      'Sale price',
    ],
  },
  costMinor: { ...MONEY, label: 'Cost', synonyms: COST_HEADERS },
  taxRatePercent: {
    ...PERCENT,
    label: 'Tax rate',
    synonyms: [
      'Tax rate percent',
      'Tax percent',
      'Tax percentage',
      'VAT rate',
      'VAT percent',
      'VAT percentage',
      'GST rate',
      'MwSt-Satz',
      'Taux de TVA',
      {
        headers: ['Tax', 'VAT', 'GST', 'MwSt', 'IVA', 'TVA'],
        meanings: 'tax rates or amounts of tax',
        isProven: hasOnlyRates,
      },
    ],
  },
  barcode: { ...TEXT, label: 'Barcode', synonyms: BARCODE_HEADERS },
  isManufactured: { ...BOOLEAN, label: 'Manufactured', synonyms: ['Is manufactured'] },
  archived: { ...BOOLEAN, label: 'Archived' },
  id: ID_COLUMN,
};

function listCandidates({ transaction }: RequestContext, rows: RowValues<typeof columns>[]) {
  const skus = rows.map((row) => row.sku);
  const barcodes = rows.map((row) => removeUnstorableCharacters(row.barcode ?? ''));
  return transaction
    .selectFrom('products')
    .selectAll()
    .where((builder) =>
      builder.or([matchIds('id', listRowIds(rows)), matchTexts('sku', skus), sql<SqlBool>`barcode = any(${barcodes})`]),
    )
    .execute();
}

export const productImporter: Importer<typeof columns, NewProduct | ProductChange> = {
  columns,
  batchSize: 1000,

  async createPlanner(context, rows) {
    const products = await listCandidates(context, rows);
    const matcher = new RowMatcher('sku', products, (product) => product.sku);
    const productByBarcode = new Map(products.map((product) => [product.barcode, product]));
    const rejectRepeatedBarcode = createRepetitionCheck('barcode');

    function requireUnusedBarcode(barcode: string | undefined, rowNumber: number): void {
      if (!barcode) {
        return;
      }
      const product = productByBarcode.get(barcode);
      if (product) {
        throw createFieldError('barcode', `The product ${quoteText(product.sku)} already has this barcode`);
      }
      rejectRepeatedBarcode(barcode, rowNumber);
    }

    return {
      planRow({ id, ...values }, rowNumber) {
        const stored = matcher.matchRow(rowNumber, id, values.sku);
        if (!stored) {
          const input = parseRequestValue(productInputSchema, { ...values, unit: values.unit ?? DEFAULT_UNIT });
          requireUnusedBarcode(values.barcode, rowNumber);
          return { outcome: 'created', write: { ...input, archived: values.archived } };
        }

        const changes = pickChanges(stored, { ...values, sku: id ? values.sku : undefined });
        if (!changes) {
          return null;
        }
        if (!hasPermission(context.actor, 'catalogue.manage')) {
          throw createFieldError('sku', 'This product exists with other details, and only an Owner can change it');
        }
        const input = parseRequestValue(routes.updateProduct.body, changes);
        requireUnusedBarcode(changes.barcode, rowNumber);
        return { outcome: 'updated', write: { ...input, id: stored.id } };
      },
    };
  },

  async writeBatch(context, writes) {
    await createProducts(
      context,
      writes.flatMap((write) => ('id' in write ? [] : write)),
    );
    await updateProducts(
      context,
      writes.filter((write) => 'id' in write),
    );
  },
};
