import { isValidDate } from '@company-manager/domain';
import { convertSerialToDate, type Cell } from '../workbook/sheet.ts';
import { CellError, quoteText } from './cell-error.ts';
import { convertToAsciiDigits, createConventionResolver } from './conventions.ts';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s?(am|pm|z|[+-]\d{2}:?\d{2})?$/;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.年] ?(?<month>\d{1,2})[-/.月] ?(?<day>\d{1,2})[.日]?$/,
  /^(?<year>(19|20)\d{2})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})(st|nd|rd|th|\.)?[-/ ]?(?<month>[a-z]{3,9})[-/., ]*(?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]{3,9})[-/. ]+(?<day>\d{1,2})(st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d{2})$/,
];
const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})[-/.] ?(?<month>\d{1,2})[-/.] ?(?<year>\d{4}|\d{2})$/;
const MONTH_FIRST_PATTERN = /^(?<month>\d{1,2})[-/.] ?(?<day>\d{1,2})[-/.] ?(?<year>\d{4}|\d{2})$/;

// A date cell that lost its format shows its day number. These are about 1954 to 2064, which excludes a bare year.
const MIN_UNFORMATTED_SERIAL = 20_000;
const MAX_UNFORMATTED_SERIAL = 60_000;
// A bare year or a time in a date cell is a day number, which falls before this date in both date systems.
const MIN_DATE_CELL = '1910-01-01';
const TWO_DIGIT_YEAR_PIVOT = 70;

function parseDateText(text: string, numericPattern: RegExp): string | undefined {
  const match = [...UNAMBIGUOUS_PATTERNS, numericPattern].map((pattern) => pattern.exec(text)).find(Boolean);
  const { year, month, day } = match?.groups ?? {};
  if (!year || !month || !day) {
    return undefined;
  }
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  const date = `${year.padStart(4, century)}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : undefined;
}

function getDateText(cell: Cell): string {
  return convertToAsciiDigits(cell.text).toLowerCase().replace(TIME_SUFFIX, '');
}

/** Returns `YYYY-MM-DD`. Text takes the order of day and month that the column's `cells` show. */
export function createDateParser(cells: Cell[], { isDate1904 }: { isDate1904: boolean }): (cell: Cell) => string {
  const listDates = createConventionResolver(cells.map(getDateText), [
    (text) => parseDateText(text, DAY_FIRST_PATTERN),
    (text) => parseDateText(text, MONTH_FIRST_PATTERN),
  ]);

  return (cell) => {
    if (cell.type === 'number' && cell.value >= MIN_UNFORMATTED_SERIAL && cell.value <= MAX_UNFORMATTED_SERIAL) {
      return convertSerialToDate(cell.value, isDate1904);
    }
    if (cell.type === 'date' && cell.text < MIN_DATE_CELL) {
      throw new CellError('This cell holds only a year or a time. Write the date like 2026-01-31');
    }
    const [date, otherDate] = listDates(getDateText(cell));
    if (!date) {
      throw new CellError(`${quoteText(cell.text)} is not a date. Write it like 2026-01-31`);
    }
    if (otherDate) {
      throw new CellError(`${quoteText(cell.text)} is ambiguous. Write ${date} or ${otherDate} (year-month-day)`);
    }
    return date;
  };
}
