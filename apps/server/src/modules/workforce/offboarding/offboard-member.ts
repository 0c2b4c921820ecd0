import { markMemberAsLeft } from '#modules/core/organisation';
import { closeOpenShiftOfDepartedMember } from '#modules/workforce/attendance';
import type { RequestContext } from '#platform/context.ts';
import type { Member } from '@company-manager/contract';

export async function offboardMember(context: RequestContext, memberId: string): Promise<Member> {
  const member = await markMemberAsLeft(context, memberId);
  await closeOpenShiftOfDepartedMember(context, member.id);
  return member;
}
