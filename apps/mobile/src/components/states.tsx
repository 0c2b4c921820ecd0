import { isApiError } from '@company-manager/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { getErrorMessage } from '../api/error-messages';
import { spacing, useAppTheme } from '../theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { SecondaryText } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: Action[];
}

export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={32} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {message && <SecondaryText style={styles.text}>{message}</SecondaryText>}
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'text'} />
      ))}
    </View>
  );
}

export function LoadingState() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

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

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  iconCircle: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
