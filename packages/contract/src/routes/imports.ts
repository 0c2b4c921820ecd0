import { hasPermission, type Permission, type Role } from '@company-manager/domain';
import * as v from 'valibot';
import {
  codeSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

export interface ImportErrors {
  not_xlsx: object;
  workbook_password_protected: object;
  workbook_too_large: { maxInflatedBytes: number; maxRowCount: number };
  too_many_rows: { maxRowCount: number };
  sheet_empty: { sheetName: string };
  missing_columns: { columnNames: string[] };
  ambiguous_columns: { ambiguousColumns: AmbiguousColumn[] };
}

/** In dependency order: an entity refers only to those before it. */
export const IMPORT_ENTITIES = {
  branches: { label: 'Branches', permission: 'company.manage' },
  people: { label: 'People', permission: 'people.manage' },
  pos_units: { label: 'Points of sale', permission: 'stock.manage' },
  customers: { label: 'Customers', permission: 'contacts.manage' },
  suppliers: { label: 'Suppliers', permission: 'contacts.manage' },
  products: { label: 'Products', permission: 'products.add' },
  price_rules: { label: 'Price rules', permission: 'priceRules.manage' },
  bom_lines: { label: 'Product components', permission: 'catalogue.manage' },
  opening_stock: { label: 'Opening stock', permission: 'stock.manage' },
  comp_entries: { label: 'Compensation entries', permission: 'compensation.manage' },
  assets: { label: 'Assets', permission: 'assets.manage' },
  accounts: { label: 'Accounts', permission: 'ledger.manage' },
} satisfies Record<string, { label: string; permission: Permission }>;
export type ImportEntity = keyof typeof IMPORT_ENTITIES;

const IMPORT_ENTITY_NAMES = Object.keys(IMPORT_ENTITIES) as ImportEntity[];
export const importEntitySchema = v.picklist(IMPORT_ENTITY_NAMES, 'Choose what to import');

/** Like `hasPermission`, but operational mode hides the ledger. */
export function isPermissionUsable(
  member: { role: Role },
  company: { financialMode: boolean },
  permission: Permission,
): boolean {
  return hasPermission(member, permission) && (company.financialMode || permission !== 'ledger.manage');
}

export function listImportEntities(member: { role: Role }, company: { financialMode: boolean }): ImportEntity[] {
  return IMPORT_ENTITY_NAMES.filter((entity) =>
    isPermissionUsable(member, company, IMPORT_ENTITIES[entity].permission),
  );
}

const columnMappingSchema = v.pipe(
  v.record(codeSchema, v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0)))),
  v.description('Overrides the matched headers: a sheet column index from 0 per column key, or null to omit it'),
);
export type ColumnMapping = v.InferOutput<typeof columnMappingSchema>;

const importSourceSchema = v.object({
  entity: importEntitySchema,
  fileKey: idSchema,
  columnMapping: v.optional(columnMappingSchema),
});
export type ImportSource = v.InferOutput<typeof importSourceSchema>;

const importInputSchema = v.object({
  id: v.optional(idSchema),
  ...importSourceSchema.entries,
  fileName: v.optional(createTextSchema(255)),
});
export type ImportInput = v.InferOutput<typeof importInputSchema>;

const rowErrorSchema = v.object({
  rowNumber: v.pipe(v.number(), v.description("The sheet's own row number")),
  columnName: v.pipe(v.nullable(v.string()), v.description('Null for an error of the whole row')),
  message: v.string(),
});
export type RowError = v.InferOutput<typeof rowErrorSchema>;

const rowOutcomeSchema = v.picklist(['created', 'updated', 'unchanged', 'skipped']);
export type RowOutcome = v.InferOutput<typeof rowOutcomeSchema>;

const rowCountsSchema = v.object({
  rowCount: v.number(),
  rowsOk: v.pipe(v.number(), v.description('The created, updated and unchanged rows')),
  createdCount: v.number(),
  updatedCount: v.number(),
  unchangedCount: v.number(),
  skippedCount: v.pipe(v.number(), v.description('The rows with errors')),
});
export type RowCounts = v.InferOutput<typeof rowCountsSchema>;

const parsedCellSchema = v.object({
  label: v.string(),
  type: v.picklist(['text', 'money', 'number', 'percent', 'date']),
  value: v.union([v.string(), v.number()]),
});
export type ParsedCell = v.InferOutput<typeof parsedCellSchema>;

const ambiguousColumnSchema = v.pipe(
  v.object({
    sheetColumnIndex: v.number(),
    columnKey: v.string(),
    alternativeColumnKey: v.nullable(v.string()),
    message: v.string(),
  }),
  v.description('A header with two meanings. In columnMapping, assign its index to a key, or set columnKey to null'),
);
export type AmbiguousColumn = v.InferOutput<typeof ambiguousColumnSchema>;

const importPreviewSchema = v.object({
  status: v.picklist(['ready', 'ambiguous_columns', 'missing_columns']),
  sheetName: v.string(),
  headerRowNumber: v.number(),
  sheetColumns: v.array(v.object({ index: v.number(), letter: v.string(), header: v.nullable(v.string()) })),
  columns: v.array(
    v.object({ key: v.string(), label: v.string(), isRequired: v.boolean(), sheetColumnIndex: v.nullable(v.number()) }),
  ),
  ambiguousColumns: v.array(ambiguousColumnSchema),
  missingColumnNames: v.array(v.string()),
  ...rowCountsSchema.entries,
  firstRows: v.array(v.object({ rowNumber: v.number(), outcome: rowOutcomeSchema, cells: v.array(parsedCellSchema) })),
  rowErrors: v.array(rowErrorSchema),
});
export type ImportPreview = v.InferOutput<typeof importPreviewSchema>;

const importSummarySchema = v.object({
  id: v.string(),
  entity: importEntitySchema,
  fileKey: v.string(),
  fileName: v.nullable(v.string()),
  status: v.picklist(['queued', 'validating', 'done', 'failed']),
  ...rowCountsSchema.entries,
  createdBy: v.string(),
  createdByName: v.nullable(v.string()),
  createdAt: v.string(),
});
export type ImportSummary = v.InferOutput<typeof importSummarySchema>;

const importJobSchema = v.object({ ...importSummarySchema.entries, rowErrors: v.array(rowErrorSchema) });
export type ImportJob = v.InferOutput<typeof importJobSchema>;

export const importRoutes = {
  previewImport: {
    method: 'POST',
    path: '/imports/preview',
    summary: 'Read an uploaded workbook, and report what importing it would do',
    isIdempotent: true,
    body: importSourceSchema,
    response: importPreviewSchema,
  },
  createImport: {
    method: 'POST',
    path: '/imports',
    summary: 'Queue the import of an uploaded workbook',
    isIdempotent: true,
    body: importInputSchema,
    response: importJobSchema,
  },
  listImports: {
    method: 'GET',
    path: '/imports',
    summary: "List the caller's imports, newest first. An Owner gets everyone's",
    query: pageQuerySchema,
    response: createPageSchema(importSummarySchema),
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    summary: "Read an import's progress and, once it has ended, its row errors",
    params: idParamsSchema,
    response: importJobSchema,
  },
} satisfies RouteTable;
