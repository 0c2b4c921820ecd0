import { resolveUser } from '#modules/core/auth';
import { resolveActor } from '#modules/core/organisation';
import { handleError } from '#platform/http/error-handler.ts';
import { registerOpenApi } from '#platform/http/openapi.ts';
import { registerRoute } from '#platform/http/register-route.ts';
import type { ServerDependencies } from '#platform/module.ts';
import { ApiError } from '@company-manager/contract';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { serverModules } from './modules/index.ts';

const MAX_JSON_BYTES = 1024 * 1024;
// A request that is sent while the server closes an idle connection fails. Phones and proxies keep one for up to 10
// minutes, so with a longer timeout they close it first.
const KEEP_ALIVE_TIMEOUT_MS = 620_000;

export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, logger } = dependencies.services;
  const loggerInstance: FastifyBaseLogger = logger;
  const server = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });

  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  // A URL can hold a signed token or search text, so the log has the route pattern instead.
  server.addHook('onResponse', async ({ log, method, routeOptions, ip }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, ip, statusCode, durationMs: Math.round(elapsedTime) }, 'request');
  });
  await server.register(helmet);
  // Requests carry a bearer token and no cookie, so another origin gains nothing from the user's browser.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  await registerOpenApi(server);

  server.get('/health', async () => {
    await sql`select 1`.execute(dependencies.database);
    return { status: 'ok' };
  });
  for (const serverModule of serverModules) {
    for (const boundRoute of serverModule.routes) {
      registerRoute(server, boundRoute, dependencies, { resolveUser, resolveActor });
    }
    await server.register(async (scope) => serverModule.registerRawRoutes?.(scope, dependencies));
  }
  return server;
}
