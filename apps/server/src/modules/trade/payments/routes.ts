import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { paymentRoutes } from '@company-manager/contract';
import { createBalanceAdjustment, getBalanceAdjustment, voidBalanceAdjustment } from './balance-adjustments.ts';
import { createPayment } from './create-payment.ts';
import { getDailySummary } from './daily-summary.ts';
import { getPayment, listPayments } from './payments.ts';
import { voidPayment } from './void-payment.ts';

export const paymentsModule: ServerModule = {
  routes: bindRoutes(paymentRoutes, {
    listPayments: (context, { query }) => listPayments(context, query),
    getPayment: (context, { params }) => getPayment(context, params.id),
    createPayment: (context, { body }) => createPayment(context, body),
    voidPayment: (context, { params, body }) => voidPayment(context, params.id, body.reason),
    getBalanceAdjustment: (context, { params }) => getBalanceAdjustment(context, params.id),
    createBalanceAdjustment: (context, { body }) => createBalanceAdjustment(context, body),
    voidBalanceAdjustment: (context, { params, body }) => voidBalanceAdjustment(context, params.id, body.reason),
    getDailySummary: (context, { params, query }) => getDailySummary(context, params.id, query.date),
  }),
};
