import * as v from 'valibot';
import {
  createPageSchema,
  emailSchema,
  emptyResponseSchema,
  idParamsSchema,
  nameSchema,
  pageQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

export const emailCodeInputSchema = v.object({ email: emailSchema });

export const sessionInputSchema = v.object({
  email: emailSchema,
  code: v.pipe(v.string('Enter the 6-digit code'), v.trim(), v.regex(/^\d{6}$/, 'Enter the 6-digit code')),
  deviceName: v.optional(nameSchema),
});
export type SessionInput = v.InferOutput<typeof sessionInputSchema>;

export const sessionTokenSchema = v.object({ token: v.string(), expiresAt: v.string() });
export type SessionToken = v.InferOutput<typeof sessionTokenSchema>;

const deviceSessionSchema = v.object({
  id: v.string(),
  deviceName: v.nullable(v.string()),
  createdAt: v.string(),
  renewedAt: v.string(),
  isCurrent: v.boolean(),
});
export type DeviceSession = v.InferOutput<typeof deviceSessionSchema>;

export const authRoutes = {
  requestEmailCode: {
    method: 'POST',
    path: '/auth/email-codes',
    summary: 'Email a one-time sign-in code',
    access: 'public',
    body: emailCodeInputSchema,
    response: emptyResponseSchema,
  },
  createSession: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange an emailed code for a token',
    access: 'public',
    body: sessionInputSchema,
    response: sessionTokenSchema,
  },
  renewSession: {
    method: 'POST',
    path: '/auth/sessions/current/renew',
    summary: 'Extend the current session and return a new token',
    access: 'user',
    isIdempotent: true,
    response: sessionTokenSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'Revoke the current session and all its tokens',
    access: 'user',
    response: emptyResponseSchema,
  },
  listSessions: {
    method: 'GET',
    path: '/auth/sessions',
    summary: "List the caller's signed-in devices",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(deviceSessionSchema),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/auth/sessions/:id',
    summary: "Sign out one of the caller's devices",
    access: 'user',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
