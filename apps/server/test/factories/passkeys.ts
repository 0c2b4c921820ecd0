import { SoftwareAuthenticator } from '../../dev/software-authenticator.ts';

export async function buildRegistrationInput(client, authenticator = new SoftwareAuthenticator()) {
  const credential = await authenticator.createCredential(await client.callRoute('startPasskeyRegistration'));
  return { body: { name: 'Work phone', credential } };
}

export async function buildAuthenticationInput(client, authenticator) {
  return { body: { credential: await authenticator.getCredential(await client.callRoute('startPasskeySignIn')) } };
}

export async function registerPasskey(client) {
  const authenticator = new SoftwareAuthenticator();
  const passkey = await client.callRoute('registerPasskey', await buildRegistrationInput(client, authenticator));
  return { authenticator, passkey };
}
