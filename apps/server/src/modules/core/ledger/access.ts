import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { ApiError } from '@company-manager/contract';

export function requireLedgerAccess({ actor, company }: RequestContext): void {
  requirePermission(actor, 'ledger.manage');
  if (!company.financialMode) {
    throw new ApiError('financial_mode_off');
  }
}
