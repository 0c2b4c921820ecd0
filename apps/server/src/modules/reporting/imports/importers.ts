import { type StoredFile } from '#modules/core/files';
import { requireLedgerAccess } from '#modules/core/ledger';
import { requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { IMPORT_ENTITIES, type ImportEntity, type ImportSource } from '@company-manager/contract';
import type { ColumnSet } from './columns/column.ts';
import { buildTable, type Table } from './columns/table.ts';
import { accountImporter } from './entities/accounts.ts';
import { assetImporter } from './entities/assets.ts';
import { bomLineImporter } from './entities/bom-lines.ts';
import { branchImporter } from './entities/branches.ts';
import { compEntryImporter } from './entities/comp-entries.ts';
import { createContactImporter } from './entities/contacts.ts';
import { openingStockImporter } from './entities/opening-stock.ts';
import { personImporter } from './entities/people.ts';
import { posUnitImporter } from './entities/pos-units.ts';
import { priceRuleImporter } from './entities/price-rules.ts';
import { productImporter } from './entities/products.ts';
import type { Importer } from './planning/importer.ts';
import { getSheet } from './workbook/sheet-cache.ts';

export const IMPORTERS = {
  branches: branchImporter,
  people: personImporter,
  pos_units: posUnitImporter,
  customers: createContactImporter('customer'),
  suppliers: createContactImporter('supplier'),
  products: productImporter,
  price_rules: priceRuleImporter,
  bom_lines: bomLineImporter,
  opening_stock: openingStockImporter,
  comp_entries: compEntryImporter,
  assets: assetImporter,
  accounts: accountImporter,
};

export function getImporter(entity: ImportEntity): Importer<ColumnSet, unknown> {
  return IMPORTERS[entity];
}

export function requireImportAccess(context: RequestContext, entity: ImportEntity): void {
  requirePermission(context.actor, IMPORT_ENTITIES[entity].permission);
  if (entity === 'accounts') {
    requireLedgerAccess(context);
  }
}

/** Needs no transaction. */
export async function readTable(
  context: Pick<CompanyContext, 'services' | 'company'>,
  file: StoredFile,
  { entity, columnMapping }: ImportSource,
): Promise<Table> {
  const sheet = await getSheet(context.services, file);
  return buildTable(sheet, getImporter(entity).columns, context.company.currency, columnMapping);
}
