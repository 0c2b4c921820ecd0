import type { Permission, Role } from '@company-manager/domain';
import * as v from 'valibot';
import { codeSchema, idParamsSchema, idSchema, nameSchema, queryBooleanSchema, reportQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { fileDownloadSchema } from './files.ts';
import { IMPORT_ENTITIES, importEntitySchema, isPermissionUsable } from './imports.ts';

export const EXPORT_TYPES = {
  branches: { ...IMPORT_ENTITIES.branches, permission: 'people.readNames' },
  people: { ...IMPORT_ENTITIES.people, permission: 'people.readNames' },
  pos_units: { ...IMPORT_ENTITIES.pos_units, permission: 'stock.read' },
  customers: { ...IMPORT_ENTITIES.customers, permission: 'contacts.read' },
  suppliers: { ...IMPORT_ENTITIES.suppliers, permission: 'contacts.read' },
  products: { ...IMPORT_ENTITIES.products, permission: 'catalogue.read' },
  price_rules: { ...IMPORT_ENTITIES.price_rules, permission: 'catalogue.read' },
  bom_lines: { ...IMPORT_ENTITIES.bom_lines, permission: 'catalogue.read' },
  opening_stock: { ...IMPORT_ENTITIES.opening_stock, permission: 'stock.read' },
  comp_entries: IMPORT_ENTITIES.comp_entries,
  assets: { ...IMPORT_ENTITIES.assets, permission: 'assets.read' },
  accounts: IMPORT_ENTITIES.accounts,
  sales: { label: 'Sales', permission: 'stock.read' },
  stock_docs: { label: 'Stock documents', permission: 'stock.read' },
  stock_levels: { label: 'Stock levels', permission: 'stock.read' },
  stock_movements: { label: 'Stock movements', permission: 'stock.read' },
  payments: { label: 'Payments', permission: 'payments.manage' },
  attendance: { label: 'Attendance', permission: 'people.manage' },
  comp_balances: { label: 'Compensation balances', permission: 'compensation.manage' },
  audit_log: { label: 'Audit Log', permission: 'audit.read' },
  journal: { label: 'Journal', permission: 'ledger.manage' },
  account_ledger: { label: 'Account ledger', permission: 'ledger.manage' },
  trial_balance: { label: 'Trial Balance', permission: 'ledger.manage' },
  balance_sheet: { label: 'Balance Sheet', permission: 'ledger.manage' },
  profit_and_loss: { label: 'Profit and Loss', permission: 'ledger.manage' },
  aggregated_statements: { label: 'Aggregated Statements', permission: 'ledger.manage' },
  cash_flow: { label: 'Cash Flow', permission: 'ledger.manage' },
  tax_summary: { label: 'Tax Summary', permission: 'ledger.manage' },
  customer_ageing: { label: 'Receivable Ageing', permission: 'ledger.manage' },
  supplier_ageing: { label: 'Payable Ageing', permission: 'ledger.manage' },
  reconciliation: { label: 'Reconciliation', permission: 'ledger.manage' },
  dashboard: { label: 'Dashboard', permission: 'spreadsheets.use' },
} satisfies Record<string, { label: string; permission: Permission }>;
export type ExportType = keyof typeof EXPORT_TYPES;

const EXPORT_TYPE_NAMES = Object.keys(EXPORT_TYPES) as ExportType[];
export const exportTypeSchema = v.picklist(EXPORT_TYPE_NAMES);

export function listExportTypes(member: { role: Role }, company: { financialMode: boolean }): ExportType[] {
  return EXPORT_TYPE_NAMES.filter((type) => isPermissionUsable(member, company, EXPORT_TYPES[type].permission));
}

/** An export applies the filters that the route of its list or report takes, and ignores the others. */
export const exportFiltersSchema = v.partial(
  v.object({
    ...reportQuerySchema.entries,
    ...v.entriesFromList(['search', 'category'], nameSchema),
    ...v.entriesFromList(
      ['archived', 'flagged', 'isOpen', 'isManufactured', 'active', 'needsReview'],
      queryBooleanSchema,
    ),
    ...v.entriesFromList(
      ['type', 'status', 'role', 'direction', 'entity', 'sourceType', 'exactBranch', 'dashboardKey'],
      codeSchema,
    ),
    ...v.entriesFromList(
      ['memberId', 'actorId', 'posId', 'contactId', 'docId', 'productId', 'warehouseId', 'scopeId', 'accountId'],
      idSchema,
    ),
  }),
);
export type ExportFilters = v.InferOutput<typeof exportFiltersSchema>;

export const exportRoutes = {
  getExport: {
    method: 'GET',
    path: '/exports/:exportType',
    summary: 'Get the signed URL of a list or report as a workbook',
    params: v.object({ exportType: exportTypeSchema }),
    query: exportFiltersSchema,
    response: fileDownloadSchema,
  },
  getImportTemplate: {
    method: 'GET',
    path: '/import-templates/:entity',
    summary: "Get the signed URL of an empty workbook with an entity's columns",
    params: v.object({ entity: importEntitySchema }),
    response: fileDownloadSchema,
  },
  getSkippedRows: {
    method: 'GET',
    path: '/imports/:id/skipped-rows',
    summary: "Get the signed URL of a workbook with an import's skipped rows and their errors",
    params: idParamsSchema,
    response: fileDownloadSchema,
  },
} satisfies RouteTable;
