import { PRICE_RULE_SCOPES } from '@company-manager/domain';
import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  amountSchema,
  createPageSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

const priceRuleSchema = v.object({
  id: v.string(),
  productId: v.string(),
  productName: v.string(),
  scope: v.picklist(PRICE_RULE_SCOPES),
  scopeId: v.string(),
  scopeName: v.string(),
  priceMinor: v.number(),
  validFrom: v.string(),
  validTo: v.nullable(v.string()),
});
export type PriceRule = v.InferOutput<typeof priceRuleSchema>;

export const priceRuleInputSchema = v.object({
  productId: idSchema,
  scope: v.picklist(PRICE_RULE_SCOPES),
  scopeId: idSchema,
  priceMinor: amountSchema,
  validFrom: dateSchema,
  validTo: v.nullish(dateSchema),
});
export type PriceRuleInput = v.InferOutput<typeof priceRuleInputSchema>;

const priceRuleUpdateSchema = v.partial(v.pick(priceRuleInputSchema, ['priceMinor', 'validFrom', 'validTo']));
export type PriceRuleUpdate = v.InferOutput<typeof priceRuleUpdateSchema>;

const priceRuleQuerySchema = v.object({
  ...listQuerySchema.entries,
  productId: v.optional(idSchema),
  scopeId: v.optional(idSchema),
});
export type PriceRuleQuery = v.InferOutput<typeof priceRuleQuerySchema>;

export const priceRuleRoutes = {
  listPriceRules: {
    method: 'GET',
    path: '/price-rules',
    summary: 'List customer and agent prices, newest first',
    query: priceRuleQuerySchema,
    response: createPageSchema(priceRuleSchema),
  },
  getPriceRule: {
    method: 'GET',
    path: '/price-rules/:id',
    summary: 'Read a price rule',
    params: idParamsSchema,
    response: priceRuleSchema,
  },
  createPriceRule: {
    ...defineCreateRoute(priceRuleInputSchema.entries),
    path: '/price-rules',
    summary: 'Create a customer or agent price',
    response: priceRuleSchema,
  },
  updatePriceRule: {
    method: 'PATCH',
    path: '/price-rules/:id',
    summary: 'Edit the price or validity dates of a rule',
    params: idParamsSchema,
    body: priceRuleUpdateSchema,
    response: priceRuleSchema,
  },
  deletePriceRule: {
    method: 'DELETE',
    path: '/price-rules/:id',
    summary: 'Delete a price rule',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
