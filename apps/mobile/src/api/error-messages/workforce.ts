import type { AttendanceErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const workforceErrorMessages: ErrorMessages<AttendanceErrors> = {};
