import { createDefaultAccounts, postJournalEntries } from '#modules/core/ledger';
import { lockCompany, updateLedgerSettings } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { Company } from '@company-manager/contract';
import { buildOpeningEntries } from './opening-entries.ts';

export async function setFinancialMode(requestContext: RequestContext, financialMode: boolean): Promise<Company> {
  requirePermission(requestContext.actor, 'company.manage');
  const context = await lockCompany(requestContext, 'exclusive');
  if (context.company.financialMode === financialMode) {
    return context.company;
  }

  const company = await updateLedgerSettings(context, {
    financialMode,
    ledgerCompleteFrom: financialMode ? context.today : null,
  });
  if (financialMode) {
    await createDefaultAccounts(context);
    await postJournalEntries({ ...context, company }, await buildOpeningEntries(context, context.today));
  }
  return company;
}
