import { buffer as readBuffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { spoolThroughFile } from '../../../../src/modules/reporting/exports/spool.ts';
import { writeWorkbook } from '../../../../src/modules/reporting/exports/write-workbook.ts';
import { parseWorkbook, readRecords } from '../../../factories/spreadsheets.ts';

function streamWorkbook(rows, options) {
  const sheet = { name: 'Numbers', columns: [{ label: 'Value', format: 'number' }], rows };
  const company = { currency: 'EUR', timeZone: 'UTC' };
  return spoolThroughFile((output, signal) => writeWorkbook(output, [sheet], { company, signal, ...options }));
}

function createRowSource(rowCount) {
  const source = { isClosed: false };
  function* generateRows() {
    try {
      for (let index = 0; index < rowCount; index++) {
        yield [Math.random()];
      }
    } finally {
      source.isClosed = true;
    }
  }
  return Object.assign(source, { rows: generateRows() });
}

test('rows past the limit of a worksheet continue on another, under the same header', async () => {
  const bytes = await readBuffer(streamWorkbook([[1], [2], [3]], { maxRowCount: 3 }));

  expect(parseWorkbook(bytes).SheetNames.map((name) => [name, readRecords(bytes, name)])).toEqual([
    ['Numbers', [{ Value: 1 }, { Value: 2 }]],
    ['Numbers (2)', [{ Value: 3 }]],
  ]);
});

test('an error after the first rows fails the stream instead of ending it', async () => {
  function* generateRows() {
    yield* createRowSource(1000).rows;
    throw new Error('connection lost');
  }

  await expect(readBuffer(streamWorkbook(generateRows()))).rejects.toThrow('connection lost');
});

test('the rows are read to their end while the consumer is stalled', async () => {
  const source = createRowSource(20_000);
  const chunks = streamWorkbook(source.rows);

  await chunks.next();

  await expect.poll(() => source.isClosed, { timeout: 30_000 }).toBe(true);
  await chunks.return();
});

test('reading stops when the consumer disconnects', async () => {
  const source = createRowSource(Infinity);
  const chunks = streamWorkbook(source.rows);

  await chunks.next();
  await chunks.return();

  await expect.poll(() => source.isClosed).toBe(true);
});
