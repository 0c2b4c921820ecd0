import { getCurrencyExponent, MAX_AMOUNT_MINOR } from '@company-manager/domain';
import type { Cell } from '../workbook/sheet.ts';
import { CellError, quoteText } from './cell-error.ts';
import { convertToAsciiDigits, createConventionResolver } from './conventions.ts';
import { buildCurrencyPattern } from './currency-signs.ts';

// Groups have three digits, or two in the Indian style: 1,23,456.
const DECIMAL_POINT_NUMBER = /^(?<integer>\d*|[1-9]\d{0,2}([, '’])(?:\d{2,3}\2)*\d{3})(?:\.(?<fraction>\d+))?$/;
const DECIMAL_COMMA_NUMBER = /^(?<integer>\d*|[1-9]\d{0,2}([. '’])(?:\d{3}\2)*\d{3})(?:,(?<fraction>\d+))?$/;
const NEGATIVE_NUMBER = /^[-−–](.*)$|^(.*\d)\s?-$|^\((.*)\)$/;

function parseNumberText(text: string, pattern: RegExp): number | undefined {
  const negativeMagnitude = NEGATIVE_NUMBER.exec(text)?.slice(1).find(Boolean);
  const { integer = '', fraction = '' } =
    pattern.exec((negativeMagnitude ?? text.replace(/^\+/, '')).trim())?.groups ?? {};
  if (integer + fraction === '') {
    return undefined;
  }
  const magnitude = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  return negativeMagnitude ? 0 - magnitude : magnitude;
}

/** Multiplies by a power of ten, without the rounding error of 1.15 × 100. */
function shiftDecimalPoint(value: number, exponent: number): number {
  return Number((value * 10 ** exponent).toPrecision(15));
}

/** Reads numbers, and numbers stored as text, with the decimal separator that the column's `cells` show. */
function createDecimalParser(cells: Cell[], expectedValue: string, unitPattern: RegExp | string = '') {
  const getNumberText = (cell: Cell) =>
    convertToAsciiDigits(cell.text)
      .replace(unitPattern, '')
      .replace(/^'/, '')
      .replace('٫', '.')
      .replaceAll('٬', ',')
      .trim();
  const listValues = createConventionResolver(cells.filter((cell) => cell.type === 'text').map(getNumberText), [
    (text) => parseNumberText(text, DECIMAL_POINT_NUMBER),
    (text) => parseNumberText(text, DECIMAL_COMMA_NUMBER),
  ]);

  return (cell: Cell): number => {
    if (cell.type === 'number') {
      return cell.value;
    }
    if (cell.type === 'date') {
      throw new CellError('This cell holds a date. Format it as a number and type it again');
    }
    const [value, otherValue] = listValues(getNumberText(cell));
    if (value === undefined) {
      throw new CellError(`${quoteText(cell.text)} is not ${expectedValue}`);
    }
    if (otherValue !== undefined) {
      throw new CellError(
        `${quoteText(cell.text)} is ambiguous: its separator could mark thousands or decimals. Enter it as a number instead of text`,
      );
    }
    return value;
  };
}

function rejectPercentCell(cell: Cell): void {
  if (cell.type === 'number' && cell.isPercent) {
    throw new CellError('This cell holds a percentage. Format it as a number');
  }
}

function getCurrencySign(cell: Cell): string | undefined {
  return cell.type === 'number' ? cell.currencySign?.normalize('NFKC') : undefined;
}

export function createQtyParser(cells: Cell[]): (cell: Cell) => number {
  const parseDecimal = createDecimalParser(cells, 'a number');
  return (cell) => {
    rejectPercentCell(cell);
    return parseDecimal(cell);
  };
}

/** Returns minor units. Excess decimals are rounded only if the cell's format shows the amount rounded that way. */
export function createMoneyParser(cells: Cell[], { currency }: { currency: string }): (cell: Cell) => number {
  const exponent = getCurrencyExponent(currency);
  const currencyPattern = buildCurrencyPattern(currency);
  const parseDecimal = createDecimalParser(cells, `an amount in ${currency}`, currencyPattern);
  // One sign on a whole column can be the default of the spreadsheet's locale, so only mixed signs name currencies.
  const hasMixedSigns = new Set(cells.map(getCurrencySign)).size > 1;
  return (cell) => {
    rejectPercentCell(cell);
    const sign = getCurrencySign(cell);
    if (hasMixedSigns && sign && !currencyPattern.test(sign)) {
      throw new CellError(`This cell shows ${sign}. Enter the amount in ${currency} and format it as a number`);
    }
    const amountMinor = shiftDecimalPoint(parseDecimal(cell), exponent);
    if (Math.abs(amountMinor) > MAX_AMOUNT_MINOR) {
      throw new CellError('This amount is too large');
    }
    const isDisplayedRounded = cell.type === 'number' && cell.displayedDecimalCount === exponent;
    if (!Number.isInteger(amountMinor) && !isDisplayedRounded) {
      throw new CellError(`${quoteText(cell.text)} has too many decimals. ${currency} has ${exponent}`);
    }
    // Spreadsheets round half away from zero.
    return Math.sign(amountMinor) * Math.round(Math.abs(amountMinor));
  };
}

/** Returns 19 for a percent cell of 19%, for the text `19%` and for the number 19. */
export function createPercentParser(cells: Cell[]): (cell: Cell) => number {
  const parseDecimal = createDecimalParser(cells, 'a percentage', '%');
  const isPercentCell = (cell: Cell) => cell.type === 'number' && cell.isPercent;
  const hasPercentSign = (cell: Cell) => isPercentCell(cell) || cell.text.includes('%');
  const hasWholePercentages = cells.some((cell) => !hasPercentSign(cell) && Number.parseFloat(cell.text) > 1);

  return (cell) => {
    if (getCurrencySign(cell) && !hasPercentSign(cell)) {
      throw new CellError('This cell holds an amount of money. Enter a percentage');
    }
    const value = parseDecimal(cell);
    if (value > 0 && value < 1 && !hasPercentSign(cell) && !hasWholePercentages) {
      throw new CellError(`${quoteText(cell.text)} is ambiguous. Write ${shiftDecimalPoint(value, 2)}% or ${value}%`);
    }
    return isPercentCell(cell) ? shiftDecimalPoint(value, 2) : value;
  };
}
