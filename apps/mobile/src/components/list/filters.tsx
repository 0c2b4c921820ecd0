import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../../theme';
import { Chip, type Option } from '../chip';
import { OptionSheet } from '../picker/option-sheet';
import type { PickerItem, PickerSource } from '../picker/picker-source';
import { usePicker } from '../picker/use-picker';

/** The area above a list or report that holds its search field and filters. */
export function Toolbar({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      {children}
    </View>
  );
}

export function FilterRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.filterRow}
    >
      {children}
    </ScrollView>
  );
}

/** A toolbar that holds only filters. */
export function FilterBar({ children }: PropsWithChildren) {
  return (
    <Toolbar>
      <FilterRow>{children}</FilterRow>
    </Toolbar>
  );
}

interface FilterProps<Value> {
  /** Shown while nothing is selected, for example "All branches". */
  allLabel: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Filters by one of a few fixed values. */
export function OptionFilter<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterProps<Value> & { title: string; options: Option<Value>[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? allLabel}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Filters by a record. */
export function RecordFilter<Item extends PickerItem>({
  allLabel,
  source,
  value,
  onChange,
}: FilterProps<PickerItem> & { source: PickerSource<Item> }) {
  const picker = usePicker({
    source: { ...source, creation: undefined },
    selectedId: value?.id,
    onSelect: onChange,
    clearAction: { label: allLabel, onPress: () => onChange(undefined) },
  });
  return (
    <>
      <Chip label={value?.name ?? allLabel} isSelected={value !== undefined} hasMenu onPress={picker.openPicker} />
      {picker.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: spacing.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  filterRow: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
