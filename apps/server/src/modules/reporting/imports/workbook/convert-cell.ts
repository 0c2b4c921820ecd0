import XLSX, { type CellObject } from '@e965/xlsx';
import { convertSerialToDate, normalizeText, type Cell } from './sheet.ts';

// SheetJS declares its formatter as `any`.
const numberFormatter = XLSX.SSF as { is_date(format: string): boolean };

const ERROR_TEXT = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!)$/;
// Captures the literal text of `"kr"`, `[$kr-41D]` and `\k`. The other alternatives display no text of their own.
const FORMAT_TOKEN = /"([^"]*)"|\[\$([^\]-]*)[^\]]*\]|\\(.)|\[[^\]]*\]|[_*].|General|E[+-]/gi;
const UNIT_WORD = /[\p{L}\p{Sc}][\p{L}\p{M}\p{Sc}./]*|\/\p{L}+/gu;
const MAX_DATE_SERIAL = 2_957_003;
// Spreadsheets show 15 significant digits. The rest of a double is rounding error, as in 0.1 + 0.2.
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Formats such as `00000`, `"SKU-"0` and `+0` are part of an identifier. So is the trailing zero of the code 1.10. */
function formatIdentifier(value: number, placeholders: string, displayedText: string): string {
  const hasAllDigits = displayedText.replace(/\D/g, '').includes(String(value));
  const isDisplayedExactly = Number.isInteger(value)
    ? /[0#]/.test(placeholders) && !/[.,%E]/i.test(placeholders) && hasAllDigits
    : Number(displayedText) === value && !/E/i.test(displayedText);
  return isDisplayedExactly ? displayedText : String(value);
}

function extractUnitText(numberFormat: string): string {
  const [positiveSection = ''] = numberFormat.replace(FORMAT_TOKEN, '$1$2$3').split(';');
  return positiveSection.match(UNIT_WORD)?.join(' ') ?? '';
}

function convertNumber(rawValue: number, source: CellObject, isDate1904: boolean): Cell {
  const numberFormat = String(source.z ?? 'General');
  if (numberFormatter.is_date(numberFormat)) {
    return Math.abs(rawValue) <= MAX_DATE_SERIAL
      ? { type: 'date', text: convertSerialToDate(rawValue, isDate1904) }
      : { type: 'error', text: '#NUM!' };
  }
  const value = Number.isInteger(rawValue) ? rawValue : Number(rawValue.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const [placeholders = ''] = numberFormat.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '').split(';');
  const displayedText = normalizeText(source.w ?? '');
  const fixedDecimals = /0(?:\.(0+))?[^0#?.,E]*$/i.exec(placeholders);
  return {
    type: 'number',
    text: formatIdentifier(value, placeholders, displayedText),
    value,
    numberFormat,
    isPercent: placeholders.includes('%'),
    unitText: extractUnitText(numberFormat),
    formula: source.f,
    displayedDecimalCount: fixedDecimals ? (fixedDecimals[1]?.length ?? 0) : null,
  };
}

/** Returns undefined for an empty cell. */
export function convertCell(source: CellObject, isDate1904: boolean): Cell | undefined {
  const { t: type, v: value, f: formula } = source;
  const isUncalculated = formula !== undefined && (type === 'z' || value === undefined);
  if (type === 'e' || isUncalculated || Number.isNaN(value)) {
    return { type: 'error', text: source.w && ERROR_TEXT.test(source.w) ? source.w : '#N/A' };
  }
  if (type === 'z' || value === undefined) {
    return undefined;
  }
  if (typeof value === 'number') {
    return convertNumber(value, source, isDate1904);
  }
  const text = normalizeText(String(value));
  return text ? { type: ERROR_TEXT.test(text) ? 'error' : 'text', text } : undefined;
}
