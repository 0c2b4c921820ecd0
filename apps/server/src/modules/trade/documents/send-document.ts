import { getMemberInScope } from '#modules/core/organisation';
import { getContactInScope } from '#modules/trade/contacts';
import type { RequestContext } from '#platform/context.ts';
import { enqueueJob } from '#platform/jobs/job.ts';
import {
  ApiError,
  createFieldError,
  type DocumentDetail,
  type SendDocumentInput,
  type SignerInput,
} from '@company-manager/contract';
import {
  appendTimelineEvent,
  requireFileKey,
  requireOpenDocument,
  selectSignatures,
  writeDocument,
} from './document-records.ts';
import { getDraftForUpdate } from './drafts.ts';
import { sendSigningReminderJob, sendSigningRequestJob } from './jobs.ts';
import { getDocument, getDocumentForUpdate } from './read-documents.ts';

async function resolveSigner(context: RequestContext, signer: SignerInput) {
  if (typeof signer.contactId === 'string') {
    const contact = await getContactInScope(context, signer.contactId);
    return { contactId: contact.id, signerName: contact.name };
  }
  const member = await getMemberInScope(context, signer.memberId);
  if (member.status === 'left') {
    throw createFieldError('signers', `${member.name} has left the company`);
  }
  return { signerMemberId: member.id, signerName: member.name };
}

export async function sendDocument(
  context: RequestContext,
  documentId: string,
  input: SendDocumentInput,
): Promise<DocumentDetail> {
  const document = await getDraftForUpdate(context, documentId);
  const { signers, expiresAt = document.expiresAt } = input;
  requireFileKey(document);
  if (expiresAt && expiresAt < context.today) {
    throw new ApiError('document_expired');
  }

  for (const [signerIndex, signer] of signers.entries()) {
    const signature = await context.transaction
      .insertInto('signatures')
      .values({ ...(await resolveSigner(context, signer)), documentId, branchId: document.branchId, signerIndex })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueJob(context, sendSigningRequestJob, signature.id);
  }
  await writeDocument(context, documentId, { status: 'sent', sentBy: context.actor.memberId, expiresAt });
  await appendTimelineEvent(context, { documentId, type: 'sent' });
  return getDocument(context, documentId);
}

export async function remindSigners(context: RequestContext, documentId: string): Promise<DocumentDetail> {
  requireOpenDocument(await getDocumentForUpdate(context, documentId));
  const pendingSignatures = await selectSignatures(context)
    .where('documentId', '=', documentId)
    .where('signatures.status', '=', 'pending')
    .execute();
  for (const signature of pendingSignatures) {
    await enqueueJob(context, sendSigningReminderJob, signature.id);
  }
  await appendTimelineEvent(context, { documentId, type: 'reminded' });
  return getDocument(context, documentId);
}

/** Ends the signing permanently, as a decline does. The file and the signatures given so far are kept. */
export async function withdrawDocument(context: RequestContext, documentId: string): Promise<DocumentDetail> {
  const document = await getDocumentForUpdate(context, documentId);
  if (!document.isWithdrawn) {
    requireOpenDocument(document);
    await writeDocument(context, documentId, { status: 'declined', isWithdrawn: true });
    await appendTimelineEvent(context, { documentId, type: 'withdrawn' });
  }
  return getDocument(context, documentId);
}
