import type {
  BranchErrors,
  CompanyErrors,
  DepartmentErrors,
  MemberErrors,
  PasskeyErrors,
} from '@company-manager/contract';
import { formatDate } from '../../formatting/dates';
import { formatCount } from '../../formatting/text';
import type { ErrorMessages } from './types';

const MAX_LISTED_NAME_COUNT = 5;

function describeBlockers(label: string, names: string[]): string[] {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return names.length > 0 ? [`${label}: ${names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')}${suffix}`] : [];
}

export const organisationErrorMessages: ErrorMessages<
  BranchErrors & CompanyErrors & DepartmentErrors & MemberErrors & PasskeyErrors
> = {
  branch_cycle: 'A branch cannot be placed under itself or one of its own sub-branches.',
  branch_in_use: ({ members, posUnits, warehouses, childBranches }) =>
    [
      'This branch cannot be deleted while it has:',
      ...describeBlockers('Members', members),
      ...describeBlockers('Active points of sale', posUnits),
      ...describeBlockers('Stock in', warehouses),
      ...describeBlockers('Sub-branches', childBranches),
    ].join('\n'),
  staff_group_in_use: ({ memberCount }) =>
    `This is assigned to ${formatCount(memberCount, 'person', 'people')}. Change that in their profile first.`,
  invalid_passkey: 'That passkey was not accepted. Try again, or use an email code.',
  last_owner: 'A company needs an Owner. Make someone else an Owner first.',
  invitation_not_pending: 'This invitation is no longer open.',
  date_in_future: ({ today }) => `The date cannot be after today, ${formatDate(today)}.`,
  period_locked: ({ lockDate }) => `The books are locked through ${formatDate(lockDate)}. Choose a later date.`,
};
