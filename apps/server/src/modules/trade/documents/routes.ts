import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { documentRoutes } from '@company-manager/contract';
import { createDocument, deleteDocument, updateDocument } from './drafts.ts';
import { expireDocumentsJob, sendSigningReminderJob, sendSigningRequestJob } from './jobs.ts';
import { getDocument, getDocumentFile, getSignatureImages, listDocuments } from './read-documents.ts';
import { remindSigners, sendDocument, withdrawDocument } from './send-document.ts';
import { declineDocument, signDocument } from './sign-document.ts';
import { registerSigningPage } from './signing-page/routes.ts';

export const documentsModule: ServerModule = {
  routes: bindRoutes(documentRoutes, {
    listDocuments: (context, { query }) => listDocuments(context, query),
    getDocument: (context, { params }) => getDocument(context, params.id),
    getDocumentFile: (context, { params }) => getDocumentFile(context, params.id),
    getSignatureImages: (context, { params }) => getSignatureImages(context, params.id),
    createDocument: (context, { body }) => createDocument(context, body),
    updateDocument: (context, { params, body }) => updateDocument(context, params.id, body),
    deleteDocument: (context, { params }) => deleteDocument(context, params.id),
    sendDocument: (context, { params, body }) => sendDocument(context, params.id, body),
    remindSigners: (context, { params }) => remindSigners(context, params.id),
    withdrawDocument: (context, { params }) => withdrawDocument(context, params.id),
    signDocument: (context, { params, body }) => signDocument(context, params.id, body),
    declineDocument: (context, { params, body }) => declineDocument(context, params.id, body),
  }),
  jobs: [sendSigningRequestJob, sendSigningReminderJob, expireDocumentsJob],
  registerRawRoutes: registerSigningPage,
};
