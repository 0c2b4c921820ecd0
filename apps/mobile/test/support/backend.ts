import { ApiClient, createFetchTransport } from '../../../server/dev/api-client.ts';
import { RecordingMailer } from '../../../server/dev/recording-mailer.ts';

async function fetchMailer() {
  const mailer = new RecordingMailer();
  mailer.messages.push(...(await (await fetch(process.env.TEST_INBOX_URL)).json()));
  return mailer;
}

function generateClientAddress() {
  return `127.${Array.from({ length: 3 }, () => Math.floor(Math.random() * 254) + 1).join('.')}`;
}

/** The real server, in the form that the server's test factories take. */
export const backend = {
  // Each client has its own address, and so its own rate limit.
  createClient: () =>
    new ApiClient(createFetchTransport(process.env.TEST_SERVER_URL), { 'x-forwarded-for': generateClientAddress() }),
  mailer: {
    getSignInCode: async (email) => (await fetchMailer()).getSignInCode(email),
    getLastMessage: async (email) => (await fetchMailer()).getLastMessage(email),
  },
};
