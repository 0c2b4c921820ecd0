// Queries without an access check. The caller authorises by the actor's scope or by a signing link.
import { createNotFoundError } from '#platform/access.ts';
import type { Actor, CompanyContext } from '#platform/context.ts';
import type { DocumentEvents, Documents } from '#platform/database/schema.ts';
import { ApiError, OPEN_DOCUMENT_STATUSES, type DocumentStatus } from '@company-manager/contract';
import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';

export type DocumentRecord = Omit<Selectable<Documents>, 'companyId' | 'sequenceNumber' | 'searchText'>;

/** The stored status, or `expired` if the expiry job has yet to reach the document. */
export function selectCurrentStatus(today: string): RawBuilder<DocumentStatus> {
  return sql`case when documents.expires_at < ${today} and documents.status <> 'declined'
    then 'expired' else documents.status end`;
}

export function selectDocumentRecords({ transaction, today }: CompanyContext) {
  return transaction
    .selectFrom('documents')
    .select(['id', 'title', 'kind', 'branchId', 'fileKey', 'sha256', 'expiresAt', 'sentBy', 'isWithdrawn'])
    .select(selectCurrentStatus(today).as('status'));
}

export function selectSignatures({ transaction }: CompanyContext) {
  return transaction
    .selectFrom('signatures')
    .leftJoin('members', (join) => join.onRef('members.id', '=', 'signerMemberId').on('members.status', '<>', 'left'))
    .leftJoin('contacts', 'contacts.id', 'signatures.contactId')
    .selectAll('signatures')
    .select(({ fn }) => fn.coalesce('members.email', 'contacts.email').as('email'))
    .orderBy('signerIndex');
}

/** Every change to a document or its signatures takes this lock first. */
export function lockDocument(context: CompanyContext, documentId: string): Promise<DocumentRecord> {
  return selectDocumentRecords(context)
    .where('id', '=', documentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function writeDocument(
  { transaction }: CompanyContext,
  documentId: string,
  values: Updateable<Documents>,
): Promise<void> {
  await transaction.updateTable('documents').set(values).where('id', '=', documentId).execute();
}

export async function appendTimelineEvent(
  { transaction, now, actor }: CompanyContext & { actor?: Actor },
  event: Pick<Insertable<DocumentEvents>, 'documentId' | 'type' | 'signatureId'>,
): Promise<void> {
  await transaction
    .insertInto('documentEvents')
    .values({ ...event, actorId: actor?.memberId, at: now.toISOString() })
    .execute();
}

export function requireOpenDocument({ status, isWithdrawn }: DocumentRecord): void {
  if (isWithdrawn) {
    throw new ApiError('document_withdrawn');
  }
  if (status === 'expired') {
    throw new ApiError('document_expired');
  }
  if (!OPEN_DOCUMENT_STATUSES.includes(status)) {
    throw new ApiError('document_not_open', { status });
  }
}

export function requireFileKey({ fileKey }: DocumentRecord): string {
  if (!fileKey) {
    throw new ApiError('document_file_missing');
  }
  return fileKey;
}
