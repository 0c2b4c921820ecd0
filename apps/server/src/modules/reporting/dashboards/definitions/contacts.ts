// The parts that the Customers and Suppliers dashboards share.
import { buildAgeingQuery } from '#modules/trade/contacts';
import type { ContactAgeing, ContactType } from '@company-manager/contract';
import { sumMinor, type DateRange } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildCategoryChart } from '../charts.ts';
import type { DashboardContext } from '../dashboard-context.ts';
import { buildMetric, defineField } from '../fields.ts';
import { selectRangeTotals } from '../trade-totals.ts';

const AGE_GROUPS: { key: keyof ContactAgeing; label: string }[] = [
  { key: 'days0To30Minor', label: '0–30 days' },
  { key: 'days31To60Minor', label: '31–60 days' },
  { key: 'days61To90Minor', label: '61–90 days' },
  { key: 'over90DaysMinor', label: 'Over 90 days' },
  { key: 'creditMinor', label: 'Unused credit' },
];

async function countActiveContacts(context: DashboardContext, type: ContactType, range: DateRange): Promise<number> {
  const { rows } = await sql<{ contactCount: number }>`
    select count(*) as contact_count
    from (select from ${selectRangeTotals(context, type, range)} group by record_id having sum(item_count) > 0) as active
  `.execute(context.transaction);
  return rows[0]?.contactCount ?? 0;
}

export async function getActiveContactMetric(context: DashboardContext, type: ContactType) {
  return buildMetric(
    defineField('activeCount', `Active ${type}s`, 'number'),
    await countActiveContacts(context, type, context.period),
    await countActiveContacts(context, type, context.previousPeriod),
  );
}

/** Returns the last day of the period that is not in the future. */
export function getClosingDate({ period, today }: DashboardContext): string {
  return period.to < today ? period.to : today;
}

/** Returns the open balance at the end of the period, and its chart by age. */
export async function getAgeingFigures(context: DashboardContext, contactType: ContactType, label: string) {
  const ageingQuery = buildAgeingQuery({ date: getClosingDate(context), branchIds: context.branchIds, contactType });
  const sums = AGE_GROUPS.map(({ key }) => sql`sum(${sql.ref(key)}) as ${sql.ref(key)}`);
  const { rows } = await sql<Partial<ContactAgeing>>`
    select ${sql.join(sums)} from (${ageingQuery}) as ageing
  `.execute(context.transaction);
  const points = AGE_GROUPS.map((group) => ({ label: group.label, value: rows[0]?.[group.key] ?? 0 }));
  const field = defineField('balanceMinor', label, 'money');
  return {
    metric: buildMetric(field, sumMinor(points.map((point) => point.value))),
    chart: buildCategoryChart({ key: 'ageing', title: `${label} by age` }, field, points),
  };
}
