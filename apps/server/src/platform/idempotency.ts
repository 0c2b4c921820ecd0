import { ApiError } from '@company-manager/contract';
import { createHash } from 'node:crypto';
import type { Actor } from './context.ts';

/**
 * Hashes a validated request body, whose key order the schema has fixed. The member is part of the hash, so that
 * repeating another member's request does not return their record.
 */
export function hashRequest(actor: Actor, body: object): Buffer {
  return createHash('sha256').update(actor.memberId).update(JSON.stringify(body)).digest();
}

export function requireSameRequest(storedHash: Buffer | null, requestHash: Buffer): void {
  if (!storedHash?.equals(requestHash)) {
    throw new ApiError('idempotency_conflict');
  }
}
