import { expect, test } from 'vitest';
import { buildFieldChanges } from '../../../../src/modules/reporting/audit/field-changes.ts';

function findName({ entity, id }) {
  return { branches: { 'north-id': 'North' }, members: { 'sam-id': 'Sam' } }[entity]?.[id] ?? null;
}

test.each([
  ['creditLimitMinor', 5000, 'Credit limit', 'money', 5000],
  ['taxRatePercent', 7, 'Tax rate', 'percent', 7],
  ['validFrom', '2026-03-01', 'Valid from', 'date', '2026-03-01'],
  ['fiscalStart', '2026-01-01', 'Fiscal start', 'date', '2026-01-01'],
  ['expiresAt', '2026-03-01', 'Expires', 'date', '2026-03-01'],
  ['clockOut', '2026-03-01T08:00:00.123456+00:00', 'Clock out', 'instant', '2026-03-01T08:00:00.123Z'],
  ['isManufactured', false, 'Manufactured', 'text', 'No'],
  ['status', 'partially_signed', 'Status', 'text', 'Partially signed'],
  ['reviewReasons', ['pos_inactive'], 'Review reasons', 'text', 'Point of sale inactive'],
  ['branchIds', ['north-id', 'unknown-id'], 'Branches', 'text', 'North'],
  ['createdBy', 'sam-id', 'Created by', 'text', 'Sam'],
  ['taxId', 'DE_123', 'Tax ID', 'text', 'DE_123'],
  ['note', '2026-03-01', 'Note', 'text', '2026-03-01'],
])('converts %s', (field, value, label, type, after) => {
  expect(buildFieldChanges({ before: null, after: { [field]: value } }, findName)).toEqual([
    { field, label, type, before: null, after },
  ]);
});

test.each([{ sourceId: 'unknown-id' }, { fileKey: 'a/b' }, { rowErrors: [{ rowNumber: 3 }] }])('omits %j', (after) => {
  expect(buildFieldChanges({ before: null, after }, findName)).toEqual([]);
});
