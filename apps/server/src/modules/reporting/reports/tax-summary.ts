import type { RequestContext } from '#platform/context.ts';
import { convertToNormalSign, type ReportQuery, type TaxSummary } from '@company-manager/contract';
import { listAccountMovements, sumField } from './account-totals.ts';
import { NON_TAXABLE_SOURCE_TYPES, TAX_ACCOUNT_KEYS } from './figures.ts';

export async function getTaxSummary(context: RequestContext, query: ReportQuery): Promise<TaxSummary> {
  const accounts = await listAccountMovements(context, TAX_ACCOUNT_KEYS, query);
  const documentMovements = accounts
    .flatMap((account) => account.movements)
    .filter(({ sourceType }) => !NON_TAXABLE_SOURCE_TYPES.includes(sourceType));
  return {
    completeFrom: context.company.ledgerCompleteFrom,
    netTaxMinor: sumField(documentMovements, 'creditMinor') - sumField(documentMovements, 'debitMinor'),
    owedMinor: convertToNormalSign('liability', sumField(accounts, 'closingMinor')),
    accounts: accounts.map((account) => ({
      ...account,
      openingMinor: convertToNormalSign(account.type, account.openingMinor),
      closingMinor: convertToNormalSign(account.type, account.closingMinor),
      movements: account.movements.map(({ sourceType, debitMinor, creditMinor }) => ({
        sourceType,
        amountMinor: convertToNormalSign(account.type, debitMinor - creditMinor),
      })),
    })),
  };
}
