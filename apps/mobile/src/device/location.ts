import type { TrailPoint } from '@company-manager/domain';

export type LocationAccess = 'precise' | 'approximate' | 'permission_denied' | 'services_off';

export interface LocationFix extends TrailPoint {
  isMocked: boolean;
}

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Has no timeout, and can reject. */
  getCurrentFix(): Promise<LocationFix>;
  /** Delivers fixes until `stopUpdates`, also in the background. On Android it rejects unless the app is active. */
  startUpdates(onFixes: (fixes: LocationFix[]) => Promise<void>): Promise<void>;
  stopUpdates(): Promise<void>;
}
