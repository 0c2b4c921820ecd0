import type { CellFormat, CellValue } from '#modules/reporting/imports';
import type { RequestContext } from '#platform/context.ts';
import type { ExportFilters } from '@company-manager/contract';

export type ExportFormat = CellFormat | 'instant';

export interface ExportColumn {
  label: string;
  format: ExportFormat;
}

/** A value whose format differs from its column's. `numberFormat` is a spreadsheet format code. */
export interface FormattedValue {
  value: CellValue | null;
  format: ExportFormat;
  numberFormat?: string;
}

export type ExportValue = CellValue | FormattedValue | null | undefined;
type Rows<Row> = AsyncIterable<Row> | Iterable<Row>;

export interface ExportSheet {
  name: string;
  columns: ExportColumn[];
  /** A list is read from the database while it is iterated. */
  rows: Rows<ExportValue[]>;
}

/** `title` is the export's label, which names its main sheet. */
export type ExportSource = (
  context: RequestContext,
  filters: ExportFilters,
  title: string,
) => ExportSheet[] | Promise<ExportSheet[]>;

export function defineColumn(label: string, format: ExportFormat = 'text'): ExportColumn {
  return { label, format };
}

export async function* mapRows<Row, Result>(rows: Rows<Row>, convertRow: (row: Row) => Result): AsyncGenerator<Result> {
  for await (const row of rows) {
    yield convertRow(row);
  }
}

/** Creates a sheet whose columns take the properties of `records` that have their keys. */
export function createSheet<Key extends string>(
  name: string,
  columns: Record<Key, ExportColumn>,
  records: Rows<Record<NoInfer<Key>, ExportValue>>,
): ExportSheet {
  const keys = Object.keys(columns) as Key[];
  return { name, columns: Object.values(columns), rows: mapRows(records, (record) => keys.map((key) => record[key])) };
}
