import { creditAccount, debitAccount, type JournalEntryDraft } from '#modules/core/ledger';
import type { CompanyContext } from '#platform/context.ts';
import { sumMinor } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { compareBalances } from './balance-comparison.ts';

/** Builds one entry per branch that brings the ledger to the operational balances through `date`. */
export async function buildOpeningEntries(context: CompanyContext, date: string): Promise<JournalEntryDraft[]> {
  const comparisonsByBranch = Map.groupBy(await compareBalances(context, date), (comparison) => comparison.branchId);
  return [...comparisonsByBranch].map(([branchId, comparisons]) => {
    const id = randomUUID();
    const lines = comparisons.map(({ systemKey, operationalMinor, ledgerMinor }) =>
      debitAccount(systemKey, operationalMinor - ledgerMinor),
    );
    lines.push(creditAccount('opening_equity', sumMinor(lines.map((line) => line.amountMinor))));
    return { id, date, branchId, sourceType: 'opening', sourceId: id, event: 'post', memo: 'Opening balances', lines };
  });
}
