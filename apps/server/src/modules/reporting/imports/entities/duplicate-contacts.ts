// A row whose ID and tax ID match no contact never updates one, because two people can share a name or a phone number.
import { createFieldError } from '@company-manager/contract';
import { quoteText } from '../columns/cell-error.ts';
import { normalizeKey } from '../planning/text-keys.ts';

/** A row or a stored contact. */
interface ContactValues {
  id?: string;
  name?: string;
  taxId?: string | null;
  phone?: string | null;
  email?: string | null;
  creditLimitMinor?: number | null;
  branchName?: string | null;
  openingBalanceMinor?: number;
  archived?: boolean;
}

const DETAIL_KEYS = ['phone', 'email', 'creditLimitMinor', 'branchName', 'openingBalanceMinor', 'archived'] as const;

export function normalizePhone({ phone }: ContactValues): string {
  return phone?.replace(/\D/g, '') ?? '';
}

function normalizeEmail({ email }: ContactValues): string {
  return normalizeKey(email ?? '');
}

/** Ignores letter case, accents and spaces. */
function normalizeName({ name = '' }: ContactValues): string {
  return normalizeKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '');
}

const IDENTIFYING_FIELDS = [
  { key: 'name', label: 'name', normalizeValue: normalizeName },
  { key: 'email', label: 'email address', normalizeValue: normalizeEmail },
  { key: 'phone', label: 'phone number', normalizeValue: normalizePhone },
];

function countDetails(contact: ContactValues): number {
  return DETAIL_KEYS.filter((key) => contact[key]).length;
}

/** A blank cell equals any value. */
function hasEqualDetails(contact: ContactValues, row: ContactValues): boolean {
  const normalizeDetail = (value: unknown) => (typeof value === 'string' ? normalizeKey(value) : value);
  return DETAIL_KEYS.every(
    (key) => row[key] === undefined || normalizeDetail(row[key]) === normalizeDetail(contact[key]),
  );
}

function omitContactsMatchedByKey(contacts: ContactValues[], rows: ContactValues[]): ContactValues[] {
  const listKeys = ({ id, taxId }: ContactValues) => [id, taxId].flatMap((key) => (key ? normalizeKey(key) : []));
  const rowKeys = new Set(rows.flatMap(listKeys));
  return contacts.filter((contact) => !listKeys(contact).some((key) => rowKeys.has(key)));
}

/** Pairs each row without an ID or tax ID with one contact that equals it. */
function pairEqualRows(contacts: ContactValues[], rows: ContactValues[]) {
  const getNameKey = ({ name = '' }: ContactValues) => normalizeKey(name);
  // A row with few details equals many contacts, so it is paired last, with the contact that has the fewest details.
  const keylessRows = rows
    .filter((row) => !row.id && !row.taxId)
    .toSorted((left, right) => countDetails(right) - countDetails(left));
  const unpairedByName = Map.groupBy(
    contacts.toSorted((left, right) => countDetails(left) - countDetails(right)),
    getNameKey,
  );

  const pairedRows = new Set<ContactValues>();
  for (const row of keylessRows) {
    const candidates = unpairedByName.get(getNameKey(row)) ?? [];
    const index = candidates.findIndex((contact) => hasEqualDetails(contact, row));
    if (index >= 0) {
      candidates.splice(index, 1);
      pairedRows.add(row);
    }
  }
  return { pairedRows, unpairedContacts: [...unpairedByName.values()].flat() };
}

/** Two tax IDs mean two contacts, unless two other values are equal, which suggests a corrected tax ID. */
function isDistinguishedByTaxId(contact: ContactValues, row: ContactValues): boolean {
  if (!contact.taxId || !row.taxId) {
    return false;
  }
  const equalFields = IDENTIFYING_FIELDS.filter(
    ({ normalizeValue }) => normalizeValue(row) !== '' && normalizeValue(row) === normalizeValue(contact),
  );
  const hasEqualBalance = Boolean(row.openingBalanceMinor) && row.openingBalanceMinor === contact.openingBalanceMinor;
  return equalFields.length + Number(hasEqualBalance) < 2;
}

/** Compares `rows` with the stored `contacts`. Both methods take an element of `rows`. */
export function createDuplicateDetector(contacts: ContactValues[], rows: ContactValues[]) {
  const { pairedRows, unpairedContacts } = pairEqualRows(omitContactsMatchedByKey(contacts, rows), rows);
  const indexedFields = IDENTIFYING_FIELDS.map((field) => ({
    ...field,
    contactsByValue: Map.groupBy(unpairedContacts.filter(field.normalizeValue), field.normalizeValue),
  }));

  return {
    isAlreadyImported: (row: ContactValues): boolean => pairedRows.has(row),

    /** Throws if `row` could be an edited copy of a contact that no other row accounts for. */
    rejectPossibleDuplicate(row: ContactValues): void {
      for (const { key, label, normalizeValue, contactsByValue } of indexedFields) {
        const candidates = contactsByValue.get(normalizeValue(row)) ?? [];
        const contact = candidates.find((candidate) => !isDistinguishedByTaxId(candidate, row));
        if (contact) {
          throw createFieldError(
            key,
            `The contact ${quoteText(contact.name ?? '')} has this ${label}, but other details. To change that contact, edit an export. If this is someone else, add them in the app`,
          );
        }
      }
    },
  };
}
