import { useStore } from 'zustand';
import { useMembership } from '../../api/session-hooks';
import { useServices } from '../context';
import { selectClockState, type ClockState } from './clock-storage';
import type { SharingStatus } from './location-tracker';

export function useClockState(): ClockState {
  return selectClockState(useStore(useServices().shiftClock.storage.store), useMembership());
}

export function useSharingStatus(): SharingStatus {
  return useStore(useServices().shiftClock.tracker.store, (state) => state.status);
}
