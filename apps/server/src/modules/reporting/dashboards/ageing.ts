import { buildAgeingQuery } from '#modules/trade/contacts';
import { AGEING_BUCKETS, type AgeingBucket, type ContactType } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildCategoryChart } from './charts.ts';
import type { DashboardContext } from './dashboard-context.ts';
import { buildMetric, defineField } from './fields.ts';

const LABEL_BY_BUCKET: Record<AgeingBucket, string> = {
  days0To30Minor: '0–30 days',
  days31To60Minor: '31–60 days',
  days61To90Minor: '61–90 days',
  over90DaysMinor: 'Over 90 days',
  creditMinor: 'Unused credit',
};

/** Returns the last day of the period that is not in the future. */
export function getClosingDate({ period, today }: DashboardContext): string {
  return period.to < today ? period.to : today;
}

/** Returns the open balance on the closing date, and its chart by age. Both equal the Ageing report's totals. */
export async function getAgeingFigures(context: DashboardContext, contactType: ContactType, label: string) {
  const ageingQuery = buildAgeingQuery({ date: getClosingDate(context), branchIds: context.branchIds, contactType });
  const sums = AGEING_BUCKETS.map((bucket) => sql`sum(${sql.ref(bucket)}) as ${sql.ref(bucket)}`);
  const { rows } = await sql<Record<AgeingBucket, number | null>>`
    select ${sql.join(sums)} from (${ageingQuery}) as ageing
  `.execute(context.transaction);
  const points = AGEING_BUCKETS.map((bucket) => ({ label: LABEL_BY_BUCKET[bucket], value: rows[0]?.[bucket] ?? 0 }));
  const field = defineField('balanceMinor', label, 'money');
  return {
    metric: buildMetric(field, sumMinor(points.map((point) => point.value))),
    chart: buildCategoryChart({ key: 'ageing', title: `${label} by age` }, field, points),
  };
}
