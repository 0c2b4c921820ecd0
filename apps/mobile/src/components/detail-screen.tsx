import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, MAX_HEADING_FONT_SCALE, spacing, useAppTheme } from '../theme';
import { QueryView, type QueryState } from './query-view';
import { ScrollScreen } from './scroll-screen';
import { StatusChip, type Status } from './status-chip';

/** Shows one record: a `DetailHeader`, then sections of related records, then its history. */
export function DetailScreen<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  return <QueryView query={query}>{(data) => <ScrollScreen>{children(data)}</ScrollScreen>}</QueryView>;
}

interface DetailHeaderProps {
  title: string;
  /** The record's main figure. */
  figure?: string;
  caption?: string;
  status?: Status;
}

export function DetailHeader({ title, figure, caption, status }: DetailHeaderProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <Text
        variant={figure ? 'titleMedium' : 'headlineSmall'}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={{ color: colors.onHeader }}
      >
        {title}
      </Text>
      {figure ? (
        <Text
          variant="displaySmall"
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[layout.tabularFigures, { color: colors.onHeader }]}
        >
          {figure}
        </Text>
      ) : null}
      <View style={layout.wrappingRow}>
        {status && <StatusChip {...status} />}
        {caption ? (
          <Text variant="bodyMedium" style={{ color: colors.onHeaderVariant, maxWidth: '100%' }}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl, gap: spacing.xs },
});
