import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { AuditEvent, FieldChange } from '@company-manager/contract';

/** Journal lines are immutable and have no events of their own, so their entry's event lists them. */
export async function attachJournalLines(context: RequestContext, events: AuditEvent[]): Promise<AuditEvent[]> {
  const entryIds = events.filter((event) => event.entity === 'journal_entries').map((event) => event.entityId);
  if (entryIds.length === 0) {
    return events;
  }
  const lines = await context.transaction
    .selectFrom('journalLines')
    .innerJoin('accounts', 'accounts.id', 'journalLines.accountId')
    .select(['entryId', 'accounts.name', 'debitMinor', 'creditMinor'])
    .where(matchIds('entryId', entryIds))
    .orderBy('debitMinor', 'desc')
    .orderBy('journalLines.id')
    .execute();

  return events.map((event) => {
    const lineChanges = lines
      .filter((line) => event.entity === 'journal_entries' && line.entryId === event.entityId)
      .map(({ name, debitMinor, creditMinor }, index): FieldChange => ({
        field: `lines.${index}`,
        label: `${debitMinor > 0 ? 'Debit' : 'Credit'} ${name}`,
        type: 'money',
        before: null,
        after: debitMinor + creditMinor,
      }));
    return { ...event, changes: [...event.changes, ...lineChanges] };
  });
}
