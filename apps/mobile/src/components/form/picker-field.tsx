import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useFormContext, type FieldValues } from 'react-hook-form';
import { useServices } from '../../services/context';
import type { PickerItem, PickerSource } from '../picker/picker-source';
import { usePicker } from '../picker/use-picker';
import type { FieldProps } from './fields';
import { SelectInput } from './select-input';

interface PickerFieldProps<Values extends FieldValues, Item> extends FieldProps<Values> {
  source: PickerSource<Item>;
  /** Makes the field optional, and names the choice of no record. */
  emptyLabel?: string;
  onSelect?: (item: Item) => void;
}

/** Returns the source's record if it has exactly one. */
function useOnlyItem<Item>(source: PickerSource<Item>, isEnabled: boolean): Item | undefined {
  const services = useServices();
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: [...source.queryKey, 'firstPage'],
    queryFn: () => source.fetchPage(services, { search: '' }),
    enabled: isEnabled,
  });
  return isEnabled && isFetchedAfterMount && data?.items.length === 1 ? data.items[0] : undefined;
}

/** A field whose value is a record's id. A required field preselects a single option. */
export function PickerField<Values extends FieldValues, Item extends PickerItem>({
  control,
  name,
  source,
  emptyLabel,
  onSelect,
  ...frameProps
}: PickerFieldProps<Values, Item>) {
  const services = useServices();
  const form = useFormContext();
  const { field, fieldState } = useController({ control, name });
  const selectedId: string = field.value ?? '';
  const [pickedItem, setPickedItem] = useState<Item>();
  const isPickedItemSelected = pickedItem?.id === selectedId;
  const { data: loadedItem } = useQuery({
    queryKey: [...source.queryKey, { selectedId }],
    queryFn: () => source.fetchItem?.(services, selectedId) ?? null,
    enabled: selectedId !== '' && !isPickedItemSelected,
  });

  function selectItem(item: Item) {
    setPickedItem(item);
    field.onChange(item.id);
    onSelect?.(item);
  }

  const onlyItem = useOnlyItem(source, !emptyLabel && !selectedId);
  const preselectItem = useEffectEvent((item: Item) => {
    // As the field's default, a preselection does not count as an unsaved change.
    form.resetField<string>(name, { defaultValue: item.id });
    field.onChange(item.id);
    onSelect?.(item);
  });
  useEffect(() => {
    if (onlyItem) {
      preselectItem(onlyItem);
    }
  }, [onlyItem]);

  const clearAction = emptyLabel ? { label: emptyLabel, onPress: () => field.onChange(null) } : undefined;
  const picker = usePicker({ source, selectedId, onSelect: selectItem, clearAction });
  const selectedItem = isPickedItemSelected ? pickedItem : loadedItem;
  return (
    <>
      <SelectInput
        {...frameProps}
        valueText={selectedId ? (selectedItem?.name ?? '…') : undefined}
        placeholder={emptyLabel}
        error={fieldState.error?.message}
        onPress={picker.openPicker}
      />
      {picker.sheet}
    </>
  );
}
