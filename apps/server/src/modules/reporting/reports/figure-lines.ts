import { buildLineFilter, requireLedgerAccess } from '#modules/core/ledger';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange, matchIds } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { decodeCursor, encodeCursor } from '#platform/database/pagination.ts';
import { dateSchema, type FigureLine, type FigureLines, type FigureLinesQuery } from '@company-manager/contract';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import { sumField } from './account-totals.ts';
import { FIGURE_DEFINITIONS, type FigureDefinition } from './figures.ts';

const cursorSchema = v.object({ date: dateSchema, id: v.pipe(v.number(), v.safeInteger()) });
type Cursor = v.InferOutput<typeof cursorSchema>;

/** Expressions on the columns that `journal_lines` and `account_daily_totals` share. */
interface FigureExpressions {
  filter: Expression<SqlBool>;
  amount: RawBuilder<number>;
}

async function listAccountIds({ transaction }: RequestContext, definition: FigureDefinition): Promise<string[]> {
  const { accountTypes, systemKeys } = definition;
  let accounts = transaction.selectFrom('accounts').select('id');
  if (accountTypes) {
    accounts = accounts.where('type', 'in', accountTypes);
  }
  if (systemKeys) {
    accounts = accounts.where('systemKey', 'in', systemKeys);
  }
  return (await accounts.execute()).map((account) => account.id);
}

async function buildFigureExpressions(context: RequestContext, query: FigureLinesQuery): Promise<FigureExpressions> {
  const definition = FIGURE_DEFINITIONS[query.figure];
  const { positiveSide, onlySide, excludedSourceTypes = [] } = definition;
  const debit = onlySide === 'credit' ? sql`0` : sql`debit_minor`;
  const credit = onlySide === 'debit' ? sql`0` : sql`credit_minor`;
  return {
    filter: sql`${matchIds('accountId', await listAccountIds(context, definition))}
      and ${await buildLineFilter(context, query)}
      and source_type <> all(${excludedSourceTypes}::text[])
      and ${debit} + ${credit} > 0`,
    amount: positiveSide === 'debit' ? sql`${debit} - ${credit}` : sql`${credit} - ${debit}`,
  };
}

/** Lists the dates that have a line of the figure, newest first. */
function listDailyAmounts(
  { transaction }: RequestContext,
  { filter, amount }: FigureExpressions,
  query: FigureLinesQuery,
) {
  return transaction
    .selectFrom('accountDailyTotals')
    .select(['date', sql<number>`sum(${amount})`.as('amountMinor')])
    .where(filter)
    .where(matchDateRange('date', query))
    .groupBy('date')
    .orderBy('date', 'desc')
    .execute();
}

function listLinesOfDate(
  { transaction }: RequestContext,
  { filter, amount }: FigureExpressions,
  { date, cursor, limit }: { date: string; cursor: Cursor | undefined; limit: number },
): Promise<FigureLine[]> {
  return transaction
    .selectFrom('journalLines')
    .select(['id', 'entryId', 'date', amount.as('amountMinor')])
    .select([
      sql<string>`(select memo from journal_entries where id = entry_id)`.as('memo'),
      sql<string>`(select name from accounts where id = account_id)`.as('accountName'),
      selectName('branches', 'journalLines.branchId').as('branchName'),
    ])
    .where(filter)
    .where('date', '=', date)
    .where('id', '<', date === cursor?.date ? cursor.id : Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/**
 * No index orders the lines of several accounts, so a page is read one date at a time. The rollup supplies the dates, and
 * each has at least one line, so the cost depends on neither the page's depth nor the number of older lines.
 */
export async function listFigureLines(context: RequestContext, query: FigureLinesQuery): Promise<FigureLines> {
  requireLedgerAccess(context);
  const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
  const expressions = await buildFigureExpressions(context, query);
  const dailyAmounts = await listDailyAmounts(context, expressions, query);
  const remainingDates = dailyAmounts.map(({ date }) => date).filter((date) => !cursor || date <= cursor.date);

  // One line beyond the limit shows that another page exists.
  const lines: FigureLine[] = [];
  for (const date of remainingDates) {
    const limit = query.limit + 1 - lines.length;
    if (limit === 0) {
      break;
    }
    lines.push(...(await listLinesOfDate(context, expressions, { date, cursor, limit })));
  }

  const items = lines.slice(0, query.limit);
  const lastItem = items.at(-1);
  return {
    totalMinor: sumField(dailyAmounts, 'amountMinor'),
    items,
    nextCursor: lastItem && lines.length > query.limit ? encodeCursor({ date: lastItem.date, id: lastItem.id }) : null,
  };
}
