import { ApiError, type Route } from '@company-manager/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { PublicContext, RequestContext, SystemContext, UserContext } from '../context.ts';
import { runSystemTransaction } from '../database/transactions.ts';
import type { ServerDependencies } from '../module.ts';
import { createOnce } from '../stored-responses.ts';
import type { BoundRoute } from './bind-routes.ts';
import { describeRoute } from './openapi.ts';
import { parseRequestValue } from './parse-request-value.ts';

// Per client address and route. It is high enough for a whole shop that signs in from one address.
const PUBLIC_RATE_LIMIT = { max: 300, timeWindow: '10 minutes' };
const createInputSchema = v.object({ body: v.object({ id: v.optional(v.string()) }) });

export interface Credentials {
  token: string;
  companyId: string | undefined;
}

export interface Authenticator {
  resolveUser(context: SystemContext, credentials: Credentials): Promise<UserContext>;
  resolveActor(context: SystemContext, credentials: Credentials): Promise<RequestContext>;
}

function readCredentials({ headers }: FastifyRequest): Credentials {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthenticated');
  }
  return { token, companyId: headers['x-company-id']?.toString().toLowerCase() };
}

function parseInput(route: Route, request: FastifyRequest): object {
  return {
    params: route.params && parseRequestValue(route.params, request.params),
    query: route.query && parseRequestValue(route.query, request.query),
    body: route.body && parseRequestValue(route.body, request.body ?? {}),
  };
}

export function registerRoute(
  server: FastifyInstance,
  { name, route, handleRequest }: BoundRoute,
  dependencies: ServerDependencies,
  authenticator: Authenticator,
): void {
  function runPublicHandler(request: FastifyRequest): unknown {
    const context: PublicContext = {
      services: dependencies.services,
      now: dependencies.services.getCurrentTime(),
      runSystemTransaction: (callback) => runSystemTransaction(dependencies, callback),
    };
    return handleRequest(context, parseInput(route, request));
  }

  function runCreateHandler(context: UserContext | RequestContext, input: object): Promise<unknown> {
    const clientId = v.parse(createInputSchema, input).body.id;
    return createOnce(context, clientId, { name, input }, async () =>
      v.parse(route.response, await handleRequest(context, input)),
    );
  }

  function runAuthenticatedHandler(request: FastifyRequest): Promise<unknown> {
    const credentials = readCredentials(request);
    const isRead = route.method === 'GET';
    return runSystemTransaction(
      { services: dependencies.services, database: isRead ? dependencies.database : dependencies.writeDatabase },
      async (systemContext) => {
        const context =
          route.access === 'user'
            ? await authenticator.resolveUser(systemContext, credentials)
            : await authenticator.resolveActor(systemContext, credentials);
        const input = parseInput(route, request);
        return route.storesResponse ? runCreateHandler(context, input) : handleRequest(context, input);
      },
      // The queries of one report must see one snapshot, or its totals would disagree during posting.
      isRead ? 'repeatable read' : 'read committed',
    );
  }

  const isPublic = route.access === 'public';
  server.route({
    method: route.method,
    url: route.path,
    config: {
      rateLimit: isPublic && PUBLIC_RATE_LIMIT,
      swaggerTransform: ({ url }) => ({ url, schema: describeRoute(name, route) }),
    },
    async handler(request) {
      const result = await (isPublic ? runPublicHandler(request) : runAuthenticatedHandler(request));
      // Parsing removes every property that the schema does not list.
      return v.parse(route.response, result ?? {});
    },
  });
}
