import { resolveRecordBranchId } from '#modules/core/organisation';
import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { ContactNote, ContactNoteInput, WithClientId } from '@company-manager/contract';
import { getContactInScope } from './contacts.ts';

export async function createContactNote(
  context: RequestContext,
  contactId: string,
  { id, date = context.today, note }: WithClientId<ContactNoteInput>,
): Promise<ContactNote> {
  requirePermission(context.actor, 'contacts.manage');
  const contact = await getContactInScope(context, contactId);
  const branchId = contact.branchId ?? (await resolveRecordBranchId(context, null));
  return context.transaction
    .insertInto('contactNotes')
    .values({
      id,
      contactId,
      branchId,
      date,
      note,
      createdBy: context.actor.memberId,
      createdAt: context.now.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteContactNote({ transaction, actor }: RequestContext, noteId: string): Promise<void> {
  requirePermission(actor, 'contacts.manage');
  await transaction
    .deleteFrom('contactNotes')
    .where('id', '=', noteId)
    .where(matchBranches('branchId', actor.scopeBranchIds))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
