// Converts stored column values to readable changes, by the naming conventions of the columns.
import type { AuditEntity, FieldChange } from '@company-manager/contract';

export type ColumnValues = Record<string, unknown>;

export interface RecordReference {
  entity: AuditEntity;
  id: string;
}

export type FindRecordName = (reference: RecordReference) => string | null;

const ENTITIES_BY_REFERENCE_FIELD: Record<string, AuditEntity[]> = {
  agentId: ['members'],
  allocatedToId: ['members', 'branches'],
  branchId: ['branches'],
  branchIds: ['branches'],
  componentId: ['products'],
  contactId: ['contacts'],
  createdBy: ['members'],
  departmentId: ['departments'],
  docId: ['stock_docs'],
  fromWarehouseId: ['warehouses'],
  memberId: ['members'],
  originalDocId: ['stock_docs'],
  parentId: ['branches'],
  posId: ['pos_units'],
  productId: ['products'],
  reviewerId: ['members'],
  scopeId: ['members', 'contacts'],
  sentBy: ['members'],
  signerMemberId: ['members'],
  toBranchId: ['branches'],
  toWarehouseId: ['warehouses'],
  warehouseId: ['warehouses'],
};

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

function listFieldReferences(field: string, value: unknown): RecordReference[] {
  const ids = [value].flat().filter((item) => typeof item === 'string');
  return (ENTITIES_BY_REFERENCE_FIELD[field] ?? []).flatMap((entity) => ids.map((id) => ({ entity, id })));
}

function convertValue(field: string, value: unknown, findName: FindRecordName): FieldChange['after'] {
  if (Array.isArray(value)) {
    return (
      value
        .map((item) => convertValue(field, item, findName))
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
    const names = listFieldReferences(field, value).map(findName);
    return names.find((name) => name !== null) ?? UNRESOLVED_NAME;
  }
  if (getType(field, value) === 'instant') {
    return new Date(value).toISOString();
  }
  return ENUM_FIELD.test(field) ? formatIdentifier(value) : value;
}

export function listReferences(values: ColumnValues | null): RecordReference[] {
  return Object.entries(values ?? {}).flatMap(([field, value]) => listFieldReferences(field, value));
}

/** Omits internal columns, JSON columns and references that have no readable name. */
export function buildFieldChanges(
  event: { before: ColumnValues | null; after: ColumnValues | null },
  findName: FindRecordName,
): FieldChange[] {
  const fields = Object.keys({ ...event.before, ...event.after }).filter((field) => !INTERNAL_FIELD.test(field));
  return fields.flatMap((field) => {
    const before = convertValue(field, event.before?.[field], findName);
    const after = convertValue(field, event.after?.[field], findName);
    const readableValue = [after, before].find((value) => value !== null && value !== UNRESOLVED_NAME) ?? null;
    return readableValue === null
      ? []
      : [{ field, label: getLabel(field), type: getType(field, readableValue), before, after }];
  });
}
