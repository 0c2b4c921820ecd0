import { LOCATION_RETENTION_DAYS } from '@company-manager/domain';
import type { Status } from '../../components/status-chip';
import type { SharingStatus } from '../../services/clock/location-tracker';

/** The in-app disclosure, which must precede the system's permission prompt. */
export function getDisclosureText(companyName: string): string {
  return [
    `While you are clocked in, this app records your location, also when the app is closed or not in use, so that ${companyName} can confirm attendance and coordinate field work.`,
    `The owners and your branch's managers can see it. It is recorded every 5 minutes or 100 m, and deleted after ${LOCATION_RETENTION_DAYS} days.`,
    'You can withdraw your consent at any time. Without it you can still clock in, and the shift is flagged as having no location.',
  ].join('\n\n');
}

export const SHARING_DESCRIPTIONS: Record<SharingStatus, Status & { explanation: string }> = {
  precise: { label: 'On', tone: 'success', explanation: 'Shared until you clock out' },
  approximate: { label: 'Approximate', tone: 'warning', explanation: 'Your phone gives only an approximate location' },
  off_shift: { label: 'Off', tone: 'neutral', explanation: 'Starts when you clock in' },
  no_consent: { label: 'Off', tone: 'neutral', explanation: 'Needs your consent' },
  time_limit: { label: 'Stopped', tone: 'warning', explanation: 'Sharing ends after 16 hours. Remember to clock out' },
  permission_denied: { label: 'Off', tone: 'warning', explanation: 'This app has no location permission' },
  services_off: { label: 'Off', tone: 'warning', explanation: 'Turn on location in your phone’s settings' },
  start_failed: { label: 'Off', tone: 'error', explanation: 'Could not start. Close and reopen the app' },
};
