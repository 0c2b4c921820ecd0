import { ROLES } from '@company-manager/domain';
import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  createPageSchema,
  emailSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  queryBooleanSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { membershipSchema } from './company.ts';

export interface MemberErrors {
  last_owner: object;
  invitation_not_pending: object;
}

export const roleSchema = v.picklist(ROLES, 'Choose a role');
export const branchIdsSchema = v.pipe(
  v.array(idSchema),
  v.maxLength(200, 'Choose at most 200 branches'),
  v.transform((ids) => [...new Set(ids)]),
);
export const branchNamesSchema = v.array(v.object({ id: v.string(), name: v.string() }));

const memberStatusSchema = v.picklist(['invited', 'active', 'left']);
export type MemberStatus = v.InferOutput<typeof memberStatusSchema>;

const memberNameSchema = v.object({ id: v.string(), name: v.string(), role: roleSchema, status: memberStatusSchema });
export type MemberName = v.InferOutput<typeof memberNameSchema>;

/** The optional fields are omitted when an accountant reads another person. */
export const memberSchema = v.object({
  ...memberNameSchema.entries,
  branchIds: v.pipe(v.array(v.string()), v.description("The assigned branches that are in the caller's scope")),
  branches: branchNamesSchema,
  hasJoined: v.pipe(v.boolean(), v.description('Whether the person has ever accepted an invitation')),
  canChangeStatus: v.pipe(v.boolean(), v.description('Whether the caller may invite, revoke or mark them as left')),
  email: v.nullish(v.string()),
  departmentId: v.nullish(v.string()),
  departmentName: v.nullish(v.string()),
  position: v.nullish(v.string()),
  locationConsent: v.optional(v.boolean()),
  invitedAt: v.nullish(v.string()),
});
export type Member = v.InferOutput<typeof memberSchema>;

export const memberInputSchema = v.object({
  name: nameSchema,
  email: emailSchema,
  role: roleSchema,
  branchIds: v.optional(branchIdsSchema),
  departmentId: v.nullish(idSchema),
  position: v.nullish(nameSchema),
});
export type MemberInput = v.InferOutput<typeof memberInputSchema>;

export const memberUpdateSchema = v.partial(v.omit(memberInputSchema, ['email']));
export type MemberUpdate = v.InferOutput<typeof memberUpdateSchema>;

const memberQuerySchema = v.object({
  ...listQuerySchema.entries,
  role: v.optional(roleSchema),
  status: v.optional(memberStatusSchema),
  branch: v.optional(idSchema),
  departmentId: v.optional(idSchema),
  positionId: v.optional(idSchema),
  excludeLeft: v.optional(queryBooleanSchema),
  excludeSelf: v.optional(queryBooleanSchema),
});
export type MemberQuery = v.InferOutput<typeof memberQuerySchema>;

const invitationParamsSchema = v.object({ memberId: idSchema });

export const memberRoutes = {
  listMemberNames: {
    method: 'GET',
    path: '/member-names',
    summary: 'List the names of the active and invited people whom the caller may choose',
    query: listQuerySchema,
    response: createPageSchema(memberNameSchema),
  },
  getMemberName: {
    method: 'GET',
    path: '/member-names/:id',
    summary: "Read a person's name",
    params: idParamsSchema,
    response: memberNameSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'List people',
    query: memberQuerySchema,
    response: createPageSchema(memberSchema),
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    summary: "Read a person's profile",
    params: idParamsSchema,
    response: memberSchema,
  },
  inviteMember: {
    ...defineCreateRoute(memberInputSchema.entries),
    path: '/members',
    summary: 'Add a person and email their invitation',
    response: memberSchema,
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a person's name, role, branches, department or position",
    params: idParamsSchema,
    body: memberUpdateSchema,
    response: memberSchema,
  },
  resendInvitation: {
    method: 'POST',
    path: '/invitations/:memberId/resend',
    summary: 'Email an invitation again, or invite a person who has left',
    params: invitationParamsSchema,
    response: memberSchema,
  },
  revokeInvitation: {
    method: 'POST',
    path: '/invitations/:memberId/revoke',
    summary: 'Revoke a pending invitation',
    params: invitationParamsSchema,
    response: memberSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:memberId/accept',
    summary: 'Join the company that invited the caller',
    access: 'user',
    isIdempotent: true,
    params: invitationParamsSchema,
    response: membershipSchema,
  },
  declineInvitation: {
    method: 'POST',
    path: '/invitations/:memberId/decline',
    summary: 'Decline an invitation',
    access: 'user',
    params: invitationParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
