import type { SheetRow } from '../workbook/sheet.ts';
import { formatColumnLetter } from './headers.ts';
import type { Table } from './table.ts';

export const TOTALS_ROW_MESSAGE = 'This looks like a row of totals';

const TOTAL_LABEL = /^((grand |sub-? ?)?totals?|sum|summe|gesamt|totale|totaal):?$/i;
// Not every label that starts with the word is a total: "Total Energies" is a supplier.
const QUALIFIED_TOTAL_LABEL = /^totals? (\(|(for|of|amount|balance|due|outstanding|customers|suppliers)\b)/i;
const RANGE_SUM_FORMULA = /^(?:SUM\(|SUBTOTAL\(\d+,)\$?([A-Z]+)\$?\d+:\$?\1\$?\d+\)$/;
const TABLE_TOTAL_FORMULA = /^SUBTOTAL\(109,[^,]*\]\)$/;

function hasTotalLabel({ cells }: SheetRow): boolean {
  const [label = '', ...otherTexts] = cells.values().map((cell) => cell.text);
  return (
    (TOTAL_LABEL.test(label) || QUALIFIED_TOTAL_LABEL.test(label)) &&
    otherTexts.length > 0 &&
    otherTexts.every((text) => /^\D{0,4}[\d\s.,'’]+\D{0,4}$/.test(text))
  );
}

/** Returns whether the cell at `columnIndex` sums other cells of its own column. */
function isColumnSum({ cells }: SheetRow, columnIndex: number): boolean {
  const cell = cells.get(columnIndex);
  const formula = cell?.type === 'number' ? (cell.formula ?? '') : '';
  return RANGE_SUM_FORMULA.exec(formula)?.[1] === formatColumnLetter(columnIndex) || TABLE_TOTAL_FORMULA.test(formula);
}

export function isTotalsRow({ indexByKey }: Table, row: SheetRow): boolean {
  // A download of skipped rows has no formulas, but it has the reason.
  const wasSkippedAsTotals = row.cells.values().some((cell) => cell.text.startsWith(TOTALS_ROW_MESSAGE));
  return wasSkippedAsTotals || hasTotalLabel(row) || indexByKey.values().some((index) => isColumnSum(row, index));
}
