import type { Shift, ShiftFlagReason } from '@company-manager/contract';
import type { Status } from '../../components/status-chip';

export const FLAG_DESCRIPTIONS: Record<ShiftFlagReason, { label: string; explanation: string }> = {
  no_location: { label: 'No location', explanation: 'The shift started without a location.' },
  open_too_long: { label: 'Over 16 hours', explanation: 'The shift was open for more than 16 hours.' },
  corrected: { label: 'Corrected', explanation: 'The times were entered or changed by hand.' },
  mock_location: { label: 'Mock location', explanation: 'The phone reported a simulated location.' },
  wrong_clock: { label: 'Wrong clock', explanation: 'The phone’s clock was wrong, so check the times.' },
  member_left: { label: 'Left the company', explanation: 'The shift was closed when the person left the company.' },
};

export function getShiftStatus({ flagged, clockOut }: Shift): Status | undefined {
  if (flagged) {
    return { label: 'Flagged', tone: 'warning' };
  }
  return clockOut ? undefined : { label: 'On shift', tone: 'success' };
}
