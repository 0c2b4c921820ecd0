import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { compensationRoutes } from '@company-manager/contract';
import { getCompensation, listCompBalances } from './balances.ts';
import { createCompEntry, getCompEntry, voidCompEntry } from './comp-entries.ts';

export const compensationModule: ServerModule = {
  routes: bindRoutes(compensationRoutes, {
    createCompEntry: (context, { body }) => createCompEntry(context, body),
    getCompEntry: (context, { params }) => getCompEntry(context, params.id),
    voidCompEntry: (context, { params, body }) => voidCompEntry(context, params.id, body.reason),
    getCompensation: (context, { params, query }) => getCompensation(context, params.id, query),
    listCompBalances: (context, { query }) => listCompBalances(context, query),
  }),
};
