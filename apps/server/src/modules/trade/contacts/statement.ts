import { resolveBranchFilter } from '#modules/core/organisation';
import { matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import { ApiError, createFieldError, type ContactStatement, type ReportQuery } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';
import { getContactInScope } from './contacts.ts';

const MAX_ROW_COUNT = 5000;

type StatementEvent = Omit<ContactStatement['rows'][number], 'balanceMinor'> & { occurredAt: string };

/** A void is a row of its own on the day of the void, so a statement that was already sent stays true. */
function selectEvents({ transaction }: RequestContext, contactId: string, branchIds: string[] | null) {
  return transaction.selectFrom(
    sql<StatementEvent>`(
      select source_id, kind, number, occurred_at, change.*
      from contact_transactions, lateral (values ('post', date, amount_minor), ('void', void_date, -amount_minor))
        as change (event, date, amount_minor)
      where contact_id = ${contactId} and change.date is not null and ${matchBranches('branchId', branchIds)}
    )`.as('events'),
  );
}

export async function getContactStatement(
  context: RequestContext,
  contactId: string,
  query: ReportQuery,
): Promise<ContactStatement> {
  requirePermission(context.actor, 'contacts.read');
  await getContactInScope(context, contactId);
  if (query.from && query.to && query.to < query.from) {
    throw createFieldError('to', 'Choose a date on or after the start');
  }
  const events = selectEvents(context, contactId, await resolveBranchFilter(context, query.branch));

  const { openingMinor } = await events
    .select(sql<number>`coalesce(sum(amount_minor), 0)`.as('openingMinor'))
    .where('date', '<', query.from ?? '-infinity')
    .executeTakeFirstOrThrow();
  const periodEvents = await events
    .selectAll()
    .where(matchDateRange('date', query))
    .orderBy('date')
    .orderBy('event')
    .orderBy('occurredAt')
    .orderBy('number')
    .orderBy('sourceId')
    .limit(MAX_ROW_COUNT + 1)
    .execute();
  if (periodEvents.length > MAX_ROW_COUNT) {
    throw new ApiError('statement_too_long', { maxRowCount: MAX_ROW_COUNT });
  }

  const rows: ContactStatement['rows'] = [];
  let balanceMinor = openingMinor;
  for (const event of periodEvents) {
    balanceMinor = sumMinor([balanceMinor, event.amountMinor]);
    rows.push({ ...event, balanceMinor });
  }
  return { openingMinor, closingMinor: balanceMinor, rows };
}
