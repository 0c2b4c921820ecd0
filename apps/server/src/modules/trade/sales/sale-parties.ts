import { getMemberInScope } from '#modules/core/organisation';
import { getContactBalance, matchContactScope } from '#modules/trade/contacts';
import { matchPosScope } from '#modules/trade/inventory';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { ApiError, type SaleInput } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql } from 'kysely';
import type { Violation } from './violations.ts';

/** A queued sale is also accepted at a POS from which the seller has since been unassigned. */
export async function resolveSalePos(
  { transaction, actor }: RequestContext,
  input: SaleInput,
): Promise<{ branchId: string; warehouseId: string; violations: Violation[] }> {
  const pos = await transaction
    .selectFrom('posUnits')
    .select([
      'branchId',
      'warehouseId',
      'active',
      sql<boolean>`${matchPosScope(actor)}`.as('isInScope'),
      sql<boolean>`exists (select from pos_assignments where pos_id = id and member_id = ${actor.memberId})`.as(
        'wasAssigned',
      ),
    ])
    .where('id', '=', input.posId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!pos.isInScope && !(input.isOffline && pos.wasAssigned)) {
    throw createNotFoundError();
  }

  const violations: Violation[] = [];
  if (!pos.isInScope) {
    violations.push({ reviewReason: 'pos_unassigned' });
  }
  if (!pos.active) {
    violations.push({ reviewReason: 'pos_inactive', error: new ApiError('pos_inactive') });
  }
  return { ...pos, violations };
}

/** The agent is the seller, unless an Owner or manager names another member of their branches. */
export async function resolveAgentId(context: RequestContext, { agentId }: SaleInput): Promise<string> {
  if (!agentId || agentId === context.actor.memberId) {
    return context.actor.memberId;
  }
  requirePermission(context.actor, 'sales.override');
  return (await getMemberInScope(context, agentId)).id;
}

// The POS's own customers stay available to the queued sales of a seller who has since been unassigned.
function getCustomerForUpdate({ transaction, actor }: RequestContext, contactId: string, posBranchId: string) {
  return transaction
    .selectFrom('contacts')
    .select(['id', 'archived', 'creditLimitMinor'])
    .where('id', '=', contactId)
    .where('type', '=', 'customer')
    .where(sql<boolean>`(branch_id is null or branch_id = ${posBranchId} or ${matchContactScope(actor)})`)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Checks that the sale's customer, if it needs or has one, may take `unpaidMinor` on account. */
export async function checkCustomer(
  context: RequestContext,
  input: SaleInput,
  posBranchId: string,
  unpaidMinor: number,
): Promise<Violation[]> {
  if (!input.contactId) {
    if (unpaidMinor > 0) {
      throw new ApiError('customer_required');
    }
    return [];
  }

  const { id, archived, creditLimitMinor } = await getCustomerForUpdate(context, input.contactId, posBranchId);
  const violations: Violation[] = [];
  if (archived) {
    violations.push({ reviewReason: 'customer_archived', error: new ApiError('customer_archived') });
  }
  const isLimitOverridden = input.overrideCreditLimit && hasPermission(context.actor, 'sales.override');
  if (unpaidMinor > 0 && creditLimitMinor !== null && !isLimitOverridden) {
    const balanceMinor = await getContactBalance(context, id);
    if (balanceMinor + unpaidMinor > creditLimitMinor) {
      violations.push({
        reviewReason: 'credit_limit_exceeded',
        error: new ApiError('credit_limit_exceeded', { creditLimitMinor }),
      });
    }
  }
  return violations;
}
