import { matchCompEntryScope } from '#modules/workforce/compensation';
import { matchBranches } from '#platform/access.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import { COMP_ENTRY_KIND_LABELS } from '@company-manager/contract';
import { ROLES, sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildCategoryChart, buildTrendChart, fillCategories } from '../charts.ts';
import type { DashboardContext, DashboardDefinition } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { fetchTable } from '../tables.ts';
import { buildTrendMetric, fetchTrend } from '../trends.ts';

const EARNED = defineField('earnedMinor', 'Earned', 'money');
const PAID = defineField('paidMinor', 'Paid', 'money');
const BALANCE = defineField('balanceMinor', 'Balance', 'money');
const AMOUNT = defineField('amountMinor', 'Amount', 'money');

/** Builds a FROM item with each entry through the end of the period, and its opposite on the date of its void. */
function selectCompEvents({ actor, branchIds, period }: DashboardContext) {
  return sql`(
    select member_id, comp_entries.kind, event_date as date, sign * amount_minor as amount_minor,
      case when method is null then sign * signed_amount_minor else 0 end as earned_minor,
      case when method is null then 0 else sign * amount_minor end as paid_minor
    from (
      select *, date as event_date, 1 as sign from comp_entries union all select *, void_date, -1 from comp_entries
    ) as comp_entries
    join members on members.id = member_id
    where event_date <= ${period.to} and ${matchCompEntryScope(actor)}
      and ${matchBranches('compEntries.branchId', branchIds)}) as events`;
}

function fetchCompensationTrend(context: DashboardContext) {
  return fetchTrend(context, selectCompEvents(context), {
    earnedMinor: sql`sum(earned_minor)`,
    paidMinor: sql`sum(paid_minor)`,
  });
}

export const compensationDashboard: DashboardDefinition = {
  roles: ROLES,

  async getPrimaryMetric(context) {
    return buildTrendMetric(await fetchCompensationTrend(context), EARNED);
  },

  async getContent(context) {
    const isInPeriod = matchDateRange('date', context.period);
    const trend = await fetchCompensationTrend(context);
    const { rows: kinds } = await sql<{ category: string; value: number; balanceMinor: number }>`
      select kind as category, coalesce(sum(amount_minor) filter (where ${isInPeriod}), 0) as value,
        sum(earned_minor - paid_minor) as balance_minor
      from ${selectCompEvents(context)} group by kind
    `.execute(context.transaction);
    const people = await fetchTable(context, {
      key: 'people',
      title: 'Balance by person',
      entity: 'members',
      nameLabel: 'Person',
      fields: [BALANCE, EARNED, PAID],
      query: sql`
        select member_id as id, sum(earned_minor - paid_minor) as balance_minor,
          coalesce(sum(earned_minor) filter (where ${isInPeriod}), 0) as earned_minor,
          coalesce(sum(paid_minor) filter (where ${isInPeriod}), 0) as paid_minor
        from ${selectCompEvents(context)}
        group by member_id having sum(earned_minor - paid_minor) <> 0 or bool_or(${isInPeriod})`,
      orderBy: sql`abs(balance_minor) desc`,
    });
    return {
      metrics: [
        buildTrendMetric(trend, EARNED),
        buildTrendMetric(trend, PAID),
        buildMetric(BALANCE, sumMinor(kinds.map((kind) => kind.balanceMinor))),
      ],
      charts: [
        buildTrendChart({ key: 'trend', title: 'Earned and paid', kind: 'column' }, trend, [EARNED, PAID]),
        buildCategoryChart({ key: 'kinds', title: 'By kind' }, AMOUNT, fillCategories(COMP_ENTRY_KIND_LABELS, kinds)),
      ],
      tables: [people],
    };
  },
};
