import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { attendanceRoutes } from '@company-manager/contract';

export const attendanceModule: ServerModule = { routes: bindRoutes(attendanceRoutes, {}) };
