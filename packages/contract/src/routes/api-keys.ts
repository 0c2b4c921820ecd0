import * as v from 'valibot';
import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { branchIdsSchema, branchNamesSchema, roleSchema } from './members.ts';

const apiKeySchema = v.object({
  id: v.string(),
  name: v.string(),
  role: roleSchema,
  branches: branchNamesSchema,
  secretSuffix: v.nullable(v.string()),
  createdAt: v.string(),
});
export type ApiKey = v.InferOutput<typeof apiKeySchema>;

const createdApiKeySchema = v.object({ ...apiKeySchema.entries, secret: v.string() });
export type CreatedApiKey = v.InferOutput<typeof createdApiKeySchema>;

export const apiKeyInputSchema = v.object({
  id: v.optional(idSchema),
  name: nameSchema,
  role: roleSchema,
  branchIds: v.optional(branchIdsSchema, []),
});
export type ApiKeyInput = v.InferOutput<typeof apiKeyInputSchema>;

export const apiKeyRoutes = {
  listApiKeys: {
    method: 'GET',
    path: '/api-keys',
    summary: 'List the API keys that have not been revoked',
    query: listQuerySchema,
    response: createPageSchema(apiKeySchema),
  },
  createApiKey: {
    method: 'POST',
    path: '/api-keys',
    summary: 'Create an API key. Only this response contains its secret',
    isIdempotent: true,
    body: apiKeyInputSchema,
    response: createdApiKeySchema,
  },
  revokeApiKey: {
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
