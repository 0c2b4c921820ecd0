import { createFieldError } from '@company-manager/contract';
import { normalizeKey } from '../planning/record-index.ts';
import { isUnchanged } from '../planning/row-rules.ts';

const DETAIL_KEYS = ['phone', 'email', 'creditLimitMinor', 'branchName', 'openingBalanceMinor', 'archived'] as const;

type ComparedContact = { name: string | undefined } & Record<(typeof DETAIL_KEYS)[number], unknown>;

function countDetails(contact: ComparedContact): number {
  return DETAIL_KEYS.filter((key) => contact[key]).length;
}

/**
 * A row without a key never updates a contact, because two contacts can share a name. But if it equals a stored contact
 * in every value, it was imported before. Each stored contact accounts for one such row. The check throws for a row that
 * differs in a detail but would post a stored contact's opening balance again.
 */
export function createDuplicateCheck(contacts: ComparedContact[]): (row: ComparedContact) => boolean {
  // A blank cell equals any value, so a row takes the contact with the fewest details and leaves the others unmatched.
  const unmatchedByName = Map.groupBy(
    contacts.toSorted((left, right) => countDetails(left) - countDetails(right)),
    ({ name = '' }) => normalizeKey(name),
  );
  return (row) => {
    const { name = '', openingBalanceMinor } = row;
    const candidates = unmatchedByName.get(normalizeKey(name)) ?? [];
    const index = candidates.findIndex((contact) => DETAIL_KEYS.every((key) => isUnchanged(contact[key], row[key])));
    if (index >= 0) {
      candidates.splice(index, 1);
      return true;
    }
    if (openingBalanceMinor && candidates.some((contact) => contact.openingBalanceMinor === openingBalanceMinor)) {
      throw createFieldError(
        'name',
        'A contact with this name and opening balance exists, with other details. To change it, edit an export',
      );
    }
    return false;
  };
}
