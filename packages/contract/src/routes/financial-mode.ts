import * as v from 'valibot';
import type { RouteTable } from '../route.ts';
import { companySchema } from './company.ts';

export const financialModeRoutes = {
  setFinancialMode: {
    method: 'PUT',
    path: '/company/financial-mode',
    summary: 'Turn financial mode on or off. Turning it on posts opening entries for existing balances',
    isIdempotent: true,
    body: v.object({ financialMode: v.boolean() }),
    response: companySchema,
  },
} satisfies RouteTable;

export type FinancialModeErrors = object;
