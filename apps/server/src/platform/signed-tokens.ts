import { ApiError } from '@company-manager/contract';
import { createHmac, timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';
import type { Services } from './context.ts';
import { deriveSecretKey } from './secret-keys.ts';

/** A token of one type is invalid for every other. Its holder can read the payload, but cannot alter it. */
export interface TokenType<Payload> {
  name: string;
  lifetimeMs: number;
  payloadSchema: v.GenericSchema<unknown, Payload>;
}

const tokenQuerySchema = v.object({ token: v.string() });

function appendSignature({ config }: Services, typeName: string, claims: string): string {
  return `${claims}.${createHmac('sha256', deriveSecretKey(config, typeName)).update(claims).digest('hex')}`;
}

/** Returns the absolute URL of `path`, with `payload` in its `token` query parameter. */
export function createSignedUrl<Payload>(
  services: Services,
  path: string,
  type: TokenType<Payload>,
  payload: NoInfer<Payload>,
): string {
  const expiresAtMs = services.getCurrentTime().getTime() + type.lifetimeMs;
  const claims = Buffer.from(JSON.stringify([expiresAtMs, payload])).toString('base64url');
  return `${services.config.PUBLIC_URL}${path}?token=${appendSignature(services, type.name, claims)}`;
}

/** Returns the payload of a request's `query`. Throws `forbidden` for an altered token, or `link_expired`. */
export function verifySignedQuery<Payload>(services: Services, type: TokenType<Payload>, query: unknown): Payload {
  const token = v.is(tokenQuerySchema, query) ? query.token : '';
  const [claims = ''] = token.split('.');
  const actualToken = Buffer.from(token);
  const expectedToken = Buffer.from(appendSignature(services, type.name, claims));
  if (actualToken.length !== expectedToken.length || !timingSafeEqual(actualToken, expectedToken)) {
    throw new ApiError('forbidden');
  }

  const claimsSchema = v.pipe(v.string(), v.parseJson(), v.tuple([v.number(), type.payloadSchema]));
  const [expiresAtMs, payload] = v.parse(claimsSchema, Buffer.from(claims, 'base64url').toString());
  if (services.getCurrentTime().getTime() > expiresAtMs) {
    throw new ApiError('link_expired');
  }
  return payload;
}
