import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  createPageSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  noteSchema,
  queryBooleanSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { fileDownloadSchema } from './files.ts';

const MAX_SIGNER_COUNT = 20;

const documentKindSchema = v.picklist(['contract', 'licence', 'other'], 'Choose one');
export type DocumentKind = v.InferOutput<typeof documentKindSchema>;
export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  contract: 'Contract',
  licence: 'Licence',
  other: 'Other',
};

const documentStatusSchema = v.picklist(['draft', 'sent', 'partially_signed', 'signed', 'declined', 'expired']);
export type DocumentStatus = v.InferOutput<typeof documentStatusSchema>;
export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partially_signed: 'Partially signed',
  signed: 'Signed',
  declined: 'Declined',
  expired: 'Expired',
};

/** The statuses in which a pending signer can respond. */
export const OPEN_DOCUMENT_STATUSES: DocumentStatus[] = ['sent', 'partially_signed'];

const documentSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  kind: documentKindSchema,
  status: documentStatusSchema,
  isWithdrawn: v.pipe(v.boolean(), v.description('The status is declined because the company withdrew the document')),
  branchId: v.nullable(v.string()),
  branchName: v.nullable(v.string()),
  fileKey: v.nullable(v.string()),
  sha256: v.nullable(v.string()),
  expiresAt: v.nullable(v.string()),
  sentBy: v.nullable(v.string()),
  expiresSoon: v.boolean(),
  awaitingMySignature: v.boolean(),
  canManage: v.boolean(),
});
export type DocumentSummary = v.InferOutput<typeof documentSummarySchema>;

const signatureSchema = v.object({
  id: v.string(),
  signerMemberId: v.nullable(v.string()),
  contactId: v.nullable(v.string()),
  signerName: v.string(),
  hasEmail: v.boolean(),
  status: v.picklist(['pending', 'signed', 'declined']),
  signedAt: v.nullable(v.string()),
  declineReason: v.nullable(v.string()),
  witnessName: v.pipe(v.nullable(v.string()), v.description('The member on whose phone a contact responded in person')),
});
export type Signature = v.InferOutput<typeof signatureSchema>;

const documentEventSchema = v.object({
  id: v.number(),
  type: v.picklist([
    'created',
    'file_attached',
    'sent',
    'reminded',
    'signed',
    'declined',
    'withdrawn',
    'completed',
    'expired',
  ]),
  at: v.string(),
  actorName: v.nullable(v.string()),
  signatureId: v.nullable(v.string()),
});
export type DocumentEvent = v.InferOutput<typeof documentEventSchema>;

const documentDetailSchema = v.object({
  ...documentSummarySchema.entries,
  signatures: v.array(signatureSchema),
  timeline: v.array(documentEventSchema),
});
export type DocumentDetail = v.InferOutput<typeof documentDetailSchema>;

const signatureImageSchema = v.object({ signatureId: v.string(), pngBase64: v.string() });
export type SignatureImage = v.InferOutput<typeof signatureImageSchema>;

const documentQuerySchema = v.object({
  ...listQuerySchema.entries,
  kind: v.optional(documentKindSchema),
  status: v.optional(documentStatusSchema),
  branch: v.optional(idSchema),
  expiresSoon: v.optional(queryBooleanSchema),
  awaitingMySignature: v.optional(queryBooleanSchema),
});
export type DocumentQuery = v.InferOutput<typeof documentQuerySchema>;

export const documentInputSchema = v.object({
  title: nameSchema,
  kind: documentKindSchema,
  branchId: v.nullish(idSchema),
  fileKey: v.optional(idSchema),
  expiresAt: v.nullish(dateSchema),
});
export type DocumentInput = v.InferOutput<typeof documentInputSchema>;

const signerSchema = v.union(
  [
    v.object({ memberId: idSchema, contactId: v.optional(v.null()) }),
    v.object({ memberId: v.optional(v.null()), contactId: idSchema }),
  ],
  'Choose a person or a contact',
);
export type SignerInput = v.InferOutput<typeof signerSchema>;

export const sendDocumentInputSchema = v.object({
  signers: v.pipe(
    v.array(signerSchema, 'Add at least one signer'),
    v.minLength(1, 'Add at least one signer'),
    v.maxLength(MAX_SIGNER_COUNT, `Add at most ${MAX_SIGNER_COUNT} signers`),
    v.check(
      (signers) => new Set(signers.map(({ memberId, contactId }) => memberId ?? contactId)).size === signers.length,
      'Add each signer only once',
    ),
  ),
  expiresAt: v.nullish(dateSchema),
});
export type SendDocumentInput = v.InferOutput<typeof sendDocumentInputSchema>;

export const sha256Schema = v.pipe(
  v.string(),
  v.regex(/^[\da-fA-F]{64}$/, 'Expected 64 hexadecimal digits'),
  v.toLowerCase(),
);
const inPersonContactSchema = v.pipe(
  v.optional(idSchema),
  v.description("A contact who responds on the caller's phone"),
);

const signInputSchema = v.object({ sha256: sha256Schema, imageKey: idSchema, contactId: inPersonContactSchema });
export type SignDocumentInput = v.InferOutput<typeof signInputSchema>;

const declineInputSchema = v.object({ reason: noteSchema, contactId: inPersonContactSchema });
export type DeclineDocumentInput = v.InferOutput<typeof declineInputSchema>;

const documentAction = { method: 'POST', params: idParamsSchema, response: documentDetailSchema } as const;

export const documentRoutes = {
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'List documents, newest first, or by expiry with expiresSoon',
    query: documentQuerySchema,
    response: createPageSchema(documentSummarySchema),
  },
  getDocument: {
    ...documentAction,
    method: 'GET',
    path: '/documents/:id',
    summary: 'Get a document with its signatures and timeline',
  },
  getDocumentFile: {
    method: 'GET',
    path: '/documents/:id/file',
    summary: "Get a signed download URL for a document's file",
    params: idParamsSchema,
    response: fileDownloadSchema,
  },
  getSignatureImages: {
    method: 'GET',
    path: '/documents/:id/signature-images',
    summary: "Get a document's drawn signatures",
    params: idParamsSchema,
    response: v.object({ images: v.array(signatureImageSchema) }),
  },
  createDocument: {
    ...defineCreateRoute(documentInputSchema.entries),
    path: '/documents',
    summary: 'Create a draft document',
    response: documentDetailSchema,
  },
  updateDocument: {
    ...documentAction,
    method: 'PATCH',
    path: '/documents/:id',
    summary: 'Edit an unsent document, or attach its file',
    body: v.partial(documentInputSchema),
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete an unsent document',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  sendDocument: {
    ...documentAction,
    path: '/documents/:id/send',
    summary: 'Freeze a document and email its signers',
    body: sendDocumentInputSchema,
  },
  remindSigners: { ...documentAction, path: '/documents/:id/remind', summary: 'Email the pending signers again' },
  withdrawDocument: {
    ...documentAction,
    path: '/documents/:id/withdraw',
    summary: 'Withdraw a document whose signatures are pending',
    isIdempotent: true,
  },
  signDocument: {
    ...documentAction,
    path: '/documents/:id/sign',
    summary: 'Sign a document. sha256 is the hash of the bytes that the signer saw',
    body: signInputSchema,
  },
  declineDocument: {
    ...documentAction,
    path: '/documents/:id/decline',
    summary: 'Decline to sign a document',
    body: declineInputSchema,
  },
} satisfies RouteTable;

export interface DocumentErrors {
  document_already_sent: object;
  document_file_missing: object;
  document_expired: object;
  document_withdrawn: object;
  document_not_open: { status: DocumentStatus };
  signature_not_pending: object;
  hash_mismatch: object;
  empty_signature: object;
}
