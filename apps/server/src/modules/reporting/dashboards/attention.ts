import { countDocumentsNeedingAttention } from '#modules/trade/documents';
import { getShiftTotals } from '#modules/workforce/attendance';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { DashboardList } from '@company-manager/contract';
import { addDays, hasPermission } from '@company-manager/domain';

// A flag is permanent, so only recent shifts need attention.
const FLAGGED_SHIFT_DAY_COUNT = 7;

async function countSalesToReview({ transaction, actor }: RequestContext): Promise<number> {
  const { saleCount } = await transaction
    .selectFrom('stockDocs')
    .select(({ fn }) => fn.countAll<number>().as('saleCount'))
    .where('needsReview', '=', true)
    .where(matchBranches('branchId', actor.scopeBranchIds))
    .executeTakeFirstOrThrow();
  return saleCount;
}

async function countFlaggedShifts(context: RequestContext): Promise<number> {
  const from = addDays(context.today, 1 - FLAGGED_SHIFT_DAY_COUNT);
  return (await getShiftTotals(context, { from, flagged: true })).shiftCount;
}

/** Counts what the actor can act on now, whatever the date and branch filters. */
export async function getAttentionCounts(context: RequestContext): Promise<DashboardList['attention']> {
  return {
    salesToReviewCount: hasPermission(context.actor, 'stock.manage') ? await countSalesToReview(context) : 0,
    flaggedShiftCount: hasPermission(context.actor, 'people.manage') ? await countFlaggedShifts(context) : 0,
    ...(await countDocumentsNeedingAttention(context)),
  };
}
