// The signing rules that the app and the signing page share.
import type { CompanyContext } from '#platform/context.ts';
import { ApiError, type DocumentStatus, type Signature } from '@company-manager/contract';
import {
  appendTimelineEvent,
  lockDocument,
  requireOpenDocument,
  selectSignatures,
  writeDocument,
  type DocumentRecord,
} from './document-records.ts';

export interface PendingSignature {
  signatureId: string;
  document: DocumentRecord;
  witnessName?: string;
}

type SignerResponse = { status: 'signed'; imageKey: string } | { status: 'declined'; declineReason: string };

/** Locks the document, and checks that its signer can still respond. */
export async function lockPendingSignature(
  context: CompanyContext,
  signature: { id: string; documentId: string },
): Promise<PendingSignature> {
  const document = await lockDocument(context, signature.documentId);
  const { status } = await selectSignatures(context)
    .where('signatures.id', '=', signature.id)
    .executeTakeFirstOrThrow();
  if (status !== 'pending') {
    throw new ApiError('signature_not_pending');
  }
  requireOpenDocument(document);
  return { signatureId: signature.id, document };
}

export function requireMatchingHash(document: DocumentRecord, viewedSha256: string): void {
  if (viewedSha256 !== document.sha256) {
    throw new ApiError('hash_mismatch');
  }
}

function deriveStatusAfterResponse(signatures: Pick<Signature, 'status'>[]): DocumentStatus {
  if (signatures.some(({ status }) => status === 'declined')) {
    return 'declined';
  }
  return signatures.every(({ status }) => status === 'signed') ? 'signed' : 'partially_signed';
}

export async function recordResponse(
  context: CompanyContext,
  { signatureId, document: { id: documentId }, witnessName }: PendingSignature,
  response: SignerResponse,
): Promise<void> {
  await context.transaction
    .updateTable('signatures')
    .set({ ...response, witnessName, signedAt: response.status === 'signed' ? context.now.toISOString() : null })
    .where('id', '=', signatureId)
    .execute();
  await appendTimelineEvent(context, { documentId, signatureId, type: response.status });

  const signatures = await selectSignatures(context).where('documentId', '=', documentId).execute();
  const status = deriveStatusAfterResponse(signatures);
  await writeDocument(context, documentId, { status });
  if (status === 'signed') {
    await appendTimelineEvent(context, { documentId, type: 'completed' });
  }
}
