import type { DashboardTable } from '@company-manager/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';
import { fetchTable, TOP_ROW_COUNT, type TableDefinition } from './tables.ts';
import { selectRecordTotals, type TradeSeries } from './trade-totals.ts';

interface RankingDefinition extends Omit<TableDefinition, 'query' | 'orderBy'> {
  series: TradeSeries;
  /** Selects a column for each of `fields`, from the period's amount_minor, item_count, qty and cost_minor. */
  columns: RawBuilder<unknown>;
}

const HAS_TRADED = sql`amount_minor <> 0 or item_count <> 0`;

/** Returns the records of `series` that traded in the period, by descending amount. */
export async function fetchRankingTable(
  context: DashboardContext,
  { series, columns, ...table }: RankingDefinition,
): Promise<DashboardTable> {
  const { period } = context;
  const rankingSums = {
    amountMinor: { column: 'amountMinor', ...period },
    itemCount: { column: 'itemCount', ...period },
  } as const;
  const allSums = {
    ...rankingSums,
    qty: { column: 'qty', ...period },
    costMinor: { column: 'costMinor', ...period },
  } as const;

  function fetchRecords(recordIds?: string[]): Promise<DashboardTable> {
    const totals = selectRecordTotals(context, series, allSums, recordIds);
    const query = sql`select id, amount_minor, ${columns} from ${totals} where ${HAS_TRADED}`;
    return fetchTable(context, { ...table, query, orderBy: sql`amount_minor desc` });
  }

  if (context.includesAllRows) {
    return fetchRecords();
  }
  // Each sum has a cost per record, so those that the order does not need are calculated only for the first records.
  const { rows: topRecords } = await sql<{ id: string; rowCount: number }>`
    with records as (select id, amount_minor from ${selectRecordTotals(context, series, rankingSums)} where ${HAS_TRADED})
    select id, (select count(*) from records) as row_count from records order by amount_minor desc, id limit ${TOP_ROW_COUNT}
  `.execute(context.transaction);
  return { ...(await fetchRecords(topRecords.map((record) => record.id))), rowCount: topRecords[0]?.rowCount ?? 0 };
}
