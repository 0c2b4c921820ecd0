import type { ClockEvent } from '@company-manager/contract';
import { MAX_SHIFT_DURATION_MS } from '@company-manager/domain';
import { createStore } from 'zustand';
import type { LocationAccess, LocationAdapter, LocationFix } from '../../device/location';
import type { ClockState } from './clock-storage';
import { waitWithTimeout } from './wait-with-timeout';

const FIX_TIMEOUT_MS = 5000;

type StopReason = 'no_consent' | 'off_shift' | 'time_limit';
export type SharingStatus = StopReason | LocationAccess | 'start_failed';

export function isSharing(status: SharingStatus): boolean {
  return status === 'precise' || status === 'approximate';
}

/** Returns why `state` forbids tracking, or null if it allows it. `state` is undefined without a signed-in member. */
export function findStopReason(state: ClockState | undefined): StopReason | null {
  if (!state?.hasConsent) {
    return 'no_consent';
  }
  if (!state.shift) {
    return 'off_shift';
  }
  return Date.now() - Date.parse(state.shift.clockIn) > MAX_SHIFT_DURATION_MS ? 'time_limit' : null;
}

/** Turns the phone's location updates on and off, and publishes their status. */
export class LocationTracker {
  readonly store = createStore<{ status: SharingStatus }>(() => ({ status: 'off_shift' }));
  private readonly location: LocationAdapter;
  private readonly onFixes: (fixes: LocationFix[]) => Promise<void>;

  constructor(location: LocationAdapter, onFixes: (fixes: LocationFix[]) => Promise<void>) {
    this.location = location;
    this.onFixes = onFixes;
  }

  /** Starts or stops the updates to match `state`. It never rejects, so a device failure cannot block a clock event. */
  async applyState(state: ClockState | undefined, { shouldRestart = false } = {}): Promise<void> {
    try {
      const status = findStopReason(state) ?? (await this.location.getAccess());
      if (!isSharing(status)) {
        await this.location.stopUpdates();
      } else if (shouldRestart || !isSharing(this.store.getState().status)) {
        await this.location.startUpdates(this.onFixes);
      }
      this.store.setState({ status });
    } catch {
      this.store.setState({ status: findStopReason(state) ?? 'start_failed' });
    }
  }

  /** Returns the position fields of a clock event. They are empty without consent, permission or a timely fix. */
  async getEventPosition({ hasConsent }: ClockState): Promise<Pick<ClockEvent, 'lat' | 'lng' | 'isMocked'>> {
    const fix = hasConsent ? await waitWithTimeout(this.findCurrentFix(), FIX_TIMEOUT_MS) : null;
    return fix ? { lat: fix.lat, lng: fix.lng, isMocked: fix.isMocked } : {};
  }

  private async findCurrentFix(): Promise<LocationFix | null> {
    try {
      return isSharing(await this.location.getAccess()) ? await this.location.getCurrentFix() : null;
    } catch {
      return null;
    }
  }
}
