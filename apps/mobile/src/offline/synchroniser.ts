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

  async function synchroniseNow(): Promise<void> {
    const results = await Promise.allSettled([
      session.refreshSession(),
      // The cache follows the queue, so that its stock includes the sales that were just sent.
      commandQueue.flushCommands().finally(saleDataCache.synchroniseData),
    ]);
    failureCount = results.some((result) => result.status === 'rejected') ? failureCount + 1 : 0;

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

  function startSchedule(): () => void {
    isScheduled = true;
    const appStateSubscription = AppState.addEventListener('change', (status) => synchroniseIf(status === 'active'));
    const unsubscribeFunctions = [
      network.subscribe((isConnected) => connectivity.setState({ isConnected, isServerReachable: true })),
      // Going offline also synchronises, which fails and so starts the retries that detect recovery.
      connectivity.subscribe((state, previous) =>
        synchroniseIf(
          selectIsOnline(state) !== selectIsOnline(previous) &&
            (failureCount === 0 || state.isConnected !== previous.isConnected),
        ),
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
    };
  }

  return { synchroniseNow, startSchedule };
}
