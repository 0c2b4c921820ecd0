import { AppState } from 'react-native';
import type { Session } from '../api/session';
import type { NetworkMonitor } from '../device/adapters';
import type { CommandQueue } from './command-queue';
import { selectIsOnline, type ConnectivityStore } from './connectivity';
import type { SaleDataCache } from './sale-data-cache';

const INTERVAL_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 2000;

interface SynchroniserDependencies {
  session: Session;
  commandQueue: CommandQueue;
  saleDataCache: SaleDataCache;
  connectivity: ConnectivityStore;
  network: NetworkMonitor;
}

export interface Synchroniser {
  /** Refreshes the session, sends the queue and updates the cache. It never rejects: a failure schedules a retry. */
  synchroniseNow(): Promise<void>;
  /** Synchronises now, on sign-in, on resume, on reconnection and on a timer. Returns the function that stops it. */
  startSchedule(): () => void;
}

export function createSynchroniser({
  session,
  commandQueue,
  saleDataCache,
  connectivity,
  network,
}: SynchroniserDependencies): Synchroniser {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isScheduled = false;
  let failureCount = 0;
  let activeRunCount = 0;

  async function synchroniseNow(): Promise<void> {
    activeRunCount++;
    const results = await Promise.allSettled([
      session.refreshSession(),
      // The cache follows the queue, so that its stock includes the sales that were just sent.
      commandQueue.flushCommands().finally(saleDataCache.synchroniseData),
    ]);
    activeRunCount--;
    const hasFailed = results.some(({ status }) => status === 'rejected') || !selectIsOnline(connectivity.getState());
    failureCount = hasFailed ? failureCount + 1 : 0;

    clearTimeout(timer);
    if (isScheduled) {
      const retryDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), INTERVAL_MS);
      timer = setTimeout(() => void synchroniseNow(), failureCount === 0 ? INTERVAL_MS : retryDelayMs);
    }
  }

  function synchroniseIf(condition: boolean): void {
    if (condition) {
      void synchroniseNow();
    }
  }

  function handleNetworkEvent(isConnected: boolean): void {
    const wasOnline = selectIsOnline(connectivity.getState());
    connectivity.setState({ isConnected, isServerReachable: isConnected && wasOnline });
    synchroniseIf(isConnected && !wasOnline);
  }

  function startSchedule(): () => void {
    isScheduled = true;
    const appStateSubscription = AppState.addEventListener('change', (status) => synchroniseIf(status === 'active'));
    const unsubscribeFunctions = [
      network.subscribe(handleNetworkEvent),
      // Going offline starts the retries that detect recovery, unless a run or its retry is already under way.
      connectivity.subscribe((state) =>
        synchroniseIf(!selectIsOnline(state) && activeRunCount === 0 && failureCount === 0),
      ),
      session.store.subscribe((state, previous) =>
        synchroniseIf(state.companyId !== previous.companyId || state.user?.id !== previous.user?.id),
      ),
    ];
    void synchroniseNow();

    return () => {
      isScheduled = false;
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      // On Android the location task outlives the screens, and a stale isConnected would block all its requests.
      connectivity.setState({ isConnected: true });
    };
  }

  return { synchroniseNow, startSchedule };
}
