import { matchBranches } from '#platform/access.ts';
import type { ContactType } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildCategoryChart } from './charts.ts';
import type { DashboardContext } from './dashboard-context.ts';
import { buildMetric, defineField } from './fields.ts';

const LABEL_BY_COLUMN = {
  firstMonth: '0–30 days',
  secondMonth: '31–60 days',
  thirdMonth: '61–90 days',
  older: 'Over 90 days',
  credit: 'Unused credit',
};

/** Returns the last day of the period that is not in the future. */
export function getClosingDate({ period, today }: DashboardContext): string {
  return period.to < today ? period.to : today;
}

/** Returns the open balance on the closing date, and its chart by age. Both equal the Ageing report's totals. */
export async function getAgeingFigures(context: DashboardContext, contactType: ContactType, label: string) {
  const date = getClosingDate(context);
  // Credits settle the oldest items first, so a contact's balance consists of their newest ones.
  const sumOpenAmount = (maxAgeDays: number) => sql`greatest(0, least(sum(amount_minor), coalesce(
    sum(amount_minor) filter (where amount_minor > 0 and item_date >= ${date}::date - ${sql.lit(maxAgeDays)}), 0)))`;
  const { rows } = await sql<Record<string, number | null>>`
    with items as (
      select * from contact_open_items where contact_id not in (select contact_id from pending_contacts)
      union all
      select current_items.* from contacts, calculate_open_items(contacts.id) as current_items
      where contacts.id = any(array(select contact_id from pending_contacts)) and type = ${contactType}
    ), balances as (
      select sum(amount_minor) as balance, ${sumOpenAmount(30)} as within_30_days,
        ${sumOpenAmount(60)} as within_60_days, ${sumOpenAmount(90)} as within_90_days
      from items
      where contact_type = ${contactType} and ${matchBranches('branchId', context.branchIds)}
        and valid_from <= ${date} and (valid_until is null or valid_until > ${date})
      group by contact_id
    )
    select sum(within_30_days) as first_month, sum(within_60_days - within_30_days) as second_month,
      sum(within_90_days - within_60_days) as third_month, sum(greatest(balance, 0) - within_90_days) as older,
      sum(least(balance, 0)) as credit
    from balances
  `.execute(context.transaction);
  const points = Object.entries(LABEL_BY_COLUMN).map(([column, ageLabel]) => ({
    label: ageLabel,
    value: rows[0]?.[column] ?? 0,
  }));
  const field = defineField('balanceMinor', label, 'money');
  return {
    metric: buildMetric(field, sumMinor(points.map((point) => point.value))),
    chart: buildCategoryChart({ key: 'ageing', title: `${label} by age` }, field, points),
  };
}
