import {
  buildReversalEntry,
  CASH_ACCOUNT_BY_METHOD,
  creditAccount,
  debitAccount,
  type JournalEntryDraft,
} from '#modules/core/ledger';
import type { CompEntries } from '#platform/database/schema.ts';
import { COMP_ENTRY_KIND_LABELS } from '@company-manager/contract';
import type { Selectable } from 'kysely';

type CompEntryRecord = Selectable<CompEntries>;

function buildPostEntry({ id, date, branchId, kind, method, signedAmountMinor }: CompEntryRecord): JournalEntryDraft {
  return {
    date,
    branchId,
    sourceType: 'compensation',
    sourceId: id,
    event: 'post',
    memo: COMP_ENTRY_KIND_LABELS[kind],
    lines: [
      debitAccount(method ? CASH_ACCOUNT_BY_METHOD[method] : 'wages', signedAmountMinor),
      creditAccount('staff_payable', signedAmountMinor),
    ],
  };
}

/** Builds the journal entry of each event of a stored row: its posting and, if it is voided, its void. */
export function buildCompensationEntries(record: CompEntryRecord): JournalEntryDraft[] {
  const postEntry = buildPostEntry(record);
  return record.voidDate ? [postEntry, buildReversalEntry(postEntry, record.voidDate)] : [postEntry];
}
