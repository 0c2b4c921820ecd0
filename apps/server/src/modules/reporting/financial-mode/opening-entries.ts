import {
  buildStoredReversal,
  getSystemAccountNames,
  selectJournalEntries,
  type JournalEntryDraft,
  type SystemKey,
} from '#modules/core/ledger';
import { groupByBranch, sumField } from '#modules/reporting/reports';
import { requirePermission } from '#platform/access.ts';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import type { OpeningPreview } from '@company-manager/contract';
import { compareAllBalances, type BalanceComparison } from './balance-comparison.ts';

/** Returns the lines that remove the differences of one branch. Opening equity balances them. */
function buildOpeningLines(comparisons: BalanceComparison[]): { systemKey: SystemKey; amountMinor: number }[] {
  const lines = comparisons.map(({ systemKey, operationalMinor, ledgerMinor }) => ({
    systemKey,
    amountMinor: operationalMinor - ledgerMinor,
  }));
  lines.push({ systemKey: 'opening_equity', amountMinor: -sumField(lines, 'amountMinor') });
  return lines.filter((line) => line.amountMinor !== 0);
}

/** Builds one entry per branch, dated `date`, that brings the ledger to the operational balances of `comparisons`. */
export function buildOpeningEntries(comparisons: BalanceComparison[], date: string): JournalEntryDraft[] {
  return [...Map.groupBy(comparisons, (comparison) => comparison.branchId)].map(([branchId, branchComparisons]) => {
    const id = generateRecordId();
    const lines = buildOpeningLines(branchComparisons);
    return { id, date, branchId, sourceType: 'opening', sourceId: id, event: 'post', memo: 'Opening balances', lines };
  });
}

/** Builds the reversal of each opening entry dated `startDate` or later that has none, on that entry's date. */
export async function buildOpeningReversals(context: CompanyContext, startDate: string): Promise<JournalEntryDraft[]> {
  const entries = await selectJournalEntries(context)
    .where('sourceType', '=', 'opening')
    .where('date', '>=', startDate)
    .execute();
  return entries.filter((entry) => entry.counterpartId === null).map((entry) => buildStoredReversal(entry, entry.date));
}

export async function previewOpeningEntries(context: RequestContext): Promise<OpeningPreview> {
  requirePermission(context.actor, 'company.manage');
  const accountNames = await getSystemAccountNames(context);
  const groups = await groupByBranch(context, await compareAllBalances(context));
  const entries = groups.map(({ rows, ...branch }) => ({
    ...branch,
    lines: buildOpeningLines(rows).map(({ systemKey, amountMinor }) => ({
      systemKey,
      accountName: accountNames.get(systemKey) ?? systemKey,
      debitMinor: Math.max(amountMinor, 0),
      creditMinor: Math.max(-amountMinor, 0),
    })),
  }));
  return { date: context.today, entries: entries.filter((entry) => entry.lines.length > 0) };
}
