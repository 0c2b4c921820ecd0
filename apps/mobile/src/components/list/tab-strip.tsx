import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, MAX_HEADING_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../theme';
import type { Option } from '../chip';

interface TabStripProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches a list between kinds of record. It continues the screen's header. */
export function TabStrip<Value extends string>({ options, value, onChange }: TabStripProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={{ backgroundColor: colors.header }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
            >
              <Text
                variant="titleSmall"
                maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
                style={{ color: isSelected ? colors.onHeader : colors.onHeaderVariant }}
              >
                {option.label}
              </Text>
              {isSelected && <View style={[styles.indicator, { backgroundColor: colors.onHeader }]} />}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.xs },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  indicator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xs,
    height: 3,
    borderRadius: 2,
  },
});
