import type { RequestContext } from '#platform/context.ts';
import { sourceTypeSchema, type CashFlow, type ReportQuery } from '@company-manager/contract';
import { listAccountMovements, sumField } from './account-totals.ts';
import { CASH_ACCOUNT_KEYS } from './figures.ts';

export async function getCashFlow(context: RequestContext, query: ReportQuery): Promise<CashFlow> {
  const accounts = await listAccountMovements(context, CASH_ACCOUNT_KEYS, query);
  const movements = accounts.flatMap((account) =>
    account.movements.map((movement) => ({
      ...account,
      ...movement,
      amountMinor: movement.debitMinor - movement.creditMinor,
    })),
  );
  const flows = sourceTypeSchema.options.map((sourceType) => {
    const sourceMovements = movements.filter((movement) => movement.sourceType === sourceType);
    return {
      sourceType,
      inflowMinor: sumField(sourceMovements, 'debitMinor'),
      outflowMinor: sumField(sourceMovements, 'creditMinor'),
      netMinor: sumField(sourceMovements, 'amountMinor'),
      accounts: sourceMovements,
    };
  });
  return {
    completeFrom: context.company.ledgerCompleteFrom,
    openingMinor: sumField(accounts, 'openingMinor'),
    netMinor: sumField(flows, 'netMinor'),
    closingMinor: sumField(accounts, 'closingMinor'),
    accounts,
    flows: flows.filter((flow) => flow.accounts.length > 0),
  };
}
