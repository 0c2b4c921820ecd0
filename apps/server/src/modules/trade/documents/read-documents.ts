import { createDownload, getFile, readFileBytes } from '#modules/core/files';
import { resolveBranchFilter } from '#modules/core/organisation';
import { createNotFoundError, matchBranches, requirePermission } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  ApiError,
  OPEN_DOCUMENT_STATUSES,
  type DocumentDetail,
  type DocumentQuery,
  type DocumentSummary,
  type FileDownload,
  type Page,
  type SignatureImage,
} from '@company-manager/contract';
import { addDays, hasPermission } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import {
  lockDocument,
  requireFileKey,
  selectCurrentStatus,
  selectDocumentRecords,
  selectSignatures,
  type DocumentRecord,
} from './document-records.ts';

const EXPIRY_WARNING_DAYS = 30;

function matchManagedDocuments(actor: Actor): RawBuilder<boolean> {
  const branchIds = hasPermission(actor, 'documents.manage') ? actor.scopeBranchIds : [];
  return sql`${matchBranches('documents.branchId', branchIds)}`;
}

// Unlike EXISTS, an array of ids can use the primary key inside an OR.
function matchSigner({ memberId }: Actor, status?: 'pending' | 'signed'): RawBuilder<boolean> {
  const condition = matchValues({ signerMemberId: memberId, 'signatures.status': status });
  return sql`documents.id = any(array(select document_id from signatures where ${condition}))`;
}

/** A withdrawn document may have gone to the wrong person, so only the signers who signed it keep their access. */
function matchReceivedDocuments(actor: Actor): RawBuilder<boolean> {
  return sql`(${matchSigner(actor)} and (not documents.is_withdrawn or ${matchSigner(actor, 'signed')}))`;
}

function matchAwaitingSignature({ actor, today }: RequestContext): RawBuilder<boolean> {
  return sql`(${matchSigner(actor, 'pending')} and ${selectCurrentStatus(today)} = any(${OPEN_DOCUMENT_STATUSES}))`;
}

function matchExpiresSoon({ today }: RequestContext): RawBuilder<boolean> {
  return sql`(documents.status <> 'declined' and documents.expires_at is not null
    and documents.expires_at between ${today} and ${addDays(today, EXPIRY_WARNING_DAYS)})`;
}

function selectDocuments(context: RequestContext) {
  const isManaged = matchManagedDocuments(context.actor);
  return selectDocumentRecords(context)
    .select([
      selectName('branches', 'documents.branchId').as('branchName'),
      sql<boolean>`coalesce(${isManaged}, false)`.as('canManage'),
      matchAwaitingSignature(context).as('awaitingMySignature'),
      matchExpiresSoon(context).as('expiresSoon'),
    ])
    .where(sql<boolean>`(${isManaged} or ${matchReceivedDocuments(context.actor)})`);
}

export async function listDocuments(context: RequestContext, query: DocumentQuery): Promise<Page<DocumentSummary>> {
  let documents = selectDocuments(context)
    .where(matchBranches('branchId', query.branch ? await resolveBranchFilter(context, query.branch) : null))
    .where(matchValues({ kind: query.kind }))
    .where(matchSearch('searchText', query.search));
  if (query.status) {
    documents = documents.where(selectCurrentStatus(context.today), '=', query.status);
  }
  if (query.awaitingMySignature) {
    documents = documents.where(matchAwaitingSignature(context));
  }
  return query.expiresSoon
    ? fetchPage(documents.where(matchExpiresSoon(context)), query, { columns: ['expiresAt', 'id'], direction: 'asc' })
    : fetchPage(documents, query, { columns: ['sequenceNumber'], direction: 'desc' });
}

export function countDocumentsNeedingAttention(
  context: RequestContext,
): Promise<{ documentsToSignCount: number; expiringDocumentCount: number }> {
  return selectDocuments(context)
    .clearSelect()
    .select([
      sql<number>`count(*) filter (where ${matchAwaitingSignature(context)})`.as('documentsToSignCount'),
      sql<number>`count(*) filter (where ${matchExpiresSoon(context)})`.as('expiringDocumentCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function getDocumentSummary(context: RequestContext, documentId: string): Promise<DocumentSummary> {
  return selectDocuments(context).where('id', '=', documentId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Locks a document that the actor manages. */
export async function getDocumentForUpdate(context: RequestContext, documentId: string): Promise<DocumentRecord> {
  requirePermission(context.actor, 'documents.manage');
  const { canManage } = await getDocumentSummary(context, documentId);
  if (!canManage) {
    throw new ApiError('forbidden');
  }
  return lockDocument(context, documentId);
}

export async function getDocument(context: RequestContext, documentId: string): Promise<DocumentDetail> {
  const document = await getDocumentSummary(context, documentId);
  const signatures = await selectSignatures(context).where('documentId', '=', documentId).execute();
  const timeline = await context.transaction
    .selectFrom('documentEvents')
    .selectAll()
    .select(selectName('members', 'documentEvents.actorId').as('actorName'))
    .where('documentId', '=', documentId)
    .orderBy('id')
    .execute();
  return {
    ...document,
    signatures: signatures.map(({ email, ...signature }) => ({ ...signature, hasEmail: email !== null })),
    timeline,
  };
}

export async function getDocumentFile(context: RequestContext, documentId: string): Promise<FileDownload> {
  const document = await getDocumentSummary(context, documentId);
  return createDownload(context, await getFile(context, requireFileKey(document)), document.title);
}

export async function getSignatureImages(
  context: RequestContext,
  documentId: string,
): Promise<{ images: SignatureImage[] }> {
  await getDocumentSummary(context, documentId);
  const images: SignatureImage[] = [];
  for (const { id, imageKey } of await selectSignatures(context).where('documentId', '=', documentId).execute()) {
    if (imageKey) {
      const bytes = await readFileBytes(context, await getFile(context, imageKey));
      images.push({ signatureId: id, pngBase64: bytes.toString('base64') });
    }
  }
  return { images };
}
