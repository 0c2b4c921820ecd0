import { createDefaultAccounts, postJournalEntries } from '#modules/core/ledger';
import { lockCompany, updateLedgerSettings } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { createFieldError, type Company, type LedgerStatus } from '@company-manager/contract';
import { addDays } from '@company-manager/domain';
import { findLatestBackfill, requireNoUnfinishedBackfill } from './backfills.ts';
import { compareAllBalances } from './balance-comparison.ts';
import { countEvents, findFirstEventDate } from './events.ts';
import { buildOpeningEntries } from './opening-entries.ts';

export async function getLedgerStatus(context: RequestContext): Promise<LedgerStatus> {
  requirePermission(context.actor, 'ledger.manage');
  return {
    ...context.company,
    firstEventDate: await findFirstEventDate(context),
    latestBackfill: (await findLatestBackfill(context)) ?? null,
  };
}

export async function setFinancialMode(requestContext: RequestContext, financialMode: boolean): Promise<Company> {
  requirePermission(requestContext.actor, 'company.manage');
  // Each posting either commits before the opening balances are read, or sees the new mode.
  const context = await lockCompany(requestContext, 'exclusive');
  const { today } = context;
  if (context.company.financialMode === financialMode) {
    return context.company;
  }
  await requireNoUnfinishedBackfill(context);
  if (!financialMode) {
    return updateLedgerSettings(context, { financialMode, ledgerCompleteFrom: null });
  }

  // Today's earlier events may be in the opening entries only.
  const ledgerCompleteFrom = (await countEvents(context, today)) > 0 ? addDays(today, 1) : today;
  const company = await updateLedgerSettings(context, { financialMode, ledgerCompleteFrom });
  await createDefaultAccounts(context);
  await postJournalEntries({ ...context, company }, buildOpeningEntries(await compareAllBalances(context), today));
  return company;
}

export async function setLockDate(requestContext: RequestContext, lockDate: string | null): Promise<Company> {
  requirePermission(requestContext.actor, 'ledger.manage');
  if (lockDate !== null && lockDate >= requestContext.today) {
    throw createFieldError('lockDate', 'Choose a date before today');
  }
  const context = await lockCompany(requestContext, 'exclusive');
  await requireNoUnfinishedBackfill(context);
  return updateLedgerSettings(context, { lockDate });
}
