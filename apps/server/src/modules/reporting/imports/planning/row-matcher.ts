import { ApiError, createFieldError } from '@company-manager/contract';
import type { SqlBool } from 'kysely';
import { RecordIndex } from './record-index.ts';
import { createRepetitionCheck } from './row-rules.ts';
import { normalizeKey, type OptionalText } from './text-keys.ts';

/**
 * Matches rows with stored records: on the id if the row has one, and otherwise on the natural key. A record whose
 * `isInScope` is false matches no row, but its key is still unavailable.
 */
export class RowMatcher<Stored extends { id: string; isInScope?: SqlBool }> {
  private readonly keyColumn: string;
  private readonly recordById: Map<string, Stored>;
  private readonly keyIndex: RecordIndex<Stored>;
  private readonly rejectRepetition: (key: string, rowNumber: number) => void;

  constructor(keyColumn: string, records: Stored[], getKey: (record: Stored) => OptionalText) {
    this.keyColumn = keyColumn;
    this.recordById = new Map(records.filter(({ isInScope = true }) => isInScope).map((record) => [record.id, record]));
    this.keyIndex = new RecordIndex('record', records, (record) => [getKey(record)]);
    this.rejectRepetition = createRepetitionCheck(keyColumn);
  }

  findById(id: string | undefined): Stored | undefined {
    if (id && !this.recordById.has(id)) {
      throw createFieldError('id', 'None of your records has this ID. Clear it to add the row as a new record');
    }
    return this.recordById.get(id ?? '');
  }

  /** Returns undefined for a new record. */
  matchRow(rowNumber: number, id: string | undefined, key: string | undefined): Stored | undefined {
    const recordsWithKey = key ? this.keyIndex.findRecords(key) : [];
    if (!id && recordsWithKey.length > 1) {
      throw createFieldError(
        this.keyColumn,
        'More than one record matches this row. Edit an export, which has their IDs',
      );
    }
    const stored = this.findById(id) ?? this.recordById.get(recordsWithKey[0]?.id ?? '');
    if (recordsWithKey.length > 0 && !recordsWithKey.some((record) => record === stored)) {
      throw new ApiError('duplicate_value', { field: this.keyColumn });
    }

    if (stored) {
      this.rejectRepetition(stored.id, rowNumber);
    }
    if (key && recordsWithKey.length === 0) {
      this.rejectRepetition(normalizeKey(key), rowNumber);
    }
    return stored;
  }
}
