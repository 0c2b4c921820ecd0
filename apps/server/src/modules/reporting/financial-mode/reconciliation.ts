import { requireLedgerAccess } from '#modules/core/ledger';
import { groupByBranch, sumField } from '#modules/reporting/reports';
import type { RequestContext } from '#platform/context.ts';
import { CONTROL_ACCOUNT_KEYS, type ControlAccountKey, type Reconciliation } from '@company-manager/contract';
import { compareControlBalances, type BalanceComparison } from './balance-comparison.ts';

function sumComparisons(comparisons: BalanceComparison[], systemKey: ControlAccountKey) {
  const rows = comparisons.filter((comparison) => comparison.systemKey === systemKey);
  const operationalMinor = sumField(rows, 'operationalMinor');
  const ledgerMinor = sumField(rows, 'ledgerMinor');
  return { operationalMinor, ledgerMinor, differenceMinor: ledgerMinor - operationalMinor };
}

/** Transfers sum to zero over the branches, so Inter-branch does too if it agrees with them in each branch. */
export async function getReconciliation(context: RequestContext): Promise<Reconciliation> {
  requireLedgerAccess(context);
  const comparisons = await compareControlBalances(context);
  const groups = await groupByBranch(context, comparisons);
  const controlAccounts = await context.transaction
    .selectFrom('accounts')
    .selectAll()
    .where('systemKey', 'in', CONTROL_ACCOUNT_KEYS)
    .$narrowType<{ systemKey: ControlAccountKey }>()
    .orderBy('code')
    .execute();

  const accounts = controlAccounts.map((account) => {
    const branches = groups
      .map(({ rows, ...branch }) => ({ ...branch, ...sumComparisons(rows, account.systemKey) }))
      .filter((branch) => branch.operationalMinor !== 0 || branch.ledgerMinor !== 0);
    const isReconciled = branches.every((branch) => branch.differenceMinor === 0);
    return { ...account, ...sumComparisons(comparisons, account.systemKey), isReconciled, branches };
  });
  return { isReconciled: accounts.every((account) => account.isReconciled), accounts };
}
