import { confirmFile, lockFile, releaseFile } from '#modules/core/files';
import { resolveChangedBranchId, resolveOwningBranchId } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { ApiError, type DocumentDetail, type DocumentInput, type WithClientId } from '@company-manager/contract';
import { appendTimelineEvent, selectDocumentRecords, writeDocument, type DocumentRecord } from './document-records.ts';
import { getDocument, getDocumentForUpdate } from './read-documents.ts';

/** Locks a document that has not been sent. It may have expired, as a stored licence does. */
export async function getDraftForUpdate(context: RequestContext, documentId: string): Promise<DocumentRecord> {
  const document = await getDocumentForUpdate(context, documentId);
  if (document.sentBy) {
    throw new ApiError('document_already_sent');
  }
  return document;
}

async function releaseFileIfUnused(context: RequestContext, fileKey: string | null): Promise<void> {
  if (!fileKey) {
    return;
  }
  // The lock waits for a transaction that attaches the same file to another document.
  await lockFile(context, fileKey);
  if (!(await selectDocumentRecords(context).where('fileKey', '=', fileKey).executeTakeFirst())) {
    await releaseFile(context, fileKey);
  }
}

async function attachFile(context: RequestContext, documentId: string, fileKey: string): Promise<void> {
  const { sha256 } = await confirmFile(context, fileKey, 'document');
  await writeDocument(context, documentId, { fileKey, sha256 });
  await appendTimelineEvent(context, { documentId, type: 'file_attached' });
}

export async function createDocument(
  context: RequestContext,
  { fileKey, ...input }: WithClientId<DocumentInput>,
): Promise<DocumentDetail> {
  requirePermission(context.actor, 'documents.manage');
  const { id: documentId } = await context.transaction
    .insertInto('documents')
    .values({ ...input, branchId: await resolveOwningBranchId(context, input.branchId) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await appendTimelineEvent(context, { documentId, type: 'created' });
  if (fileKey) {
    await attachFile(context, documentId, fileKey);
  }
  return getDocument(context, documentId);
}

export async function updateDocument(
  context: RequestContext,
  documentId: string,
  { fileKey, ...input }: Partial<DocumentInput>,
): Promise<DocumentDetail> {
  const document = await getDraftForUpdate(context, documentId);
  const branchId = await resolveChangedBranchId(context, document.branchId, input.branchId);
  const hasNewExpiry = input.expiresAt !== undefined && input.expiresAt !== document.expiresAt;
  await writeDocument(context, documentId, { ...input, branchId, status: hasNewExpiry ? 'draft' : undefined });
  if (fileKey && fileKey !== document.fileKey) {
    await attachFile(context, documentId, fileKey);
    await releaseFileIfUnused(context, document.fileKey);
  }
  return getDocument(context, documentId);
}

export async function deleteDocument(context: RequestContext, documentId: string): Promise<void> {
  const { fileKey } = await getDraftForUpdate(context, documentId);
  await context.transaction.deleteFrom('documents').where('id', '=', documentId).execute();
  await releaseFileIfUnused(context, fileKey);
}
