import { ROLES } from '@company-manager/domain';
import * as v from 'valibot';
import { createPageSchema, idParamsSchema, listQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';

const memberNameSchema = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  status: v.picklist(['invited', 'active', 'left']),
});
export type MemberName = v.InferOutput<typeof memberNameSchema>;

export const memberRoutes = {
  listMemberNames: {
    method: 'GET',
    path: '/member-names',
    summary: 'List the names of the active and invited people whom the caller may choose',
    query: listQuerySchema,
    response: createPageSchema(memberNameSchema),
  },
  getMemberName: {
    method: 'GET',
    path: '/member-names/:id',
    summary: "Read a person's name",
    params: idParamsSchema,
    response: memberNameSchema,
  },
} satisfies RouteTable;

export type MemberErrors = object;
