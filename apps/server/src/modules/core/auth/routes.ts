import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { authRoutes, passkeyRoutes } from '@company-manager/contract';
import { sendEmailCode, signInWithEmailCode } from './email-codes.ts';
import {
  deletePasskey,
  listPasskeys,
  registerPasskey,
  signInWithPasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './passkeys.ts';
import { registerAssociationFiles } from './relying-party.ts';
import { listSessions, renewSession, revokeCurrentSession, revokeSession } from './sessions.ts';

export const authModule: ServerModule = {
  routes: [
    ...bindRoutes(authRoutes, {
      requestEmailCode: (context, { body }) => sendEmailCode(context, body.email),
      createSession: (context, { body }) => signInWithEmailCode(context, body),
      renewSession,
      signOut: revokeCurrentSession,
      listSessions: (context, { query }) => listSessions(context, query),
      revokeSession: (context, { params }) => revokeSession(context, params.id),
    }),
    ...bindRoutes(passkeyRoutes, {
      startPasskeyRegistration,
      registerPasskey: (context, { body }) => registerPasskey(context, body),
      listPasskeys: (context, { query }) => listPasskeys(context, query),
      deletePasskey: (context, { params }) => deletePasskey(context, params.id),
      startPasskeySignIn: (context) => context.runSystemTransaction(startPasskeySignIn),
      createPasskeySession: (context, { body }) =>
        context.runSystemTransaction((systemContext) => signInWithPasskey(systemContext, body)),
    }),
  ],
  registerRawRoutes: registerAssociationFiles,
};
