import type {
  BranchErrors,
  CompanyErrors,
  DepartmentErrors,
  MemberErrors,
  PasskeyErrors,
} from '@company-manager/contract';
import { formatDate } from '../../formatting/dates';
import type { ErrorMessages } from './types';

export const organisationErrorMessages: ErrorMessages<
  BranchErrors & CompanyErrors & DepartmentErrors & MemberErrors & PasskeyErrors
> = {
  branch_cycle: 'A branch cannot be placed under itself or one of its own sub-branches.',
  date_in_future: ({ today }) => `The date cannot be after today, ${formatDate(today)}.`,
  period_locked: ({ lockDate }) => `The books are locked through ${formatDate(lockDate)}. Choose a later date.`,
};
