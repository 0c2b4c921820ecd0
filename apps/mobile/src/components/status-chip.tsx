import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, useToneColors, type Tone } from '../theme';

export interface Status {
  label: string;
  tone: Tone;
}

export function StatusChip({ label, tone }: Status) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Text variant="labelMedium" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: spacing.xs },
});
