import { createFieldError } from '@company-manager/contract';
import { quoteText } from '../columns/cell-error.ts';
import { normalizeText } from '../workbook/sheet.ts';
import { isUnchanged } from './row-rules.ts';
import { normalizeKey, type OptionalText } from './text-keys.ts';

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
