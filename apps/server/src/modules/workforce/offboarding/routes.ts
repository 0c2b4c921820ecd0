import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { offboardingRoutes } from '@company-manager/contract';
import { offboardMember } from './offboard-member.ts';

export const offboardingModule: ServerModule = {
  routes: bindRoutes(offboardingRoutes, {
    offboardMember: (context, { params }) => offboardMember(context, params.id),
  }),
};
