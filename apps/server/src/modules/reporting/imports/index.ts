export { formatEnumValue, type CellFormat, type CellValue } from './columns/column.ts';
export { selectNamedCompEntries } from './entities/comp-entries.ts';
export { getOpeningBalanceByContactId } from './entities/opening-balances.ts';
export { selectOpeningLines } from './entities/opening-stock.ts';
export { IMPORTERS, getImporter, readTable, requireImportAccess } from './importers.ts';
export { getImport } from './imports.ts';
export { joinNames } from './planning/record-index.ts';
export { importsModule } from './routes.ts';
export type { Cell } from './workbook/sheet.ts';
