// The importable entities. Each has its importer's columns, and may add columns that an import ignores.
import { listAccounts } from '#modules/core/ledger';
import { listBranches, listMembers, resolveBranchFilter } from '#modules/core/organisation';
import {
  getOpeningBalanceByContactId,
  IMPORTERS,
  joinNames,
  selectNamedCompEntries,
  selectOpeningLines,
} from '#modules/reporting/imports';
import { listProducts, selectPriceRules } from '#modules/trade/catalogue';
import { listContacts } from '#modules/trade/contacts';
import { listPosUnits } from '#modules/trade/inventory';
import { listAssets } from '#modules/workforce/assets';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange, matchSearch, matchValues } from '#platform/database/conditions.ts';
import {
  convertToNormalSign,
  routes,
  type ContactType,
  type ExportFilters,
  type ImportEntity,
} from '@company-manager/contract';
import { FETCH_SIZE, readList, readPages } from '../read-lists.ts';
import { createSheet, defineColumn, mapRows, type ExportSource } from '../sheet.ts';

const PRODUCT_NAME_COLUMN = defineColumn('Product name');

/** Includes deleted branches, which a contact can still belong to. */
async function getBranchNameById({ transaction, actor }: RequestContext): Promise<Map<string | null, string>> {
  const branches = await transaction
    .selectFrom('branches')
    .select(['id', 'name'])
    .where(matchBranches('id', actor.scopeBranchIds))
    .execute();
  return new Map(branches.map((branch) => [branch.id, branch.name]));
}

async function* readContacts(context: RequestContext, filters: ExportFilters) {
  const branchNameById = await getBranchNameById(context);
  for await (const contacts of readPages(context, routes.listContacts, listContacts, filters)) {
    const openingBalanceById = await getOpeningBalanceByContactId(context, contacts);
    yield* contacts.map((contact) => ({
      ...contact,
      branchName: branchNameById.get(contact.branchId),
      openingBalanceMinor: openingBalanceById.get(contact.id),
    }));
  }
}

function createContactSource(type: ContactType): ExportSource {
  // The exported opening balance is a sum, which has no single date or branch.
  const { name, taxId, phone, email, creditLimitMinor, branchName, openingBalanceMinor, archived, id } =
    IMPORTERS[`${type}s`].columns;
  const balanceMinor = defineColumn('Current balance', 'money');
  const columns = {
    name,
    taxId,
    phone,
    email,
    creditLimitMinor,
    branchName,
    openingBalanceMinor,
    balanceMinor,
    archived,
    id,
  };
  return (context, filters, title) => [createSheet(title, columns, readContacts(context, { ...filters, type }))];
}

export const entitySources: Record<ImportEntity, ExportSource> = {
  customers: createContactSource('customer'),
  suppliers: createContactSource('supplier'),

  async branches(context, filters, title) {
    const branchNameById = await getBranchNameById(context);
    const branches = readList(context, routes.listBranches, listBranches, filters);
    const rows = mapRows(branches, (branch) => ({ ...branch, parentName: branchNameById.get(branch.parentId) }));
    return [createSheet(title, IMPORTERS.branches.columns, rows)];
  },

  people(context, filters, title) {
    const rows = mapRows(readList(context, routes.listMembers, listMembers, filters), (member) => {
      const { email, departmentName, position, branches } = member;
      return { ...member, email, departmentName, position, branchNames: joinNames(branches) };
    });
    return [createSheet(title, IMPORTERS.people.columns, rows)];
  },

  pos_units(context, filters, title) {
    const posUnits = readList(context, routes.listPosUnits, listPosUnits, filters);
    const rows = mapRows(posUnits, (pos) => ({ ...pos, sellerNames: joinNames(pos.sellers) }));
    return [createSheet(title, IMPORTERS.pos_units.columns, rows)];
  },

  products(context, filters, title) {
    return [
      createSheet(title, IMPORTERS.products.columns, readList(context, routes.listProducts, listProducts, filters)),
    ];
  },

  price_rules(context, { productId, scopeId }, title) {
    const rules = selectPriceRules(context)
      .select(['sku', 'contacts.name as customer', 'members.name as agent'])
      .where(matchValues({ productId, scopeId }))
      .orderBy('sequenceNumber');
    const { sku, ...otherColumns } = IMPORTERS.price_rules.columns;
    return [createSheet(title, { sku, productName: PRODUCT_NAME_COLUMN, ...otherColumns }, rules.stream(FETCH_SIZE))];
  },

  bom_lines({ transaction }, { productId }, title) {
    const lines = transaction
      .selectFrom('bomLines')
      .innerJoin('products', 'products.id', 'bomLines.productId')
      .innerJoin('products as components', 'components.id', 'bomLines.componentId')
      .select(['products.sku as productSku', 'products.name as productName', 'qty'])
      .select(['components.sku as componentSku', 'components.name as componentName'])
      .where(matchValues({ productId }))
      .orderBy('products.sku')
      .orderBy('components.sku');
    const { productSku, componentSku, qty } = IMPORTERS.bom_lines.columns;
    const columns = {
      productSku,
      productName: PRODUCT_NAME_COLUMN,
      componentSku,
      componentName: defineColumn('Component name'),
      qty,
    };
    return [createSheet(title, columns, lines.stream(FETCH_SIZE))];
  },

  opening_stock(context, { warehouseId, productId }, title) {
    const lines = selectOpeningLines(context)
      .where(matchValues({ 'warehouses.id': warehouseId, productId }))
      .orderBy('number')
      .orderBy('lineIndex');
    const { sku, ...otherColumns } = IMPORTERS.opening_stock.columns;
    return [createSheet(title, { sku, productName: PRODUCT_NAME_COLUMN, ...otherColumns }, lines.stream(FETCH_SIZE))];
  },

  async comp_entries(context, filters, title) {
    const { memberId, branch, search } = filters;
    const entries = selectNamedCompEntries(context)
      .where(matchValues({ memberId }))
      .where(matchDateRange('date', filters))
      .where(matchSearch('members.searchText', search))
      .where(matchBranches('compEntries.branchId', branch ? await resolveBranchFilter(context, branch) : null))
      .orderBy('date')
      .orderBy('sequenceNumber');
    return [createSheet(title, IMPORTERS.comp_entries.columns, entries.stream(FETCH_SIZE))];
  },

  assets(context, filters, title) {
    const { id, ...otherColumns } = IMPORTERS.assets.columns;
    const columns = {
      ...otherColumns,
      status: defineColumn('Status', 'enum'),
      allocatedToName: defineColumn('Allocated to'),
      id,
    };
    const assets = readList(context, routes.listAssets, listAssets, filters);
    const rows = mapRows(assets, (asset) => ({ ...asset, purchaseCostMinor: asset.purchaseCostMinor }));
    return [createSheet(title, columns, rows)];
  },

  accounts(context, filters, title) {
    const { id, ...otherColumns } = IMPORTERS.accounts.columns;
    const rows = mapRows(readList(context, routes.listAccounts, listAccounts, filters), (account) => ({
      ...account,
      balanceMinor: convertToNormalSign(account.type, account.balanceMinor),
    }));
    return [createSheet(title, { ...otherColumns, balanceMinor: defineColumn('Balance', 'money'), id }, rows)];
  },
};
