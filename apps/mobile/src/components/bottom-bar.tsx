import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme';

/** Holds a screen's main action below its scrolling content. */
export function BottomBar({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
