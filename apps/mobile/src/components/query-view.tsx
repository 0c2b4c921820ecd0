import { isApiError } from '@company-manager/contract';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/error-messages';
import { EmptyState, LoadingState } from './states';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Cached data stays visible after a failed refresh, unless the server refused the request. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isApiError(error) && error.status < 500 ? undefined : data;
}

/** Shows a query's data, or its loading or failure state. */
export function QueryView<Data>({ query, children }: { query: QueryState<Data>; children: (data: Data) => ReactNode }) {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (query.error) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title="Could not load this"
        message={getErrorMessage(query.error)}
        actions={[{ label: 'Retry', onPress: () => void query.refetch() }]}
      />
    );
  }
  return <LoadingState />;
}
