import { createNotFoundError } from '#platform/access.ts';
import type { SystemContext, UserContext } from '#platform/context.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  ApiError,
  type ListQuery,
  type Page,
  type Passkey,
  type PasskeyAuthentication,
  type PasskeyCreationOptions,
  type PasskeyRegistration,
  type PasskeyRequestOptions,
  type SessionToken,
} from '@company-manager/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from './passkey-challenges.ts';
import { getRelyingPartyId, listExpectedOrigins } from './relying-party.ts';
import { startSession } from './sessions.ts';

const AUTHENTICATOR_SELECTION = {
  residentKey: 'required',
  requireResidentKey: true,
  userVerification: 'required',
} as const;

function buildVerificationOptions<Credential extends { id: string }>(
  context: SystemContext,
  credential: Credential,
  userId: string | null,
) {
  return {
    response: { ...credential, rawId: credential.id, type: 'public-key' as const, clientExtensionResults: {} },
    expectedChallenge: (challenge: string) => consumeChallenge(context, challenge, userId),
    expectedOrigin: listExpectedOrigins(context.services.config),
    expectedRPID: getRelyingPartyId(context.services.config),
  };
}

/** The log has the reason, because a wrong origin usually means a missing certificate fingerprint. */
function rejectCredential({ services }: SystemContext, error: unknown): never {
  services.logger.warn({ reason: String(error) }, 'passkey verification failed');
  throw new ApiError('invalid_passkey');
}

function selectPasskeys({ transaction, user }: UserContext) {
  return transaction.selectFrom('passkeys').selectAll().where('userId', '=', user.id);
}

export function listPasskeys(context: UserContext, query: ListQuery): Promise<Page<Passkey>> {
  return fetchPage(selectPasskeys(context), query, { columns: ['createdAt', 'id'], direction: 'desc' });
}

export async function deletePasskey({ transaction, user }: UserContext, passkeyId: string): Promise<void> {
  await transaction
    .deleteFrom('passkeys')
    .where('id', '=', passkeyId)
    .where('userId', '=', user.id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function startPasskeyRegistration(context: UserContext): Promise<PasskeyCreationOptions> {
  const { user, services } = context;
  const rp = { id: getRelyingPartyId(services.config), name: 'Company Manager' };
  const options = await generateRegistrationOptions({
    rpID: rp.id,
    rpName: rp.name,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(context, options.challenge, user.id);

  const passkeys = await selectPasskeys(context).execute();
  return {
    ...options,
    rp,
    authenticatorSelection: AUTHENTICATOR_SELECTION,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ type: 'public-key', id: credentialId })),
  };
}

export async function registerPasskey(
  context: UserContext,
  { name, credential }: PasskeyRegistration,
): Promise<Passkey> {
  const { transaction, user, now } = context;
  const options = buildVerificationOptions(context, credential, user.id);
  const { registrationInfo } = await verifyRegistrationResponse(options).catch((error: unknown) =>
    rejectCredential(context, error),
  );
  if (registrationInfo?.credential.id !== credential.id) {
    throw new ApiError('invalid_passkey');
  }

  const { publicKey, counter } = registrationInfo.credential;
  return transaction
    .insertInto('passkeys')
    .values({
      userId: user.id,
      name,
      credentialId: credential.id,
      publicKey: Buffer.from(publicKey),
      signatureCount: counter,
      createdAt: now.toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('invalid_passkey'));
}

export async function startPasskeySignIn(context: SystemContext): Promise<PasskeyRequestOptions> {
  const rpId = getRelyingPartyId(context.services.config);
  const options = await generateAuthenticationOptions({ rpID: rpId, timeout: CHALLENGE_LIFETIME_MS });
  await storeChallenge(context, options.challenge, null);
  return { ...options, rpId, userVerification: 'required' };
}

export async function signInWithPasskey(
  context: SystemContext,
  { credential, deviceName }: PasskeyAuthentication,
): Promise<SessionToken> {
  const { transaction, now } = context;
  const passkey = await transaction
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credential.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('invalid_passkey'));
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...buildVerificationOptions(context, credential, null),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch((error: unknown) => rejectCredential(context, error));
  if (!verified) {
    throw new ApiError('invalid_passkey');
  }

  await transaction
    .updateTable('passkeys')
    .set({ signatureCount: authenticationInfo.newCounter, lastUsedAt: now.toISOString() })
    .where('id', '=', passkey.id)
    .execute();
  return startSession(context, passkey.userId, deviceName);
}
