import { canManageMember, type Role } from './permissions.ts';

export const COMP_ENTRY_KINDS = ['salary', 'commission', 'bonus', 'advance', 'payout', 'deduction'] as const;
export type CompEntryKind = (typeof COMP_ENTRY_KINDS)[number];

type Viewer = { memberId: string; role: Role };
type Member = { id: string; role: Role };

/** True for the kinds that move money, and so have a payment method. */
export function isPaymentKind(kind: CompEntryKind): boolean {
  return kind === 'advance' || kind === 'payout';
}

/** Applies within the viewer's branch scope. Only an Owner manages their own compensation. */
export function canManageCompensation(viewer: Viewer, member: Member): boolean {
  return canManageMember(viewer, member) || (viewer.role === 'accountant' && viewer.memberId !== member.id);
}

export function canReadCompensation(viewer: Viewer, member: Member): boolean {
  return viewer.memberId === member.id || canManageCompensation(viewer, member);
}
