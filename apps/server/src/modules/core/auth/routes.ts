import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { authRoutes } from '@company-manager/contract';
import { sendEmailCode, signInWithEmailCode } from './email-codes.ts';
import { renewSession, revokeCurrentSession } from './sessions.ts';

export const authModule: ServerModule = {
  routes: bindRoutes(authRoutes, {
    requestEmailCode: (context, { body }) => sendEmailCode(context, body.email),
    createSession: (context, { body }) => signInWithEmailCode(context, body),
    renewSession,
    signOut: revokeCurrentSession,
  }),
};
