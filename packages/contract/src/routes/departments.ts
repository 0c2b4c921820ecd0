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

export interface DepartmentErrors {
  staff_group_in_use: { memberCount: number };
}

/** A staff group is a department or a position. Both are a name within one branch. */
export type StaffGroupTable = 'departments' | 'positions';

const staffGroupSchema = v.object({
  id: v.string(),
  name: v.string(),
  branchId: v.string(),
  branchName: v.string(),
  memberCount: v.pipe(v.number(), v.description('Active and invited people')),
});
export type StaffGroup = v.InferOutput<typeof staffGroupSchema>;

export const staffGroupInputSchema = v.object({ branchId: idSchema, name: nameSchema });
export type StaffGroupInput = v.InferOutput<typeof staffGroupInputSchema>;

const staffGroupQuerySchema = v.object({ ...listQuerySchema.entries, branchId: v.optional(idSchema) });
export type StaffGroupQuery = v.InferOutput<typeof staffGroupQuerySchema>;

const listRoute = {
  method: 'GET',
  query: staffGroupQuerySchema,
  response: createPageSchema(staffGroupSchema),
} as const;
const readRoute = { method: 'GET', params: idParamsSchema, response: staffGroupSchema } as const;
const createRoute = { ...defineCreateRoute(staffGroupInputSchema.entries), response: staffGroupSchema } as const;
const renameRoute = { ...readRoute, method: 'PATCH', body: v.pick(staffGroupInputSchema, ['name']) } as const;
const deleteRoute = { method: 'DELETE', params: idParamsSchema, response: emptyResponseSchema } as const;

export const departmentRoutes = {
  listDepartments: { ...listRoute, path: '/departments', summary: 'List departments' },
  getDepartment: { ...readRoute, path: '/departments/:id', summary: 'Read a department' },
  createDepartment: { ...createRoute, path: '/departments', summary: 'Add a department to a branch' },
  updateDepartment: { ...renameRoute, path: '/departments/:id', summary: 'Rename a department' },
  deleteDepartment: { ...deleteRoute, path: '/departments/:id', summary: 'Delete a department that has no people' },
  listPositions: { ...listRoute, path: '/positions', summary: 'List positions' },
  getPosition: { ...readRoute, path: '/positions/:id', summary: 'Read a position' },
  createPosition: { ...createRoute, path: '/positions', summary: 'Add a position to a branch' },
  updatePosition: { ...renameRoute, path: '/positions/:id', summary: 'Rename a position, also for its holders' },
  deletePosition: { ...deleteRoute, path: '/positions/:id', summary: 'Delete a position that nobody holds' },
} satisfies RouteTable;
