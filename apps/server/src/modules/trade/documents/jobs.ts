import type { CompanyContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import type { Job } from '#platform/jobs/job.ts';
import { OPEN_DOCUMENT_STATUSES } from '@company-manager/contract';
import { appendTimelineEvent, selectDocumentRecords, selectSignatures } from './document-records.ts';
import { createSigningLink, SIGNING_LINK_LIFETIME_DAYS } from './signing-links.ts';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

async function sendSigningEmail(context: CompanyContext, signatureId: string, subjectPrefix: string): Promise<void> {
  const { documentId, contactId, signerName, email, status } = await selectSignatures(context)
    .where('signatures.id', '=', signatureId)
    .executeTakeFirstOrThrow();
  const document = await selectDocumentRecords(context)
    .select(selectName('members', 'documents.sentBy').as('senderName'))
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow();
  if (!email || status !== 'pending' || !OPEN_DOCUMENT_STATUSES.includes(document.status)) {
    return;
  }

  const instructions = contactId
    ? [
        'Open this link to read it, then sign or decline:',
        createSigningLink(context, signatureId, email),
        `The link works for up to ${SIGNING_LINK_LIFETIME_DAYS} days. Do not forward it: anyone who has it can sign in your name.`,
      ]
    : ['Open Documents in the Company Manager app to read it, then sign or decline.'];
  await context.services.mailer.sendMail({
    to: email,
    subject: `${subjectPrefix}: ${document.title}`.replace(/\s+/g, ' '),
    text: [
      `Hello ${signerName},`,
      `${document.senderName} of ${context.company.name} asks you to sign "${document.title}".`,
      ...instructions,
      ...(document.expiresAt ? [`The last day to sign is ${dateFormat.format(new Date(document.expiresAt))}.`] : []),
    ].join('\n\n'),
  });
}

export const sendSigningRequestJob: Job = {
  name: 'send_signing_request',
  run: (job) => job.runTransaction((context) => sendSigningEmail(context, job.recordId, 'Please sign')),
};

export const sendSigningReminderJob: Job = {
  name: 'send_signing_reminder',
  run: (job) => job.runTransaction((context) => sendSigningEmail(context, job.recordId, 'Reminder to sign')),
};

async function expireDocuments(context: CompanyContext): Promise<void> {
  const documents = await context.transaction
    .updateTable('documents')
    .set({ status: 'expired' })
    .where('expiresAt', '<', context.today)
    .where('status', 'not in', ['declined', 'expired'])
    .returning('id')
    .execute();
  for (const document of documents) {
    await appendTimelineEvent(context, { documentId: document.id, type: 'expired' });
  }
}

export const expireDocumentsJob: Job = {
  name: 'expire_documents',
  // Hourly, because each company's day ends at a different time.
  schedule: '1 * * * *',
  run: (job) => job.runTransaction(expireDocuments),
};
