import { matchMemberScope } from '#modules/core/organisation';
import { getContactBalance, matchContactScope } from '#modules/trade/contacts';
import { matchPosScope } from '#modules/trade/inventory';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { ApiError, type SaleInput } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import { sql } from 'kysely';
import { hasManagedBranch, listRecentStates } from './former-access.ts';
import type { Violation } from './violations.ts';

interface SalePos {
  name: string;
  branchId: string;
  warehouseId: string;
  warehouseName: string | null;
  violations: Violation[];
}

interface SaleParty {
  id: string;
  name: string;
  violations: Violation[];
}

/** A queued sale is also accepted at a POS that the seller has since lost. */
export async function resolveSalePos(context: RequestContext, input: SaleInput): Promise<SalePos> {
  const { transaction, actor } = context;
  const wasAssigned = sql<boolean>`exists (select from pos_assignments where pos_id = id and member_id = ${actor.memberId})`;
  const pos = await transaction
    .selectFrom('posUnits')
    .select([
      'name',
      'branchId',
      'warehouseId',
      'active',
      selectName('warehouses', 'posUnits.warehouseId').as('warehouseName'),
      sql<boolean>`${matchPosScope(actor)}`.as('isInScope'),
      wasAssigned.as('wasAssigned'),
    ])
    .where('id', '=', input.posId)
    .executeTakeFirstOrThrow(createNotFoundError);

  const violations: Violation[] = [];
  if (!pos.isInScope) {
    if (!input.isOffline || !(pos.wasAssigned || (await hasManagedBranch(context, [pos.branchId])))) {
      throw createNotFoundError();
    }
    violations.push({ reviewReason: 'pos_unassigned' });
  }
  if (!pos.active) {
    violations.push({ reviewReason: 'pos_inactive', error: new ApiError('pos_inactive') });
  }
  return { ...pos, violations };
}

/** The agent is the seller, unless an Owner or manager names another member of their branches. */
export async function resolveSaleAgent(context: RequestContext, { agentId, isOffline }: SaleInput): Promise<SaleParty> {
  const { transaction, actor } = context;
  if (!agentId || agentId === actor.memberId) {
    return { id: actor.memberId, name: actor.name, violations: [] };
  }
  const agent = await transaction
    .selectFrom('members')
    .select(['id', 'name', 'branchIds', sql<boolean>`${matchMemberScope(actor)}`.as('isInScope')])
    .where('id', '=', agentId)
    .where('kind', '=', 'person')
    .executeTakeFirst();
  if (agent?.isInScope) {
    return { ...agent, violations: [] };
  }

  if (agent && isOffline) {
    const branchIds = (await listRecentStates(context, agentId, agent)).flatMap((state) => state.branchIds);
    if (await hasManagedBranch(context, branchIds)) {
      return { ...agent, violations: [{ reviewReason: 'branch_changed' }] };
    }
  }
  requirePermission(actor, 'sales.override');
  throw createNotFoundError();
}

async function wasCustomerAvailable(
  context: RequestContext,
  customer: { id: string; branchId: string | null },
  posBranchId: string,
): Promise<boolean> {
  const branchIds = (await listRecentStates(context, customer.id, customer)).map((state) => state.branchId);
  const ownBranchIds = branchIds.filter((branchId) => branchId !== null);
  return branchIds.includes(null) || branchIds.includes(posBranchId) || hasManagedBranch(context, ownBranchIds);
}

/** Returns the sale's customer, if it has one, and checks that they may take `unpaidMinor` on account. */
export async function resolveSaleCustomer(
  context: RequestContext,
  input: SaleInput,
  posBranchId: string,
  unpaidMinor: number,
): Promise<SaleParty | undefined> {
  const { transaction, actor } = context;
  if (!input.contactId) {
    if (unpaidMinor > 0) {
      throw new ApiError('customer_required');
    }
    return undefined;
  }

  const isAvailable = sql<boolean>`(branch_id is null or branch_id = ${posBranchId} or ${matchContactScope(actor)})`;
  const customer = await transaction
    .selectFrom('contacts')
    .select(['id', 'name', 'branchId', 'archived', 'creditLimitMinor', isAvailable.as('isAvailable')])
    .where('id', '=', input.contactId)
    .where('type', '=', 'customer')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);

  const violations: Violation[] = [];
  if (!customer.isAvailable) {
    if (!input.isOffline || !(await wasCustomerAvailable(context, customer, posBranchId))) {
      throw createNotFoundError();
    }
    violations.push({ reviewReason: 'branch_changed' });
  }
  if (customer.archived) {
    violations.push({ reviewReason: 'customer_archived', error: new ApiError('customer_archived') });
  }
  const { creditLimitMinor } = customer;
  const isLimitOverridden = input.overrideCreditLimit && hasPermission(actor, 'sales.override');
  if (unpaidMinor > 0 && creditLimitMinor !== null && !isLimitOverridden) {
    const balanceMinor = await getContactBalance(context, customer.id);
    if (balanceMinor + unpaidMinor > creditLimitMinor) {
      violations.push({
        reviewReason: 'credit_limit_exceeded',
        error: new ApiError('credit_limit_exceeded', { creditLimitMinor }),
      });
    }
  }
  return { ...customer, violations };
}
