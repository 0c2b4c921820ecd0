import XLSX from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import { DATE, MONEY, PERCENT, QTY, TEXT } from '../../../../src/modules/reporting/imports/columns/column-types.ts';
import { convertCell } from '../../../../src/modules/reporting/imports/workbook/convert-cell.ts';
import { buildNumberCell } from '../../../factories/spreadsheets.ts';

/** Parses the first of a column's `values`. */
function parseFirstValue(columnType, values, { currency = 'EUR', isDate1904 = false } = {}) {
  const cells = values
    .map((value) => (value.t ? value : { t: typeof value === 'number' ? 'n' : 's', v: value }))
    .map((source) => convertCell({ ...source, w: XLSX.utils.format_cell(source) }, isDate1904));
  return columnType.createParser(cells, { currency, isDate1904 })(cells[0]);
}

describe('amounts', () => {
  test.each([
    [1.15, 115],
    [0.1 + 0.2, 30],
    ['12.50', 1250],
    ['12,5', 1250],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1\u00a0234,56 €', 123456],
    ["1'234.56", 123456],
    ['1,23,456.00', 12345600],
    ['EUR 7', 700],
    ['-€7.10', -710],
    ['(7.10)', -710],
    ['7,10-', -710],
    ['١٢٫٥', 1250],
  ])('reads %j as %i minor units', (value, expectedMinor) => {
    expect(parseFirstValue(MONEY, [value])).toBe(expectedMinor);
  });

  test.each([
    ['JPY', '¥500', 500],
    ['KWD', 1.234, 1234],
    ['KES', 'KSh 20', 2000],
    ['BRL', 'R$ 9,90', 990],
    ['USD', '$.50', 50],
  ])('reads an amount in %s', (currency, value, expectedMinor) => {
    expect(parseFirstValue(MONEY, [value], { currency })).toBe(expectedMinor);
  });

  test('rounds a calculated amount as its cell displays it', () => {
    expect(parseFirstValue(MONEY, [buildNumberCell(12.345, '#,##0.00 "€"')])).toBe(1235);
  });

  test.each([
    ['EUR', '"$"0.00', '$'],
    ['EUR', '[$£-809]#,##0.00', '£'],
    ['EUR', '#,##0.00\\ [$kr-41D]', 'kr'],
    ['EUR', '#,##0.00\\ "zł"', 'zł'],
    ['EUR', '0.00\\ \\K\\č', 'Kč'],
    ['EUR', '_-[$USD]\\ * #,##0.00_-;\\-[$USD]\\ * #,##0.00_-', 'USD'],
    ['CAD', '"US$"0.00', 'US$'],
    ['CAD', '"$"0.00" USD"', '$ USD'],
    ['USD', '"R$"\\ 0.00', 'R$'],
    ['ZAR', '"R$"\\ 0.00', 'R$'],
  ])('in %s, rejects a column with the format %s', (currency, numberFormat, expectedSign) => {
    expect(() => parseFirstValue(MONEY, [buildNumberCell(2, numberFormat)], { currency })).toThrow(
      `marked “${expectedSign}” instead of ${currency}`,
    );
  });

  test.each([
    ['$12.50', '$'],
    ['-12,50 zł', 'zł'],
    ['(USD 7)', 'USD'],
  ])('rejects the text %j, which names another currency', (text, expectedSign) => {
    expect(() => parseFirstValue(MONEY, [text])).toThrow(`marked “${expectedSign}” instead of EUR`);
  });

  test.each([
    ['CAD', '[$$-409]#,##0.00'],
    ['CAD', '"$"0.00" CAD"'],
    ['SEK', '#,##0.00\\ "kr"'],
    ['DKK', '"kr."\\ 0.00'],
    ['INR', '"Rs."\\ 0.00'],
    ['PEN', '"S/."\\ 0.00'],
    ['EUR', '0.00" Euro"'],
    ['EUR', '0.00" €/kg"'],
    ['EUR', '[$-407]General'],
    ['EUR', '#,##0.00_$;[Red]-#,##0.00_$'],
  ])('in %s, accepts the format %s', (currency, numberFormat) => {
    expect(parseFirstValue(MONEY, [buildNumberCell(2, numberFormat)], { currency })).toBe(200);
  });

  test.each([
    [12.345, /too many decimals/],
    ['12 or 13', /not an amount/],
    ['1,2,3', /not an amount/],
    [1e20, /too large/],
    [buildNumberCell(46000, 'd-mmm'), /holds a date/],
    [buildNumberCell(0.1, '0%'), /holds a percentage/],
  ])('rejects %j', (value, expectedMessage) => {
    expect(() => parseFirstValue(MONEY, [value])).toThrow(expectedMessage);
  });
});

test('a quantity with a currency format is rejected', () => {
  expect(() => parseFirstValue(QTY, [buildNumberCell(250, '0.00 "€"')])).toThrow('amount of money');
});

describe('a separator before three digits', () => {
  test.each([
    [['1,234', '2.5'], 1234],
    [['1,234', '2,5'], 1.234],
    [['1.234', '1.000.000'], 1234],
    [['0,125'], 0.125],
  ])('follows the column %j', (values, expectedQty) => {
    expect(parseFirstValue(QTY, values)).toBe(expectedQty);
  });

  test.each([[['1,234', '7']], [['1,234', 2.5]], [['1,234', '2,5', '3.5']]])(
    'is ambiguous in the column %j',
    (values) => {
      expect(() => parseFirstValue(QTY, values)).toThrow(/ambiguous/);
    },
  );
});

describe('percentages', () => {
  test.each([
    [buildNumberCell(0.07, '0%'), 7],
    [buildNumberCell(7, '0"%"'), 7],
    ['7,5 %', 7.5],
    ['0.5%', 0.5],
    [19, 19],
  ])('reads %j as %d', (value, expectedPercent) => {
    expect(parseFirstValue(PERCENT, [value])).toBe(expectedPercent);
  });

  test('rejects an amount of money', () => {
    expect(() => parseFirstValue(PERCENT, [buildNumberCell(1.9, '0.00 "€"')])).toThrow('amount of money');
  });

  test('rejects a column of fractions without a percent sign', () => {
    expect(() => parseFirstValue(PERCENT, [0.19, 0.07])).toThrow('Write 19% or 0.19%');
  });
});

describe('dates', () => {
  test.each([
    [[buildNumberCell(46115.75, 'm/d/yy h:mm')]],
    [[46115]],
    [[20260403]],
    [['2026-04-03T10:00:00Z']],
    [['3 April 2026']],
    [['Apr 3, 2026']],
    [['03-Apr-26']],
    [['03/04/26', '25/04/26']],
    [['4/3/2026', '4/25/2026']],
  ])('reads the first of %j as 3 April 2026', (values) => {
    expect(parseFirstValue(DATE, values)).toBe('2026-04-03');
  });

  test.each([
    [['03/04/26'], /ambiguous/],
    [['03/04/26', '25/04/26', '04/25/26'], /ambiguous/],
    [['31/02/2026'], /not a date/],
    [[2026], /not a date/],
    [[buildNumberCell(2026, 'dd/mm/yyyy')], /only a year/],
  ])('rejects the first of %j', (values, expectedMessage) => {
    expect(() => parseFirstValue(DATE, values)).toThrow(expectedMessage);
  });
});

describe('text', () => {
  test.each([
    ['00123', '00123'],
    [buildNumberCell(123, '00000'), '00123'],
    [buildNumberCell(5, '"SKU-"0'), 'SKU-5'],
    [buildNumberCell(712345678, '\\0#########'), '0712345678'],
    [buildNumberCell(491511234567, '+0'), '+491511234567'],
    [buildNumberCell(1.1, '0.00'), '1.10'],
    [buildNumberCell(4006381333931, '0.00'), '4006381333931'],
    [buildNumberCell(4006381333931, '0'), '4006381333931'],
    [4006381333931, '4006381333931'],
    [buildNumberCell(4006381333931, '0.00E+00'), '4006381333931'],
    [buildNumberCell(1200, '#,##0'), '1200'],
    ['\u200b Cafe\u0301\u00a0 Luna ', 'Café Luna'],
  ])('reads %j as %s', (value, expectedText) => {
    expect(parseFirstValue(TEXT, [value])).toBe(expectedText);
  });

  test.each([
    [1234567890123450, /dropped the last digits/],
    ['4.00638E+12', /dropped the last digits/],
    [buildNumberCell(46024, 'd-mmm'), /into a date/],
  ])('rejects %j, which the spreadsheet has altered', (value, expectedMessage) => {
    expect(() => parseFirstValue(TEXT, [value])).toThrow(expectedMessage);
  });
});
