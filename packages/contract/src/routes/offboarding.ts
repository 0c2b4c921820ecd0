import { idParamsSchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { memberSchema } from './members.ts';

export const offboardingRoutes = {
  offboardMember: {
    method: 'POST',
    path: '/members/:id/offboard',
    summary: 'Mark a person as left, which ends their access and closes their open shift',
    params: idParamsSchema,
    response: memberSchema,
  },
} satisfies RouteTable;
