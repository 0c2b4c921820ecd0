import type { JournalEntryDraft } from '#modules/core/ledger';
import type { CompanyContext } from '#platform/context.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import { sql, type SqlBool } from 'kysely';
import { EVENT_SOURCES, type EventSource, type JournalEvent } from './event-sources.ts';

const BATCH_SIZE = 1000;

/** The posts or the voids of one table. */
interface EventStream {
  source: EventSource;
  event: JournalEvent;
  dateColumn: 'date' | 'voidDate';
}

interface EventBatch {
  eventCount: number;
  /** The entries of those events that the journal lacks. */
  missingEntries: JournalEntryDraft[];
}

const EVENT_STREAMS = EVENT_SOURCES.flatMap((source): EventStream[] => [
  { source, event: 'post', dateColumn: 'date' },
  { source, event: 'void', dateColumn: 'voidDate' },
]);

function selectEvents({ transaction }: CompanyContext, { source, event, dateColumn }: EventStream, from?: string) {
  return transaction
    .selectFrom(source.table)
    .where(source.matchEvent?.(event) ?? sql<SqlBool>`true`)
    .where(matchDateRange(dateColumn, { from }));
}

/** Counts the posts and voids dated `from` or later. */
export async function countEvents(context: CompanyContext, from: string): Promise<number> {
  const counts = EVENT_STREAMS.map((stream) => selectEvents(context, stream, from).select(sql`count(*)`.as('count')));
  const { eventCount } = await context.transaction
    .selectNoFrom(sql<number>`${sql.join(counts, sql` + `)}`.as('eventCount'))
    .executeTakeFirstOrThrow();
  return eventCount;
}

export async function findFirstEventDate(context: CompanyContext): Promise<string | null> {
  const dates = EVENT_STREAMS.map((stream) =>
    selectEvents(context, stream).select(sql`min(${sql.ref(stream.dateColumn)})`.as('date')),
  );
  const { firstDate } = await context.transaction
    .selectNoFrom(sql<string | null>`least(${sql.join(dates)})`.as('firstDate'))
    .executeTakeFirstOrThrow();
  return firstDate;
}

async function* readStreamBatches(
  context: CompanyContext,
  stream: EventStream,
  from: string,
): AsyncGenerator<EventBatch> {
  const { source, event, dateColumn } = stream;
  // A scalar subquery is one index lookup per row. An anti-join could hash the whole journal for each batch.
  const entryId = sql<string | null>`(
    select entry.id from journal_entries as entry
    where entry.source_id = ${sql.ref(`${source.table}.id`)} and entry.source_type = ${source.sourceType} and entry.event = ${event}
    limit 1)`;
  const events = selectEvents(context, stream, from).select(['id', entryId.as('entryId')]);
  const columns = [dateColumn, source.timeColumn, 'id'];

  let cursor: string | undefined;
  do {
    const page = await fetchPage(events, { cursor, limit: BATCH_SIZE }, { columns, direction: 'asc' });
    const ids = page.items.filter((item) => item.entryId === null).map((item) => item.id);
    const entries = await source.buildEntries(context.transaction, ids, event);
    const entriesBySourceId = Map.groupBy(entries, (entry) => entry.sourceId);
    yield { eventCount: page.items.length, missingEntries: ids.flatMap((id) => entriesBySourceId.get(id) ?? []) };
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Reads the events dated `from` or later in batches, so that memory does not grow with their number. */
export async function* readEventBatches(context: CompanyContext, from: string): AsyncGenerator<EventBatch> {
  for (const stream of EVENT_STREAMS) {
    yield* readStreamBatches(context, stream, from);
  }
}
