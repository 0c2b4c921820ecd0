import { DAY_MS } from '@company-manager/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistedClient } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { subscribeToReconnection } from '../offline/connectivity';
import type { AppServices } from '../services/app-services';
import { useServices } from '../services/context';
import { API_QUERY_KEY } from './hooks';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;
const MAX_PERSISTED_QUERY_COUNT = 100;

function createQueryClient(): QueryClient {
  // The API client retries, and fails at once without a connection.
  const sharedOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, gcTime: MAX_CACHE_AGE_MS },
      mutations: { ...sharedOptions, gcTime: 0 },
    },
  });
}

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    // A query whose latest refresh failed is stored with its earlier data.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function createPersister({ database, session }: AppServices) {
  return createAsyncStoragePersister({
    key: 'queryCache',
    serialize: serializeRecentQueries,
    storage: {
      getItem: (key) => database.getSetting<string>(key),
      // Writes are throttled, so one can arrive after sign-out.
      setItem: (key, value) => session.store.getState().user && database.setSetting(key, value),
      removeItem: (key) => database.deleteSetting(key),
    },
  });
}

/** Refetches server data on resume, on reconnection, and after queued commands were delivered. */
function useAutomaticRefetch(queryClient: QueryClient): void {
  const { connectivity, commandQueue } = useServices();
  const refetchQueries = useDebouncedCallback(
    () => void queryClient.invalidateQueries({ queryKey: [API_QUERY_KEY] }),
    300,
    { leading: true },
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => status === 'active' && refetchQueries());
    return () => subscription.remove();
  }, [refetchQueries]);
  useEffect(() => subscribeToReconnection(connectivity, refetchQueries), [connectivity, refetchQueries]);
  useEffect(
    () =>
      commandQueue.store.subscribe(
        (state, previous) => state.deliveredCount > previous.deliveredCount && refetchQueries(),
      ),
    [commandQueue, refetchQueries],
  );
}

/** Holds the server data of one viewer. Data that was stored under another `scopeKey` is deleted. */
export function QueryProvider({ scopeKey, children }: PropsWithChildren<{ scopeKey: string }>) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(services));
  useAutomaticRefetch(queryClient);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: scopeKey,
        maxAge: MAX_CACHE_AGE_MS,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === API_QUERY_KEY && state.data !== undefined,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
