import type { RequestContext } from '#platform/context.ts';
import type { RowCounts, RowOutcome } from '@company-manager/contract';
import type { ColumnSet } from '../columns/column.ts';
import { parseRows, type ParsedRow } from '../columns/parse-rows.ts';
import type { Table } from '../columns/table.ts';
import type { Importer } from './importer.ts';
import { convertToRowErrors } from './row-errors.ts';

export interface PlannedRow extends ParsedRow {
  outcome: RowOutcome;
  write?: unknown;
  batchKey?: string;
}

/** Decides the outcome of each data row against the stored records. */
export async function planRows(
  context: RequestContext,
  importer: Importer<ColumnSet, unknown>,
  table: Table,
): Promise<PlannedRow[]> {
  const rows = parseRows(table, context.company.currency);
  const planner = await importer.createPlanner(
    context,
    rows.filter((row) => row.errors.length === 0).map((row) => row.values),
  );

  return rows.map((row): PlannedRow => {
    if (row.errors.length > 0) {
      return { ...row, outcome: 'skipped' };
    }
    try {
      return { ...row, outcome: 'unchanged', ...planner.planRow(row.values, row.rowNumber) };
    } catch (error) {
      return { ...row, outcome: 'skipped', errors: convertToRowErrors(error, table, row.rowNumber) };
    }
  });
}

export function countOutcomes(rows: PlannedRow[]): RowCounts {
  const countRows = (outcome: RowOutcome) => rows.filter((row) => row.outcome === outcome).length;
  return {
    rowCount: rows.length,
    rowsOk: rows.length - countRows('skipped'),
    createdCount: countRows('created'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
    skippedCount: countRows('skipped'),
  };
}
