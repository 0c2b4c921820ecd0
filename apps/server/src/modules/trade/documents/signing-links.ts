import { createDownload, getFile, storeFile } from '#modules/core/files';
import type { CompanyContext } from '#platform/context.ts';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import type { ServerDependencies } from '#platform/module.ts';
import { createSignedUrl, verifySignedQuery } from '#platform/signed-tokens.ts';
import { ApiError } from '@company-manager/contract';
import { DAY_MS } from '@company-manager/domain';
import * as v from 'valibot';
import { requireFileKey, selectSignatures } from './document-records.ts';
import { lockPendingSignature, recordResponse, requireMatchingHash, type PendingSignature } from './responses.ts';
import { requireDrawnSignature } from './signature-image.ts';

export const SIGNING_LINK_LIFETIME_DAYS = 14;

const SIGNING_TOKEN = {
  name: 'document-signing',
  lifetimeMs: SIGNING_LINK_LIFETIME_DAYS * DAY_MS,
  payloadSchema: v.object({ companyId: v.string(), signatureId: v.string(), email: v.string() }),
};

interface LinkContext extends CompanyContext {
  signerName: string;
  signature: PendingSignature;
}

export function createSigningLink({ services, company }: CompanyContext, signatureId: string, email: string): string {
  return createSignedUrl(services, '/sign', SIGNING_TOKEN, { companyId: company.id, signatureId, email });
}

/** Runs `callback` if the link in `query` belongs to a contact who can still respond. */
export async function runLinkTransaction<Result>(
  dependencies: ServerDependencies,
  query: unknown,
  callback: (context: LinkContext) => Promise<Result>,
): Promise<Result> {
  const { companyId, signatureId, email } = verifySignedQuery(dependencies.services, SIGNING_TOKEN, query);
  return runCompanyTransaction(dependencies, { companyId }, async (context) => {
    // Correcting a contact's address revokes the links that went to the previous one.
    const signature = await selectSignatures(context)
      .where('signatures.id', '=', signatureId)
      .where('contacts.email', '=', email)
      .executeTakeFirstOrThrow(() => new ApiError('link_expired'));
    return callback({
      ...context,
      signerName: signature.signerName,
      signature: await lockPendingSignature(context, signature),
    });
  });
}

export async function getSigningRequest(context: LinkContext) {
  const { document } = context.signature;
  const file = await getFile(context, requireFileKey(document));
  return {
    companyName: context.company.name,
    signerName: context.signerName,
    title: document.title,
    download: createDownload(context, file, document.title),
  };
}

export async function signByLink(context: LinkContext, input: { sha256: string; pngBase64: string }): Promise<void> {
  const pngBytes = Buffer.from(input.pngBase64, 'base64');
  requireMatchingHash(context.signature.document, input.sha256);
  requireDrawnSignature(pngBytes);
  const imageKey = await storeFile(context, 'signature', pngBytes);
  await recordResponse(context, context.signature, { status: 'signed', imageKey });
}

export function declineByLink(context: LinkContext, { reason }: { reason: string }): Promise<void> {
  return recordResponse(context, context.signature, { status: 'declined', declineReason: reason });
}
