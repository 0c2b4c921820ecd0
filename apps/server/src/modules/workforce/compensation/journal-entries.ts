import { CASH_ACCOUNT_BY_METHOD, creditAccount, debitAccount, type JournalEntryDraft } from '#modules/core/ledger';
import type { CompEntries } from '#platform/database/schema.ts';
import { COMP_ENTRY_KIND_LABELS } from '@company-manager/contract';
import type { Selectable } from 'kysely';

type CompEntryRecord = Selectable<CompEntries>;

function buildEventEntry(record: CompEntryRecord, event: JournalEntryDraft['event'], date: string): JournalEntryDraft {
  const label = COMP_ENTRY_KIND_LABELS[record.kind];
  const owedMinor = event === 'post' ? record.signedAmountMinor : -record.signedAmountMinor;
  return {
    date,
    branchId: record.branchId,
    sourceType: 'compensation',
    sourceId: record.id,
    event,
    memo: event === 'post' ? label : `Void: ${label}`,
    lines: [
      debitAccount(record.method ? CASH_ACCOUNT_BY_METHOD[record.method] : 'wages', owedMinor),
      creditAccount('staff_payable', owedMinor),
    ],
  };
}

/** Builds the journal entry of each event of a stored row: its posting and, if it is voided, its void. */
export function buildCompensationEntries(record: CompEntryRecord): JournalEntryDraft[] {
  const postEntry = buildEventEntry(record, 'post', record.date);
  return record.voidDate ? [postEntry, buildEventEntry(record, 'void', record.voidDate)] : [postEntry];
}
