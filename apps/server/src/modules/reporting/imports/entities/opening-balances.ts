import { precheckOpenDate } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { createFieldError, dateSchema, type BalanceAdjustmentInput } from '@company-manager/contract';
import { formatMajorUnits } from '@company-manager/domain';
import { sql } from 'kysely';
import * as v from 'valibot';

export type OpeningBalance = Omit<BalanceAdjustmentInput, 'contactId'>;

const postingDateSchema = v.object({ date: dateSchema });

/** Sums each contact's opening balances in the actor's branches. */
export async function getOpeningBalanceByContactId(
  { transaction, actor }: RequestContext,
  contacts: { id: string }[],
): Promise<Map<string, number>> {
  const contactIds = contacts.map((contact) => contact.id);
  const rows = await transaction
    .selectFrom('balanceAdjustments')
    .select(['contactId', sql<number>`sum(amount_minor)`.as('amountMinor')])
    .where((builder) => builder.and({ kind: 'opening', status: 'posted' }))
    .where(matchIds('contactId', contactIds))
    .where(matchBranches('branchId', actor.scopeBranchIds))
    .groupBy('contactId')
    .execute();
  return new Map(rows.map((row) => [row.contactId, row.amountMinor]));
}

/** Returns the adjustment to post, or null if the row has no balance or the contact already has the same one. */
export function planOpeningBalance(
  context: RequestContext,
  { amountMinor, date = context.today, branchId }: { amountMinor?: number; date?: string; branchId: string | null },
  storedMinor = 0,
): OpeningBalance | null {
  if (amountMinor === undefined || amountMinor === storedMinor) {
    return null;
  }
  if (storedMinor !== 0) {
    const storedAmount = formatMajorUnits(storedMinor, context.company.currency);
    throw createFieldError(
      'openingBalanceMinor',
      `The opening balance is already ${storedAmount}. Void it in the app first`,
    );
  }
  if (!branchId) {
    throw createFieldError(
      'openingBalanceMinor',
      'An opening balance belongs to a branch. Name one in an “Opening balance branch” column',
    );
  }
  precheckOpenDate(context, parseRequestValue(postingDateSchema, { date }).date);
  return { kind: 'opening', amountMinor, date, branchId };
}
