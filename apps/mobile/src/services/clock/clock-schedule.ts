import { MINUTE_MS } from '@company-manager/domain';
import { AppState } from 'react-native';
import { selectMembership } from '../../api/session';
import { subscribeToReconnection } from '../../offline/connectivity';
import type { AppServices } from '../app-services';

/**
 * Refreshes tracking and synchronises the clock now, on resume, on reconnection, on a change of membership and every
 * minute. Returns the function that stops the schedule.
 */
export function startClockSchedule({ shiftClock, session, connectivity }: AppServices): () => void {
  function refreshClock({ shouldRestart = false } = {}): void {
    void shiftClock.refreshTracking({ shouldRestart });
    void shiftClock.synchroniseState();
  }

  const timer = setInterval(() => refreshClock(), MINUTE_MS);
  // The system can end the updates while the app is in the background, without notice.
  const appStateSubscription = AppState.addEventListener(
    'change',
    (status) => status === 'active' && refreshClock({ shouldRestart: true }),
  );
  const unsubscribeFromConnectivity = subscribeToReconnection(connectivity, refreshClock);
  const unsubscribeFromSession = session.store.subscribe(
    (state, previous) => selectMembership(state) !== selectMembership(previous) && refreshClock(),
  );
  refreshClock({ shouldRestart: true });

  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    unsubscribeFromSession();
  };
}
