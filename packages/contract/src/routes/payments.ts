import * as v from 'valibot';
import type { RouteTable } from '../route.ts';

export const paymentMethodSchema = v.picklist(['cash', 'card', 'bank'], 'Choose a payment method');
export type PaymentMethod = v.InferOutput<typeof paymentMethodSchema>;

export const paymentDirectionSchema = v.picklist(['in', 'out']);
export const paymentStatusSchema = v.picklist(['posted', 'voided']);

export const paymentRoutes = {} satisfies RouteTable;

export type PaymentErrors = object;
