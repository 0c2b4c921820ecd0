import { buildCompanyInput, generateEmail, signInUser } from '../../factories/companies.ts';
import { buildAuthenticationInput, buildRegistrationInput, registerPasskey } from '../../factories/passkeys.ts';

export async function createFixtures({ server, owner }) {
  await signInUser(server, (await owner.callRoute('getCurrentUser')).email);
  const { items: sessions } = await owner.callRoute('listSessions');
  return { ...(await registerPasskey(owner)), session: sessions.find((session) => !session.isCurrent) };
}

async function buildSessionInput({ server, anonymous }) {
  const email = generateEmail();
  await anonymous.callRoute('requestEmailCode', { body: { email } });
  return { body: { email, code: server.mailer.getSignInCode(email) } };
}

const anyUser = { otherOwner: 200, otherManager: 200, employee: 200 };
const sameUser = { otherOwner: 404, otherManager: 404, employee: 404 };

export const expectations = {
  requestEmailCode: { ...anyUser, buildInput: () => ({ body: { email: generateEmail() } }) },
  createSession: { ...anyUser, buildInput: buildSessionInput },
  renewSession: anyUser,
  listSessions: anyUser,
  revokeSession: { ...sameUser, buildInput: ({ session }) => ({ params: session }) },
  startPasskeyRegistration: anyUser,
  registerPasskey: {
    otherOwner: 409,
    otherManager: 409,
    employee: 409,
    buildInput: ({ owner }) => buildRegistrationInput(owner),
  },
  listPasskeys: anyUser,
  startPasskeySignIn: anyUser,
  createPasskeySession: {
    ...anyUser,
    buildInput: ({ anonymous, authenticator }) => buildAuthenticationInput(anonymous, authenticator),
  },
  deletePasskey: { ...sameUser, buildInput: ({ passkey }) => ({ params: passkey }) },
  getCurrentUser: anyUser,
  createCompany: { ...anyUser, buildInput: () => ({ body: buildCompanyInput() }) },
  signOut: anyUser,
};
