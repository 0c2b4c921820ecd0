import type { Route } from '@company-manager/contract';
import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as v from 'valibot';

const errorSchema = v.looseObject({ error: v.string() });
const memberHeadersSchema = v.object({ 'X-Company-Id': v.optional(v.pipe(v.string(), v.uuid())) });

// JSON Schema cannot express custom checks and transformations, so they are left out.
function convertSchema(schema: v.GenericSchema | undefined): unknown {
  return schema && toJsonSchema(schema, { typeMode: 'input', errorMode: 'ignore' });
}

export function describeRoute(name: string, route: Route): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    headers: route.access ? undefined : convertSchema(memberHeadersSchema),
    params: convertSchema(route.params),
    querystring: convertSchema(route.query),
    body: convertSchema(route.body),
    response: { 200: convertSchema(route.response), default: convertSchema(errorSchema) },
  };
}

export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Company Manager', version: '0.1.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  server.get('/openapi.json', () => server.swagger());
}
