import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, useAppTheme } from '../theme';

/** A labelled marker whose bottom centre is at its position. */
export function MapPin({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.pin}>
      <View style={[styles.label, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
        <Text
          variant="labelMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={{ color: colors.onPrimary, textAlign: 'center' }}
        >
          {label}
        </Text>
      </View>
      <View style={[styles.stem, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', maxWidth: 140 },
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: spacing.xs, borderWidth: 1 },
  stem: { width: 3, height: spacing.md, marginTop: -1 },
});
