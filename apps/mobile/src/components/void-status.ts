import type { Status } from './status-chip';

export const VOIDED_STATUS: Status = { label: 'Voided', tone: 'error' };

/** A row that is not voided needs no status. */
export function getVoidStatus(isVoided: boolean): Status | undefined {
  return isVoided ? VOIDED_STATUS : undefined;
}
