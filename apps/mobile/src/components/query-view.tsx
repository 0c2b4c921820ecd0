import { isApiError } from '@company-manager/contract';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { getErrorMessage } from '../api/error-messages';
import { useAppTheme } from '../theme';
import { ListRow } from './rows';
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

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shows a failure as one row, for a query that fills only a section of the screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading or failure state. */
export function QueryView<Data>({ query, isCompact = false, children }: QueryViewProps<Data>) {
  const { colors } = useAppTheme();
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (!query.error) {
    return <LoadingState />;
  }
  const title = 'Could not load this';
  const message = getErrorMessage(query.error);
  const retryAction = { label: 'Retry', onPress: () => void query.refetch() };
  return isCompact ? (
    <ListRow
      title={title}
      subtitle={message}
      trailing={
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {retryAction.label}
        </Text>
      }
      onPress={retryAction.onPress}
    />
  ) : (
    <EmptyState icon="cloud-alert-outline" title={title} message={message} actions={[retryAction]} />
  );
}
