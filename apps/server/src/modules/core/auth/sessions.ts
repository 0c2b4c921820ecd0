import { createNotFoundError } from '#platform/access.ts';
import type { SystemContext, UserContext } from '#platform/context.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { Credentials } from '#platform/http/register-route.ts';
import { deriveSecretKey } from '#platform/secret-keys.ts';
import { ApiError, type DeviceSession, type ListQuery, type Page, type SessionToken } from '@company-manager/contract';
import { DAY_MS } from '@company-manager/domain';
import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { LruMap } from 'toad-cache';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
const MAX_CACHED_TOKEN_COUNT = 2000;

interface SessionClaims {
  sid: string;
  exp: number;
}

// Verifying a signature through Web Crypto takes about a tenth of a sale's CPU time.
const claimsByToken = new LruMap<SessionClaims>(MAX_CACHED_TOKEN_COUNT);

function calculateSessionTimes(now: Date): { renewedAt: string; expiresAt: string } {
  return { renewedAt: now.toISOString(), expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS).toISOString() };
}

async function signSessionToken(
  context: SystemContext,
  session: { id: string; userId: string; expiresAt: string },
): Promise<SessionToken> {
  const token = await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt(context.now)
    .setExpirationTime(new Date(session.expiresAt))
    .sign(deriveSecretKey(context.services.config, 'session'));
  return { token, expiresAt: session.expiresAt };
}

async function verifyClaims({ services, now }: SystemContext, token: string): Promise<SessionClaims> {
  try {
    const key = deriveSecretKey(services.config, 'session');
    const { payload } = await jwtVerify<SessionClaims>(token, key, {
      algorithms: ['HS256'],
      requiredClaims: ['exp'],
      currentDate: now,
    });
    return payload;
  } catch {
    throw new ApiError('unauthenticated');
  }
}

/** Returns the token's session id. The caller must check that the session has not been revoked. */
export async function verifySessionToken(context: SystemContext, token: string): Promise<string> {
  const claims = claimsByToken.get(token) ?? (await verifyClaims(context, token));
  claimsByToken.set(token, claims);
  if (claims.exp * 1000 <= context.now.getTime()) {
    throw new ApiError('unauthenticated');
  }
  return claims.sid;
}

export async function resolveUser(context: SystemContext, { token }: Credentials): Promise<UserContext> {
  const user = await context.transaction
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'sessions.id as sessionId'])
    .where('sessions.id', '=', await verifySessionToken(context, token))
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return { ...context, user };
}

export async function startSession(context: SystemContext, userId: string, deviceName?: string): Promise<SessionToken> {
  const { transaction, now } = context;
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<', now.toISOString())
    .execute();
  const session = await transaction
    .insertInto('sessions')
    .values({ userId, deviceName, createdAt: now.toISOString(), ...calculateSessionTimes(now) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return signSessionToken(context, session);
}

export async function renewSession(context: UserContext): Promise<SessionToken> {
  const session = await context.transaction
    .updateTable('sessions')
    .set(calculateSessionTimes(context.now))
    .where('id', '=', context.user.sessionId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return signSessionToken(context, session);
}

export async function revokeCurrentSession(context: UserContext): Promise<void> {
  await context.transaction.deleteFrom('sessions').where('id', '=', context.user.sessionId).execute();
}

export function listSessions({ transaction, user, now }: UserContext, query: ListQuery): Promise<Page<DeviceSession>> {
  const sessions = transaction
    .selectFrom('sessions')
    .selectAll()
    .select(sql<boolean>`id = ${user.sessionId}`.as('isCurrent'))
    .where('userId', '=', user.id)
    .where('expiresAt', '>', now.toISOString());
  return fetchPage(sessions, query, { columns: ['createdAt', 'id'], direction: 'desc' });
}

export async function revokeSession({ transaction, user }: UserContext, sessionId: string): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', user.id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
