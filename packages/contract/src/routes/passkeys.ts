import * as v from 'valibot';
import { createPageSchema, emptyResponseSchema, idParamsSchema, nameSchema, pageQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { sessionTokenSchema } from './auth.ts';

export interface PasskeyErrors {
  invalid_passkey: object;
}

const base64UrlSchema = v.pipe(v.string(), v.maxLength(32_768), v.regex(/^[\w-]+$/, 'Use base64url'));

const creationOptionsSchema = v.object({
  challenge: v.string(),
  rp: v.object({ id: v.string(), name: v.string() }),
  user: v.object({ id: v.string(), name: v.string(), displayName: v.string() }),
  pubKeyCredParams: v.array(v.object({ type: v.literal('public-key'), alg: v.number() })),
  excludeCredentials: v.array(v.object({ type: v.literal('public-key'), id: v.string() })),
  authenticatorSelection: v.object({
    residentKey: v.literal('required'),
    requireResidentKey: v.boolean(),
    userVerification: v.literal('required'),
  }),
  timeout: v.optional(v.number()),
});
export type PasskeyCreationOptions = v.InferOutput<typeof creationOptionsSchema>;

const requestOptionsSchema = v.object({
  challenge: v.string(),
  rpId: v.string(),
  userVerification: v.literal('required'),
  timeout: v.optional(v.number()),
});
export type PasskeyRequestOptions = v.InferOutput<typeof requestOptionsSchema>;

const registrationSchema = v.object({
  name: nameSchema,
  credential: v.object({
    id: v.pipe(base64UrlSchema, v.maxLength(1364)),
    response: v.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
  }),
});
export type PasskeyRegistration = v.InferOutput<typeof registrationSchema>;

const authenticationSchema = v.object({
  deviceName: v.optional(nameSchema),
  credential: v.object({
    id: base64UrlSchema,
    response: v.object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
});
export type PasskeyAuthentication = v.InferOutput<typeof authenticationSchema>;

const passkeySchema = v.object({
  id: v.string(),
  name: v.string(),
  createdAt: v.string(),
  lastUsedAt: v.nullable(v.string()),
});
export type Passkey = v.InferOutput<typeof passkeySchema>;

export const passkeyRoutes = {
  startPasskeyRegistration: {
    method: 'POST',
    path: '/auth/passkeys/registration-options',
    summary: 'Create the WebAuthn options for a new passkey',
    access: 'user',
    response: creationOptionsSchema,
  },
  registerPasskey: {
    method: 'POST',
    path: '/auth/passkeys',
    summary: 'Verify and store a new passkey',
    access: 'user',
    body: registrationSchema,
    response: passkeySchema,
  },
  listPasskeys: {
    method: 'GET',
    path: '/auth/passkeys',
    summary: "List the caller's passkeys",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(passkeySchema),
  },
  deletePasskey: {
    method: 'DELETE',
    path: '/auth/passkeys/:id',
    summary: 'Remove a passkey',
    access: 'user',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkeys/authentication-options',
    summary: 'Create the WebAuthn options for a sign-in',
    access: 'public',
    response: requestOptionsSchema,
  },
  createPasskeySession: {
    method: 'POST',
    path: '/auth/passkeys/sessions',
    summary: 'Exchange a passkey assertion for a token',
    access: 'public',
    body: authenticationSchema,
    response: sessionTokenSchema,
  },
} satisfies RouteTable;
