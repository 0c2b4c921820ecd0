import type { Period } from '../../components/list/periods';
import type { Feature } from '../../navigation/types';
import { ClockScreen } from './clock-screen';
import { ShiftCorrectionScreen } from './shift-correction-screen';
import { ShiftDetailScreen } from './shift-detail-screen';
import { ShiftFormScreen } from './shift-form-screen';
import { ShiftListScreen } from './shift-list-screen';

export type AttendanceParamList = {
  Clock: undefined;
  ShiftList: { memberId?: string; status?: 'open' | 'flagged'; period?: Period };
  ShiftDetail: { id: string };
  ShiftForm: { memberId?: string };
  ShiftCorrection: { id: string };
};

export const attendanceFeature: Feature<AttendanceParamList> = {
  screens: {
    Clock: { title: 'Clock', component: ClockScreen },
    ShiftList: { title: 'Attendance', component: ShiftListScreen },
    ShiftDetail: { title: 'Shift', component: ShiftDetailScreen },
    ShiftForm: { title: 'New shift', component: ShiftFormScreen },
    ShiftCorrection: { title: 'Correct shift', component: ShiftCorrectionScreen },
  },
  menuItems: [
    {
      group: 'People',
      title: 'Clock',
      icon: 'clock-outline',
      // The other roles have the Clock tab.
      isVisible: ({ role }) => role === 'owner' || role === 'accountant',
      openScreen: (navigation) => navigation.navigate('Clock'),
    },
    {
      group: 'People',
      title: 'Attendance',
      icon: 'calendar-clock-outline',
      permission: 'people.manage',
      openScreen: (navigation) => navigation.navigate('ShiftList', {}),
    },
  ],
};
