import { CURRENCY_CODES, isValidTimeZone, ROLES } from '@company-manager/domain';
import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import { codeSchema, dateSchema, nameSchema, percentSchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';

export interface CompanyErrors {
  date_in_future: { today: string };
  period_locked: { lockDate: string };
}

export const companySchema = v.object({
  id: v.string(),
  name: v.string(),
  currency: v.string(),
  fiscalStart: v.string(),
  timeZone: v.string(),
  financialMode: v.boolean(),
  ledgerCompleteFrom: v.nullable(v.string()),
  pricesIncludeTax: v.boolean(),
  maxSellerDiscountPercent: v.number(),
  lockDate: v.nullable(v.string()),
  createdAt: v.string(),
});
export type Company = v.InferOutput<typeof companySchema>;

const timeZoneSchema = v.pipe(codeSchema, v.check(isValidTimeZone, 'Enter a time zone such as Europe/Berlin'));

export const companyInputSchema = v.object({
  name: nameSchema,
  currency: v.pipe(codeSchema, v.toUpperCase(), v.values(CURRENCY_CODES, 'Enter a currency code such as EUR or USD')),
  fiscalStart: dateSchema,
  timeZone: timeZoneSchema,
  ownerName: nameSchema,
});
export type CompanyInput = v.InferOutput<typeof companyInputSchema>;

export const companyUpdateSchema = v.partial(
  v.object({
    name: nameSchema,
    fiscalStart: dateSchema,
    timeZone: timeZoneSchema,
    pricesIncludeTax: v.boolean(),
    maxSellerDiscountPercent: percentSchema,
  }),
);
export type CompanyUpdate = v.InferOutput<typeof companyUpdateSchema>;

export const membershipSchema = v.object({
  memberId: v.string(),
  companyId: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  branchIds: v.array(v.string()),
  locationConsent: v.boolean(),
  company: companySchema,
});
export type Membership = v.InferOutput<typeof membershipSchema>;

const invitationSchema = v.object({
  memberId: v.string(),
  companyId: v.string(),
  companyName: v.string(),
  role: v.picklist(ROLES),
});

export type Invitation = v.InferOutput<typeof invitationSchema>;

export const currentUserSchema = v.object({
  id: v.string(),
  email: v.string(),
  canCreateCompany: v.boolean(),
  memberships: v.array(membershipSchema),
  invitations: v.array(invitationSchema),
});
export type CurrentUser = v.InferOutput<typeof currentUserSchema>;

const setupProgressSchema = v.object({
  hasBranch: v.boolean(),
  hasProduct: v.boolean(),
  hasPos: v.boolean(),
  hasStock: v.boolean(),
  hasSale: v.boolean(),
});
export type SetupProgress = v.InferOutput<typeof setupProgressSchema>;

export const companyRoutes = {
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user, with memberships and pending invitations',
    access: 'user',
    response: currentUserSchema,
  },
  createCompany: {
    ...defineCreateRoute(companyInputSchema.entries),
    path: '/companies',
    summary: 'Create a company with the caller as its Owner',
    access: 'user',
    response: companySchema,
  },
  getCompany: { method: 'GET', path: '/company', summary: 'Read the company', response: companySchema },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Edit the company settings',
    body: companyUpdateSchema,
    response: companySchema,
  },
  getSetupProgress: {
    method: 'GET',
    path: '/company/setup-progress',
    summary: 'Read which steps towards the first sale are done',
    response: setupProgressSchema,
  },
} satisfies RouteTable;
