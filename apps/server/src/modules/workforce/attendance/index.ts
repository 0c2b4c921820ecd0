export { closeOpenShiftOfDepartedMember } from './clock-events.ts';
export { getShift, getShiftTotals, listShifts, selectShifts } from './read-shifts.ts';
export { attendanceModule } from './routes.ts';
export { expireShiftLocations, lockMemberShifts, updateShift, type ShiftRecord } from './shift-records.ts';
