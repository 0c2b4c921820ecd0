import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

export interface BranchErrors {
  branch_cycle: object;
  /** The names of what blocks the deletion. `warehouses` are those that hold stock. */
  branch_in_use: { members: string[]; posUnits: string[]; warehouses: string[]; childBranches: string[] };
}

const branchSchema = v.object({
  id: v.string(),
  name: v.string(),
  parentId: v.nullable(v.string()),
});
export type Branch = v.InferOutput<typeof branchSchema>;

export const branchInputSchema = v.object({ name: nameSchema, parentId: v.nullish(idSchema) });
export type BranchInput = v.InferOutput<typeof branchInputSchema>;

export const branchRoutes = {
  listBranches: {
    method: 'GET',
    path: '/branches',
    summary: 'List branches',
    query: listQuerySchema,
    response: createPageSchema(branchSchema),
  },
  getBranch: {
    method: 'GET',
    path: '/branches/:id',
    summary: 'Read a branch',
    params: idParamsSchema,
    response: branchSchema,
  },
  createBranch: {
    ...defineCreateRoute(branchInputSchema.entries),
    path: '/branches',
    summary: 'Create a branch',
    response: branchSchema,
  },
  updateBranch: {
    method: 'PATCH',
    path: '/branches/:id',
    summary: 'Rename a branch or set its parent',
    params: idParamsSchema,
    body: v.partial(branchInputSchema),
    response: branchSchema,
  },
  deleteBranch: {
    method: 'DELETE',
    path: '/branches/:id',
    summary: 'Delete a branch that has no members, active points of sale, stock or child branches',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
