import { getCurrencyExponent, MAX_AMOUNT_MINOR } from '@company-manager/domain';
import type { Cell } from '../workbook/sheet.ts';
import { CellError, quoteText } from './cell-error.ts';
import { convertToAsciiDigits, createConventionResolver } from './conventions.ts';
import { createCurrencyRemover, hasUnit } from './currency-signs.ts';

// Groups have three digits, or two in the Indian style: 1,23,456.
const DECIMAL_POINT_NUMBER = /^(?<integer>\d*|[1-9]\d{0,2}([, '’])(?:\d{2,3}\2)*\d{3})(?:\.(?<fraction>\d+))?$/;
const DECIMAL_COMMA_NUMBER = /^(?<integer>\d*|[1-9]\d{0,2}([. '’])(?:\d{3}\2)*\d{3})(?:,(?<fraction>\d+))?$/;
const NEGATIVE_NUMBER = /^[-−–](.*)$|^(.*\d)\s?-$|^\((.*)\)$/;
const NUMBER_WITH_UNIT = /^[-−–+(]?(?<prefix>\D*?)[-−–(]?\d(?:[\d.,'’ ]*\d)?(?<suffix>\D*?)[-)]?$/;
const PER_UNIT_SUFFIX = /(\/|\bper )\p{L}+\.?$|\b(each|ea\.?)$/iu;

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
function createDecimalParser(cells: Cell[], expectedValue: string, removeUnit = (text: string) => text) {
  const getNumberText = (cell: Cell) =>
    removeUnit(convertToAsciiDigits(cell.text)).replace(/^'/, '').replace('٫', '.').replaceAll('٬', ',').trim();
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

function isPercentCell(cell: Cell): boolean {
  return cell.type === 'number' && cell.isPercent;
}

/** Unlike `isPercentCell`, it includes text and a format whose sign is a literal, such as `0.0"%"`. */
export function hasPercentSign(cell: Cell): boolean {
  return (cell.type === 'number' ? cell.numberFormat : cell.text).includes('%');
}

function rejectPercentCell(cell: Cell): void {
  if (isPercentCell(cell)) {
    throw new CellError('This cell holds a percentage. Format it as a number');
  }
}

/** Returns the text that a cell shows around its number, or an empty string if it does not hold one number. */
function getUnitText(cell: Cell): string {
  if (cell.type === 'number') {
    return cell.unitText;
  }
  const { prefix = '', suffix = '' } = NUMBER_WITH_UNIT.exec(convertToAsciiDigits(cell.text))?.groups ?? {};
  return `${prefix.trim()} ${suffix.trim()}`.trim();
}

export function createQtyParser(cells: Cell[]): (cell: Cell) => number {
  const parseDecimal = createDecimalParser(cells, 'a number');
  return (cell) => {
    rejectPercentCell(cell);
    if (/\p{Sc}/u.test(getUnitText(cell))) {
      throw new CellError('This cell holds an amount of money. Enter a quantity and format it as a number');
    }
    return parseDecimal(cell);
  };
}

/** Returns minor units. Excess decimals are rounded only if the cell's format shows the amount rounded that way. */
export function createMoneyParser(cells: Cell[], { currency }: { currency: string }): (cell: Cell) => number {
  const exponent = getCurrencyExponent(currency);
  const removeCurrency = createCurrencyRemover(currency);
  const parseDecimal = createDecimalParser(cells, `an amount in ${currency}`, removeCurrency);
  return (cell) => {
    rejectPercentCell(cell);
    // No list has every currency's signs, so any unit other than `currency` is an error.
    const unitText = getUnitText(cell).replace(PER_UNIT_SUFFIX, '').trim();
    if (hasUnit(removeCurrency(unitText))) {
      throw new CellError(
        `This amount is marked ${quoteText(unitText)} instead of ${currency}. Enter it in ${currency} and format it as a plain number`,
      );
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
  const parseDecimal = createDecimalParser(cells, 'a percentage', (text) => text.replace('%', ''));
  const hasWholePercentages = cells.some((cell) => !hasPercentSign(cell) && Number.parseFloat(cell.text) > 1);

  return (cell) => {
    if (cell.type === 'number' && cell.unitText && !hasPercentSign(cell)) {
      throw new CellError('This cell holds an amount of money. Enter a percentage');
    }
    const value = parseDecimal(cell);
    if (value > 0 && value < 1 && !hasPercentSign(cell) && !hasWholePercentages) {
      throw new CellError(`${quoteText(cell.text)} is ambiguous. Write ${shiftDecimalPoint(value, 2)}% or ${value}%`);
    }
    return isPercentCell(cell) ? shiftDecimalPoint(value, 2) : value;
  };
}
