import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  amountSchema,
  codeSchema,
  createPageSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  queryBooleanSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

export const contactTypeSchema = v.picklist(['customer', 'supplier']);
export type ContactType = v.InferOutput<typeof contactTypeSchema>;

const contactSchema = v.object({
  id: v.string(),
  type: contactTypeSchema,
  name: v.string(),
  branchId: v.nullable(v.string()),
  taxId: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  email: v.nullable(v.string()),
  creditLimitMinor: v.nullable(v.number()),
  archived: v.boolean(),
  balanceMinor: v.pipe(v.number(), v.description('What a customer owes, or what a supplier is owed')),
});
export type Contact = v.InferOutput<typeof contactSchema>;

export const contactInputSchema = v.object({
  type: contactTypeSchema,
  name: nameSchema,
  branchId: v.nullish(idSchema),
  taxId: v.nullish(codeSchema),
  phone: v.nullish(codeSchema),
  email: v.nullish(emailSchema),
  creditLimitMinor: v.nullish(amountSchema),
});
export type ContactInput = v.InferOutput<typeof contactInputSchema>;

const contactUpdateSchema = v.partial(
  v.object({ ...v.omit(contactInputSchema, ['type']).entries, archived: v.boolean() }),
);
export type ContactUpdate = v.InferOutput<typeof contactUpdateSchema>;

const contactQuerySchema = v.object({
  ...listQuerySchema.entries,
  type: v.optional(contactTypeSchema),
  archived: v.optional(queryBooleanSchema, false),
});
export type ContactQuery = v.InferOutput<typeof contactQuerySchema>;

export const contactRoutes = {
  listContacts: {
    method: 'GET',
    path: '/contacts',
    summary: 'List customers and suppliers',
    query: contactQuerySchema,
    response: createPageSchema(contactSchema),
  },
  getContact: {
    method: 'GET',
    path: '/contacts/:id',
    summary: 'Read a contact',
    params: idParamsSchema,
    response: contactSchema,
  },
  createContact: {
    ...defineCreateRoute(contactInputSchema.entries),
    path: '/contacts',
    summary: 'Create a customer or supplier',
    response: contactSchema,
  },
  updateContact: {
    method: 'PATCH',
    path: '/contacts/:id',
    summary: 'Edit, archive or restore a contact',
    params: idParamsSchema,
    body: contactUpdateSchema,
    response: contactSchema,
  },
} satisfies RouteTable;

export interface ContactErrors {
  statement_too_long: { maxRowCount: number };
}
