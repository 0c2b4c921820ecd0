import { confirmFile, readFileBytes } from '#modules/core/files';
import { getMemberInScope } from '#modules/core/organisation';
import { createNotFoundError } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import {
  ApiError,
  type DeclineDocumentInput,
  type DocumentDetail,
  type SignDocumentInput,
} from '@company-manager/contract';
import { selectSignatures } from './document-records.ts';
import { getDocument, getDocumentForUpdate, getDocumentSummary } from './read-documents.ts';
import { lockPendingSignature, recordResponse, requireMatchingHash, type PendingSignature } from './responses.ts';
import { requireDrawnSignature } from './signature-image.ts';

/** Locks the actor's own signature, or that of `contactId`, who responds in person on the actor's phone. */
async function lockRequestedSignature(
  context: RequestContext,
  documentId: string,
  contactId: string | undefined,
): Promise<PendingSignature> {
  const { memberId } = context.actor;
  const signatures = selectSignatures(context).where('documentId', '=', documentId);
  if (contactId) {
    await getDocumentForUpdate(context, documentId);
    const witness = await getMemberInScope(context, memberId);
    const signature = await signatures.where('contactId', '=', contactId).executeTakeFirstOrThrow(createNotFoundError);
    return { ...(await lockPendingSignature(context, signature)), witnessName: witness.name };
  }

  await getDocumentSummary(context, documentId);
  const signature = await signatures
    .where('signerMemberId', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError('forbidden'));
  return lockPendingSignature(context, signature);
}

export async function signDocument(
  context: RequestContext,
  documentId: string,
  { sha256, imageKey, contactId }: SignDocumentInput,
): Promise<DocumentDetail> {
  const signature = await lockRequestedSignature(context, documentId, contactId);
  requireMatchingHash(signature.document, sha256);
  const image = await confirmFile(context, imageKey, 'signature');
  requireDrawnSignature(await readFileBytes(context, image));
  await recordResponse(context, signature, { status: 'signed', imageKey });
  return getDocument(context, documentId);
}

export async function declineDocument(
  context: RequestContext,
  documentId: string,
  { reason, contactId }: DeclineDocumentInput,
): Promise<DocumentDetail> {
  const signature = await lockRequestedSignature(context, documentId, contactId);
  await recordResponse(context, signature, { status: 'declined', declineReason: reason });
  return getDocument(context, documentId);
}
