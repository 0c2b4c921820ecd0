import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { useExclusiveAction } from './use-exclusive-action';

/** A scrolling screen. Pulling it down refreshes the queries in use. */
export function ScrollScreen({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { isRunning, runExclusively } = useExclusiveAction();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRunning}
          onRefresh={() => runExclusively(() => queryClient.invalidateQueries())}
        />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
});
