import type { Membership } from '@company-manager/contract';
import type { TrailPoint } from '@company-manager/domain';
import { createStore } from 'zustand';
import type { LocalDatabase } from '../../offline/local-database';

const CLOCK_SETTING = 'clock';

interface StoredClockState {
  /** The open shift that this phone started. */
  shift: { id: string; clockIn: string } | null;
  lastPoint: TrailPoint | null;
  /** A choice made on this phone. It overrides the session's value until that includes it. */
  pendingConsent: { commandId: string; locationConsent: boolean } | null;
}

export interface ClockState extends StoredClockState {
  memberId: string;
  hasConsent: boolean;
}

type StateByMemberId = Record<string, StoredClockState>;

const INITIAL_STATE: StoredClockState = { shift: null, lastPoint: null, pendingConsent: null };

export function selectClockState(
  stateByMemberId: StateByMemberId,
  { memberId, locationConsent }: Membership,
): ClockState {
  const state = stateByMemberId[memberId] ?? INITIAL_STATE;
  return { ...state, memberId, hasConsent: state.pendingConsent?.locationConsent ?? locationConsent };
}

/** Keeps the clock state of each member who used this phone, across restarts and sign-out. */
export class ClockStorage {
  readonly store = createStore<StateByMemberId>(() => ({}));
  private readonly database: LocalDatabase;

  constructor(database: LocalDatabase) {
    this.database = database;
  }

  async restoreState(): Promise<void> {
    this.store.setState((await this.database.getSetting<StateByMemberId>(CLOCK_SETTING)) ?? {});
  }

  /** Calls must not overlap. */
  async saveState(memberId: string, changes: Partial<StoredClockState>): Promise<void> {
    const states = this.store.getState();
    const changedStates = { ...states, [memberId]: { ...INITIAL_STATE, ...states[memberId], ...changes } };
    await this.database.setSetting(CLOCK_SETTING, changedStates);
    this.store.setState(changedStates);
  }
}
