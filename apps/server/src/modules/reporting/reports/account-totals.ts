import { requireLedgerAccess, type SystemKey } from '#modules/core/ledger';
import { resolveBranchFilter } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange, matchIds } from '#platform/database/conditions.ts';
import { sourceTypeSchema, type ReportQuery, type SourceType } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

export function sumField<Field extends string>(rows: Record<Field, number>[], field: Field): number {
  return sumMinor(rows.map((row) => row[field]));
}

/** Builds the aggregates that split rows of `account_daily_totals` at `from`. The caller excludes rows after the period. */
export function selectPeriodAmounts(from: string | undefined) {
  const isInPeriod = matchDateRange('date', { from });
  const debit = sql<number>`coalesce(sum(debit_minor) filter (where ${isInPeriod}), 0)`;
  const credit = sql<number>`coalesce(sum(credit_minor) filter (where ${isInPeriod}), 0)`;
  return [
    sql<number>`coalesce(sum(debit_minor - credit_minor) filter (where not ${isInPeriod}), 0)`.as('openingMinor'),
    debit.as('debitMinor'),
    credit.as('creditMinor'),
    sql<number>`coalesce(sum(debit_minor - credit_minor), 0)`.as('closingMinor'),
  ] as const;
}

/** Checks access, and builds the condition for the rows of `account_daily_totals` through the end of the period. */
export async function resolveReportFilter(
  context: RequestContext,
  { to, branch }: ReportQuery,
): Promise<Expression<SqlBool>> {
  requireLedgerAccess(context);
  return sql`${matchBranches('branchId', await resolveBranchFilter(context, branch))} and ${matchDateRange('date', { to })}`;
}

/** Returns each account of `systemKeys` with its period amounts, in total and for each source type that moved it. */
export async function listAccountMovements(context: RequestContext, systemKeys: SystemKey[], query: ReportQuery) {
  const filter = await resolveReportFilter(context, query);
  const accounts = await context.transaction
    .selectFrom('accounts')
    .selectAll()
    .where('systemKey', 'in', systemKeys)
    .orderBy('code')
    .execute();
  const totals = await context.transaction
    .selectFrom('accountDailyTotals')
    .select(['accountId', 'sourceType', ...selectPeriodAmounts(query.from)])
    .$narrowType<{ sourceType: SourceType }>()
    .where(filter)
    .where(
      matchIds(
        'accountId',
        accounts.map((account) => account.id),
      ),
    )
    .groupBy(['accountId', 'sourceType'])
    .orderBy(sql`array_position(${sourceTypeSchema.options}::text[], source_type)`)
    .execute();

  return accounts.map((account) => {
    const rows = totals.filter((row) => row.accountId === account.id);
    return {
      ...account,
      openingMinor: sumField(rows, 'openingMinor'),
      debitMinor: sumField(rows, 'debitMinor'),
      creditMinor: sumField(rows, 'creditMinor'),
      closingMinor: sumField(rows, 'closingMinor'),
      // An opening entry that a backfill reversed moved nothing.
      movements: rows.filter(({ sourceType, debitMinor, creditMinor }) =>
        sourceType === 'opening' ? debitMinor !== creditMinor : debitMinor + creditMinor > 0,
      ),
    };
  });
}
