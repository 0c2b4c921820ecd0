import { createFieldError } from '@company-manager/contract';
import { normalizeText } from '../workbook/sheet.ts';

export function requireValue<Values, Key extends keyof Values & string>(
  values: Values,
  key: Key,
): NonNullable<Values[Key]> {
  const value = values[key];
  if (value === undefined || value === null) {
    throw createFieldError(key, 'Fill this in');
  }
  return value;
}

/** A blank cell keeps the stored value. */
export function isUnchanged(storedValue: unknown, value: unknown): boolean {
  if (Array.isArray(storedValue) && Array.isArray(value)) {
    return storedValue.length === value.length && value.every((item) => storedValue.includes(item));
  }
  const isSameText = typeof storedValue === 'string' && normalizeText(storedValue) === value;
  return value === undefined || value === storedValue || isSameText;
}

/** Returns the `values` that differ from `stored`, or null if none does. */
export function pickChanges<Values extends object>(
  stored: { [Key in keyof NoInfer<Values>]: unknown },
  values: Values,
): Partial<Values> | null {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (!isUnchanged(stored[key], values[key])) {
      changes[key] = values[key];
    }
  }
  return Object.keys(changes).length > 0 ? changes : null;
}

/** Throws `message` for the first of `values` that differs from `stored`. */
export function rejectChanges<Values extends object>(
  stored: { [Key in keyof NoInfer<Values>]: unknown },
  values: Values,
  message = 'This cannot be changed once the record exists',
): void {
  const [changedKey] = Object.keys(pickChanges(stored, values) ?? {});
  if (changedKey) {
    throw createFieldError(changedKey, message);
  }
}

/** Returns a function that throws for a key that an earlier row has passed. */
export function createRepetitionCheck(columnKey: string): (key: string, rowNumber: number) => void {
  const rowNumberByKey = new Map<string, number>();
  return (key, rowNumber) => {
    const earlierRowNumber = rowNumberByKey.get(key);
    if (earlierRowNumber !== undefined) {
      throw createFieldError(columnKey, `This repeats row ${earlierRowNumber}`);
    }
    rowNumberByKey.set(key, rowNumber);
  };
}
