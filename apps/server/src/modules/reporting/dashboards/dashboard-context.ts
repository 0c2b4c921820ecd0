import { resolveBranchFilter } from '#modules/core/organisation';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { createFieldError, type Dashboard, type DashboardMetric, type ReportQuery } from '@company-manager/contract';
import { addDays, type DateRange, type Role } from '@company-manager/domain';
import { sql } from 'kysely';
import { countDays } from './date-ranges.ts';

const DEFAULT_DAY_COUNT = 30;
const MAX_YEAR_COUNT = 5;

export interface DashboardContext extends RequestContext {
  period: DateRange;
  /** The same number of days, ending the day before `period`. */
  previousPeriod: DateRange;
  /** From the start of `previousPeriod` to the end of `period`. */
  bothPeriods: DateRange;
  /** Null includes every branch. */
  branchIds: string[] | null;
  /** True also if `branchIds` lists every branch, as it does for the root of the only tree. */
  includesEveryBranch: boolean;
  /** Set for an employee or agent, whose dashboards cover only their own records. */
  ownMemberId: string | undefined;
  /** False limits each table to its first rows. */
  includesAllRows: boolean;
}

export interface DashboardDefinition {
  roles: readonly Role[];
  /** Returns the first of the dashboard's metrics, without the cost of the rest. */
  getPrimaryMetric(context: DashboardContext): Promise<DashboardMetric>;
  getContent(context: DashboardContext): Promise<Pick<Dashboard, 'metrics' | 'charts' | 'tables' | 'emptyReason'>>;
}

function resolvePeriod(query: ReportQuery, today: string): DateRange {
  const to = query.to ?? today;
  const from = query.from ?? addDays(to, 1 - DEFAULT_DAY_COUNT);
  if (from > to) {
    throw createFieldError('from', 'Choose a start date on or before the end date');
  }
  if (countDays({ from, to }) > MAX_YEAR_COUNT * 366) {
    throw createFieldError('from', `Choose a period of at most ${MAX_YEAR_COUNT} years`);
  }
  return { from, to };
}

async function hasOtherBranch({ transaction }: RequestContext, branchIds: string[]): Promise<boolean> {
  const { rows } = await sql`select from branches where not ${matchIds('id', branchIds)} limit 1`.execute(transaction);
  return rows.length > 0;
}

export async function createDashboardContext(
  context: RequestContext,
  query: ReportQuery,
  includesAllRows = false,
): Promise<DashboardContext> {
  const { actor, transaction, today } = context;
  const period = resolvePeriod(query, today);
  const previousPeriod = { from: addDays(period.from, -countDays(period)), to: addDays(period.from, -1) };
  const ownMemberId = actor.role === 'employee' || actor.role === 'agent' ? actor.memberId : undefined;
  // A member reads their own records in every branch.
  const branchIds = ownMemberId && !query.branch ? null : await resolveBranchFilter(context, query.branch);
  const includesEveryBranch = branchIds === null || !(await hasOtherBranch(context, branchIds));
  // With the default of 4 MB, grouping by 50,000 products spills to disk.
  await sql`set local work_mem = '64MB'`.execute(transaction);
  // On large tables, the planner would start parallel workers for each document in the unused branches of trade_facts.
  await sql`set local max_parallel_workers_per_gather = 0`.execute(transaction);
  const bothPeriods = { from: previousPeriod.from, to: period.to };
  return {
    ...context,
    period,
    previousPeriod,
    bothPeriods,
    branchIds,
    includesEveryBranch,
    ownMemberId,
    includesAllRows,
  };
}
