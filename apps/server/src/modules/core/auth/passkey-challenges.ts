import type { SystemContext } from '#platform/context.ts';
import { MINUTE_MS } from '@company-manager/domain';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `userId` is the user who registers a passkey, or null for a sign-in. */
export async function storeChallenge(
  { transaction, now }: SystemContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + CHALLENGE_LIFETIME_MS).toISOString();
  await transaction.deleteFrom('passkeyChallenges').where('expiresAt', '<', now.toISOString()).execute();
  await transaction.insertInto('passkeyChallenges').values({ challenge, userId, expiresAt }).execute();
}

/** Deletes the challenge, and returns whether it was issued for `userId` and has not expired. */
export async function consumeChallenge(
  { transaction, now }: SystemContext,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>=', now.toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
