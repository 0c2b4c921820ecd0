import { formatEnumValue, type CellValue } from '#modules/reporting/imports';
import type { Company } from '@company-manager/contract';
import { getCurrencyExponent } from '@company-manager/domain';
import type { Style, CellValue as WorkbookValue } from 'exceljs';
import type { ExportFormat } from './sheet.ts';

const MAX_CELL_LENGTH = 32_767;

/** Text is stored as an inline string, which no spreadsheet evaluates. exceljs writes one only for rich text. */
function encodeText(text: string): WorkbookValue {
  // The format writes characters that XML forbids as _xHHHH_, so literal text of that form needs the escape too.
  const escapedText = text
    .slice(0, MAX_CELL_LENGTH)
    .replace(/_(?=x[\da-f]{4}_)|(?![\n\t])[\p{Cc}\ufffe\uffff]/giu, (character) => {
      return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
    });
  return { richText: [{ text: escapedText }] };
}

export type CellEncoder = ReturnType<typeof createCellEncoder>;

/** Converts values to cells in the company's currency and time zone. */
export function createCellEncoder({ currency, timeZone }: Pick<Company, 'currency' | 'timeZone'>) {
  const exponent = getCurrencyExponent(currency);
  // The Swedish locale writes `YYYY-MM-DD HH:mm:ss`.
  const wallClockFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  // exceljs caches styles by object identity, so all cells of a format share one object.
  const styles: Record<ExportFormat, Partial<Style>> = {
    text: { numFmt: '@' },
    enum: { numFmt: '@' },
    money: { numFmt: `#,##${(0).toFixed(exponent)}` },
    number: { numFmt: 'General' },
    percent: { numFmt: '0.0###%' },
    date: { numFmt: 'yyyy-mm-dd' },
    instant: { numFmt: 'yyyy-mm-dd hh:mm' },
  };

  function encodeValue(value: CellValue, format: ExportFormat): WorkbookValue {
    switch (format) {
      case 'text':
        return encodeText(String(value));
      case 'enum':
        return encodeText(formatEnumValue(value));
      case 'money':
        return Number(value) / 10 ** exponent;
      case 'number':
        return Number(value);
      case 'percent':
        return Number((Number(value) / 100).toPrecision(15));
      case 'date':
        return new Date(String(value));
      case 'instant':
        // A cell has no time zone, and exceljs writes a Date's UTC fields.
        return new Date(`${wallClockFormat.format(new Date(String(value))).replace(' ', 'T')}Z`);
    }
  }
  return { styles, encodeValue };
}
