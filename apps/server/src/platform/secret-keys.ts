import { createHmac } from 'node:crypto';
import type { Config } from './config.ts';

/** Derives a key from `JWT_SECRET`, so that a value signed for one `purpose` is invalid for every other. */
export function deriveSecretKey(config: Config, purpose: string): Buffer {
  return createHmac('sha256', config.JWT_SECRET).update(purpose).digest();
}
