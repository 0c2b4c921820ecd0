import type { AttendanceErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const workforceErrorMessages: ErrorMessages<AttendanceErrors> = {
  already_on_shift: ({ openShiftId }) =>
    openShiftId
      ? 'You are already on shift. Clock out of that shift before you start another.'
      : 'You were already on shift at or after that time. Ask your manager to add these hours.',
  shift_overlap: 'These times overlap another shift of this person.',
};
