import type { Feature } from '../../navigation/types';

export type AttendanceParamList = Record<never, undefined>;

export const attendanceFeature: Feature<AttendanceParamList> = { screens: {}, menuItems: [] };
