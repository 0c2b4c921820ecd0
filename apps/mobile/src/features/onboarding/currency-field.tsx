import type { CompanyInput } from '@company-manager/contract';
import { CURRENCY_CODES } from '@company-manager/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SelectInput } from '../../components/form/select-input';
import { PickerSheet } from '../../components/picker/picker-sheet';
import type { PickerItem, PickerSource } from '../../components/picker/picker-source';
import { joinDetails } from '../../formatting/text';

// Constructing an Intl formatter is slow on Hermes, and each search reads every name.
const nameByCode = new Map<string, string>();

/** Returns "EUR · euros". Hermes has no `Intl.DisplayNames`, so the name is taken from a formatted amount. */
function getCurrencyName(code: string): string {
  let name = nameByCode.get(code);
  if (name === undefined) {
    const format = new Intl.NumberFormat('en-US', { style: 'currency', currency: code, currencyDisplay: 'name' });
    const pluralName = format
      .format(2)
      .replace(/2(\.0+)?/, '')
      .trim();
    name = joinDetails(code, pluralName !== code && pluralName);
    nameByCode.set(code, name);
  }
  return name;
}

const currencySource: PickerSource<PickerItem> = {
  noun: 'currency',
  queryKey: ['currencies'],
  fetchPage(_services, { search }) {
    const currencies = CURRENCY_CODES.map((code) => ({ id: code, name: getCurrencyName(code) }));
    const items = currencies.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));
    return Promise.resolve({ items, nextCursor: null });
  },
};

/** The `currency` field of the enclosing company form. `PickerField` needs a membership, which may not exist yet. */
export function CurrencyField() {
  const { field, fieldState } = useController<CompanyInput, 'currency'>({ name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <SelectInput
        label="Currency"
        hint="It cannot be changed later."
        valueText={field.value ? getCurrencyName(field.value) : undefined}
        error={fieldState.error && 'Choose a currency'}
        onPress={openPicker}
      />
      {isOpen && (
        <PickerSheet
          source={currencySource}
          selectedId={field.value}
          onSelect={({ id }) => field.onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
