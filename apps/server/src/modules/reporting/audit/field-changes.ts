// Converts stored column values to readable changes, by the naming conventions of the columns.
import { idSchema, type FieldChange } from '@company-manager/contract';
import * as v from 'valibot';

export type ColumnValues = Record<string, unknown>;
export type NameById = Map<string, string>;

const REFERENCE_FIELD = /^(?!taxId$).+(Id|Ids|By)$/;
const ENUM_FIELD =
  /^(status|type|kind|role|scope|method|direction|event|entity|purpose)$|(Status|Type|Kind|Method|Source|Reasons)$/;
const INTERNAL_FIELD = /(Hash|Key|Index)$|^sha256$/;
const UNRESOLVED_NAME = 'Not visible to you';

const TYPE_PATTERNS: [RegExp, FieldChange['type']][] = [
  [/Minor$/, 'money'],
  [/Percent$/, 'percent'],
  [/^date$|(Date|From|To|Start)$/, 'date'],
  [/At$|^clock(In|Out)$/, 'instant'],
];

const IRREGULAR_LABELS: Record<string, string> = {
  branchIds: 'Branches',
  docId: 'Document',
  isOffline: 'Recorded offline',
  isOpening: 'Opening stock',
  memberId: 'Person',
  originalDocId: 'Original document',
  posId: 'Point of sale',
  qty: 'Quantity',
  scopeId: 'Applies to',
  signerMemberId: 'Signer',
  sku: 'SKU',
  taxId: 'Tax ID',
};

/** Converts `creditLimit` or `credit_limit` to `Credit limit`. */
function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/\bpos\b/, 'point of sale');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function getLabel(field: string): string {
  return IRREGULAR_LABELS[field] ?? formatIdentifier(field.replace(/^is(?=[A-Z])|(Minor|Percent|Ids?|At)$/g, ''));
}

function getType(field: string, value: string | number): FieldChange['type'] {
  const type = TYPE_PATTERNS.find(([pattern]) => pattern.test(field))?.[1];
  // An `*At` column can be a date, such as an expiry day.
  if (type === 'instant' && !String(value).includes('T')) {
    return 'date';
  }
  return type ?? (typeof value === 'number' ? 'number' : 'text');
}

function convertValue(field: string, value: unknown, nameById: NameById): FieldChange['after'] {
  if (Array.isArray(value)) {
    return (
      value
        .map((item) => convertValue(field, item, nameById))
        .filter((item) => item !== null && item !== UNRESOLVED_NAME)
        .join(', ') || null
    );
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value !== 'string') {
    return typeof value === 'number' ? value : null;
  }
  if (REFERENCE_FIELD.test(field)) {
    return nameById.get(value) ?? UNRESOLVED_NAME;
  }
  if (getType(field, value) === 'instant') {
    return new Date(value).toISOString();
  }
  return ENUM_FIELD.test(field) ? formatIdentifier(value) : value;
}

export function listReferencedIds(values: ColumnValues | null): string[] {
  return Object.entries(values ?? {})
    .filter(([field]) => REFERENCE_FIELD.test(field))
    .flatMap(([, value]) => value)
    .filter((value) => v.is(idSchema, value));
}

/** Omits internal columns, JSON columns and references that have no readable name. */
export function buildFieldChanges(
  event: { before: ColumnValues | null; after: ColumnValues | null },
  nameById: NameById,
): FieldChange[] {
  const fields = Object.keys({ ...event.before, ...event.after }).filter((field) => !INTERNAL_FIELD.test(field));
  return fields.flatMap((field) => {
    const before = convertValue(field, event.before?.[field], nameById);
    const after = convertValue(field, event.after?.[field], nameById);
    const readableValue = [after, before].find((value) => value !== null && value !== UNRESOLVED_NAME) ?? null;
    return readableValue === null
      ? []
      : [{ field, label: getLabel(field), type: getType(field, readableValue), before, after }];
  });
}
