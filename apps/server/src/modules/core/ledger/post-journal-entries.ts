import type { CompanyContext } from '#platform/context.ts';
import { executeStatements, type Statement } from '#platform/database/statements.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import type { SourceType } from '@company-manager/contract';
import { sql } from 'kysely';
import type { SystemKey } from './default-accounts.ts';

export const VOID_MEMO_PREFIX = 'Void: ';

/** `amountMinor` is positive for a debit and negative for a credit. */
export type JournalLineDraft = ({ systemKey: SystemKey } | { accountId: string }) & { amountMinor: number };

export interface JournalEntryDraft {
  id?: string;
  date: string;
  branchId: string | null;
  sourceType: SourceType;
  sourceId: string;
  event: 'post' | 'void';
  memo: string;
  /** Set only for a manual entry. */
  requestHashHex?: string;
  lines: JournalLineDraft[];
}

export function debitAccount(systemKey: SystemKey, amountMinor: number): JournalLineDraft {
  return { systemKey, amountMinor };
}

export function creditAccount(systemKey: SystemKey, amountMinor: number): JournalLineDraft {
  return { systemKey, amountMinor: -amountMinor };
}

function negateLines(lines: JournalLineDraft[]): JournalLineDraft[] {
  return lines.map((line) => ({ ...line, amountMinor: -line.amountMinor }));
}

/** Builds the void event of the source of `entry`: the opposite lines, on `voidDate`. */
export function buildReversalEntry(entry: JournalEntryDraft, voidDate: string | null): JournalEntryDraft {
  const { branchId, sourceType, sourceId, memo, lines } = entry;
  if (voidDate === null) {
    throw new TypeError(`voidDate of ${sourceType} ${sourceId} must not be null`);
  }
  return {
    date: voidDate,
    branchId,
    sourceType,
    sourceId,
    event: 'void',
    memo: VOID_MEMO_PREFIX + memo,
    lines: negateLines(lines),
  };
}

/**
 * The only writer of the journal. It writes nothing in operational mode, omits zero lines and skips an entry that has
 * no other line. The database rejects an unbalanced entry, and a second entry for one source, event and branch.
 */
export function buildJournalStatements({ company }: CompanyContext, drafts: JournalEntryDraft[]): Statement[] {
  const entries = drafts
    .map((draft) => ({
      ...draft,
      id: draft.id ?? generateRecordId(),
      lines: draft.lines.filter((line) => line.amountMinor !== 0),
    }))
    .filter((entry) => entry.lines.length > 0);
  if (!company.financialMode || entries.length === 0) {
    return [];
  }

  const entryRows = sql`json_to_recordset(${JSON.stringify(entries)}) as entry (
    id uuid, date date, "branchId" uuid, "sourceType" text, "sourceId" uuid, event text, memo text, lines json,
    "requestHashHex" text)`;
  return [
    sql`insert into journal_entries (id, date, branch_id, source_type, source_id, event, memo, request_hash)
      select id, date, "branchId", "sourceType", "sourceId", event, memo, decode("requestHashHex", 'hex')
      from ${entryRows}`,
    sql`insert into journal_lines (entry_id, date, branch_id, source_type, account_id, debit_minor, credit_minor)
      select entry.id, date, "branchId", "sourceType",
        coalesce("accountId", (select id from accounts where system_key = "systemKey")),
        greatest("amountMinor", 0), greatest(-"amountMinor", 0)
      from ${entryRows}, json_to_recordset(lines) as line ("accountId" uuid, "systemKey" text, "amountMinor" bigint)`,
  ];
}

export function postJournalEntries(context: CompanyContext, drafts: JournalEntryDraft[]): Promise<void> {
  return executeStatements(context, buildJournalStatements(context, drafts));
}
