import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDate } from '../../formatting/dates';
import { useServices } from '../../services/context';
import type { FieldFrameProps } from './field-frame';
import { SelectInput } from './select-input';

interface DateInputProps extends FieldFrameProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  placeholder?: string;
  onChange: (date: string) => void;
  onClear?: () => void;
}

export function DateInput({ value, onChange, ...selectProps }: DateInputProps) {
  const { DateTimePicker } = useServices().adapters;
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  // The native picker works in the phone's time zone.
  function confirmDate(date: Date) {
    setIsOpen(false);
    onChange(new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10));
  }

  return (
    <>
      <SelectInput
        {...selectProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          label={selectProps.label}
          mode="date"
          value={value ? new Date(`${value}T12:00:00`) : new Date()}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
