import { ApiError, createFieldError } from '@company-manager/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { quoteText, removeUnstorableCharacters } from '../columns/cell-error.ts';
import { INVISIBLE_CHARACTERS, normalizeText } from '../workbook/sheet.ts';
import { createRepetitionCheck, isUnchanged } from './row-rules.ts';

type OptionalText = string | null | undefined;

// Whitespace, and the marks that `normalizeText` removes.
const IGNORED_CHARACTERS = ` \t\n${INVISIBLE_CHARACTERS}`;

/** Ignores letter case, and compatibility forms such as full-width letters. */
export function normalizeKey(text: string): string {
  return normalizeText(text).normalize('NFKC').toLowerCase();
}

/** SQL condition that selects at least the rows that a `RecordIndex` on `column` would find for `texts`. */
export function matchTexts(column: string, texts: OptionalText[]): Expression<SqlBool> {
  const distinctTexts = [...new Set(texts.flatMap((text) => (text ? removeUnstorableCharacters(text) : [])))];
  const buildKey = (text: Expression<unknown>) =>
    sql`translate(normalize_search_text(${text}), ${IGNORED_CHARACTERS}, '')`;
  return distinctTexts.length === 0
    ? sql`false`
    : sql`${buildKey(sql.ref(column))} in (select ${buildKey(sql`text`)} from unnest(${distinctTexts}::text[]) as text)`;
}

/** Finds stored records by the text that a cell uses for them. Letter case matters only to tell records apart. */
export class RecordIndex<Stored extends { id: string }> {
  private readonly noun: string;
  private readonly entriesByKey: Map<string, { text: string; record: Stored }[]>;

  constructor(noun: string, records: Stored[], listTexts: (record: Stored) => OptionalText[]) {
    const entries = records.flatMap((record) =>
      listTexts(record).flatMap((text) => (text ? { text: normalizeText(text), record } : [])),
    );
    this.noun = noun;
    this.entriesByKey = Map.groupBy(entries, (entry) => normalizeKey(entry.text));
  }

  findRecords(text: string): Stored[] {
    const entries = this.entriesByKey.get(normalizeKey(text)) ?? [];
    const exactEntries = entries.filter((entry) => entry.text === text);
    return [...new Set((exactEntries.length > 0 ? exactEntries : entries).map((entry) => entry.record))];
  }

  /** Returns the one record that `text` names. `isPreferred` chooses among records that share the text. */
  getRecord(columnKey: string, text: string, isPreferred: (record: Stored) => boolean = () => true): Stored {
    const records = this.findRecords(text);
    if (records.length === 0) {
      throw createFieldError(
        columnKey,
        `No ${this.noun} matches ${quoteText(text)}. Check the spelling, or add it first`,
      );
    }
    const [record, otherRecord] = records.length > 1 ? records.filter(isPreferred) : records;
    if (!record || otherRecord) {
      throw createFieldError(columnKey, `More than one ${this.noun} matches ${quoteText(text)}`);
    }
    return record;
  }

  /** Like `getRecord`, for an optional cell. Of records that share the text, it keeps `currentId`. */
  getId(columnKey: string, text: string | undefined, currentId?: string | null): string | undefined {
    return text && this.getRecord(columnKey, text, ({ id }) => id === currentId).id;
  }

  /** Resolves a cell that lists records. Returns undefined if it is blank or lists `currentRecords`. */
  listIds(columnKey: string, text: string | undefined, currentRecords: { name: string }[] = []): string[] | undefined {
    if (!text || isUnchanged(joinNames(currentRecords), text)) {
      return undefined;
    }
    const names = text
      .split(/[;\n]/)
      .flatMap((name) => (this.findRecords(name).length > 0 ? name : name.split(',')))
      .map((name) => name.trim());
    return [...new Set(names.filter(Boolean).map((name) => this.getRecord(columnKey, name).id))];
  }
}

/** Writes the cell that `RecordIndex.listIds` reads. */
export function joinNames(records: { name: string }[]): string {
  return records.map((record) => record.name).join('; ');
}

/**
 * Matches rows with stored records: on the id if the row has one, and otherwise on the natural key. A record whose
 * `isInScope` is false matches no row, but still occupies its key.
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
    const keyOwners = key ? this.keyIndex.findRecords(key) : [];
    if (!id && keyOwners.length > 1) {
      throw createFieldError(
        this.keyColumn,
        'More than one record matches this row. Edit an export, which has their IDs',
      );
    }
    const stored = this.findById(id) ?? this.recordById.get(keyOwners[0]?.id ?? '');
    if (keyOwners.length > 0 && !keyOwners.some((keyOwner) => keyOwner === stored)) {
      throw new ApiError('duplicate_value', { field: this.keyColumn });
    }

    if (stored) {
      this.rejectRepetition(stored.id, rowNumber);
    }
    if (key && keyOwners.length === 0) {
      this.rejectRepetition(normalizeKey(key), rowNumber);
    }
    return stored;
  }
}
