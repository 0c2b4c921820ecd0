import type { PublicContext, SystemContext } from '#platform/context.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';
import { deriveSecretKey } from '#platform/secret-keys.ts';
import { ApiError, type SessionInput, type SessionToken } from '@company-manager/contract';
import { DAY_MS, MINUTE_MS } from '@company-manager/domain';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { startSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;
// Together with MAX_FAILED_ATTEMPTS, these allow 100 guesses a day at one address's million possible codes.
const LIMITS_PER_ADDRESS = [
  { maxCodeCount: 20, windowMs: DAY_MS },
  { maxCodeCount: 5, windowMs: 15 * MINUTE_MS },
];

function hashCode(context: SystemContext, email: string, code: string): Buffer {
  return createHmac('sha256', deriveSecretKey(context.services.config, 'email-code'))
    .update(`${email}:${code}`)
    .digest();
}

async function enforceAddressLimits({ transaction, now }: SystemContext, email: string): Promise<void> {
  const recentCodes = await transaction
    .selectFrom('emailCodes')
    .select('createdAt')
    .where('email', '=', email)
    .orderBy('id', 'desc')
    .execute();
  for (const { maxCodeCount, windowMs } of LIMITS_PER_ADDRESS) {
    const oldestCountedCode = recentCodes[maxCodeCount - 1];
    const retryDelayMs = oldestCountedCode ? Date.parse(oldestCountedCode.createdAt) + windowMs - now.getTime() : 0;
    if (retryDelayMs > 0) {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(retryDelayMs / 1000) });
    }
  }
}

async function storeCode(context: SystemContext, email: string, code: string): Promise<{ id: number }> {
  const { transaction, now } = context;
  await acquireAdvisoryLock(context, `email-code:${email}`);
  await enforceAddressLimits(context, email);
  await transaction
    .deleteFrom('emailCodes')
    .where('createdAt', '<', new Date(now.getTime() - DAY_MS).toISOString())
    .execute();
  return transaction
    .insertInto('emailCodes')
    .values({ email, codeHash: hashCode(context, email, code), createdAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Treats every address alike, so the response does not reveal who has an account. */
export async function sendEmailCode(context: PublicContext, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { id } = await context.runSystemTransaction((systemContext) => storeCode(systemContext, email, code));
  try {
    await context.services.mailer.sendMail({
      to: email,
      subject: 'Your Company Manager sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`,
    });
  } catch (error) {
    context.services.logger.error({ reason: String(error) }, 'SMTP delivery of a sign-in code failed');
    // An undelivered code must not count towards the address's limit.
    await context.runSystemTransaction(({ transaction }) =>
      transaction.deleteFrom('emailCodes').where('id', '=', id).execute(),
    );
    throw new ApiError('service_unavailable');
  }
}

/** Checks `code` against the address's newest code, and records the attempt. */
async function consumeCode(context: SystemContext, email: string, code: string): Promise<boolean> {
  const storedCode = await context.transaction
    .selectFrom('emailCodes')
    .selectAll()
    .where('email', '=', email)
    .orderBy('id', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (
    !storedCode ||
    storedCode.isUsed ||
    storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPTS ||
    context.now.getTime() - Date.parse(storedCode.createdAt) > CODE_LIFETIME_MINUTES * MINUTE_MS
  ) {
    return false;
  }

  const isMatch = timingSafeEqual(storedCode.codeHash, hashCode(context, email, code));
  await context.transaction
    .updateTable('emailCodes')
    .set(isMatch ? { isUsed: true } : { failedAttemptCount: storedCode.failedAttemptCount + 1 })
    .where('id', '=', storedCode.id)
    .execute();
  return isMatch;
}

export async function signInWithEmailCode(context: PublicContext, input: SessionInput): Promise<SessionToken> {
  const sessionToken = await context.runSystemTransaction(async (systemContext) => {
    if (!(await consumeCode(systemContext, input.email, input.code))) {
      return null;
    }
    const user = await findOrCreateUser(systemContext, input.email);
    return startSession(systemContext, user.id, input.deviceName);
  });
  // Thrown after the commit, because a rollback would discard the failed attempt.
  if (!sessionToken) {
    throw new ApiError('invalid_code');
  }
  return sessionToken;
}
