import { buildCompanyInput, generateEmail, signInUser } from '../../factories/companies.ts';
import { buildAuthenticationInput, buildRegistrationInput, registerPasskey } from '../../factories/passkeys.ts';
import { ALLOWED, NOT_FOUND } from '../cases.ts';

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

export const expectations = {
  requestEmailCode: { ...ALLOWED, buildInput: () => ({ body: { email: generateEmail() } }) },
  createSession: { ...ALLOWED, buildInput: buildSessionInput },
  renewSession: ALLOWED,
  listSessions: ALLOWED,
  revokeSession: { ...NOT_FOUND, buildInput: ({ session }) => ({ params: session }) },
  startPasskeyRegistration: ALLOWED,
  registerPasskey: {
    otherOwner: 409,
    otherManager: 409,
    employee: 409,
    buildInput: ({ owner }) => buildRegistrationInput(owner),
  },
  listPasskeys: ALLOWED,
  startPasskeySignIn: ALLOWED,
  createPasskeySession: {
    ...ALLOWED,
    buildInput: ({ anonymous, authenticator }) => buildAuthenticationInput(anonymous, authenticator),
  },
  deletePasskey: { ...NOT_FOUND, buildInput: ({ passkey }) => ({ params: passkey }) },
  getCurrentUser: ALLOWED,
  createCompany: { ...ALLOWED, buildInput: () => ({ body: buildCompanyInput() }) },
  signOut: ALLOWED,
};
