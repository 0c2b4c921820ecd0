import { formatMajorUnits, parseMoney, parseQty } from '@company-manager/domain';
import { useState } from 'react';
import { useMembership } from '../../api/session-hooks';
import { TextInput, type TextInputProps } from './text-input';

export interface NumberInputProps extends Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null while the input is empty, and NaN while its text is not a valid number. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** The value that an empty input stands for. */
  emptyValue?: number | null;
}

interface Conversion {
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

function NumberInput({
  value,
  onChange,
  emptyValue = null,
  parseText,
  formatValue,
  ...inputProps
}: NumberInputProps & Conversion) {
  // The typed text, such as "1,", is shown for as long as it stands for the current value.
  const [typedText, setTypedText] = useState('');
  const convertText = (text: string) => (text.trim() === '' ? emptyValue : (parseText(text) ?? Number.NaN));
  const valueText = value === null || Number.isNaN(value) ? '' : formatValue(value);

  function changeText(text: string) {
    setTypedText(text);
    onChange(convertText(text));
  }

  return (
    <TextInput
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...inputProps}
      value={Object.is(convertText(typedText), value) ? typedText : valueText}
      onChangeText={changeText}
    />
  );
}

/** The user types major units. `value` is in minor units. */
export function MoneyInput(props: NumberInputProps) {
  const { currency } = useMembership().company;
  return (
    <NumberInput
      {...props}
      suffix={props.isLarge ? currency : undefined}
      parseText={(text) => parseMoney(text, currency)}
      formatValue={(value) => formatMajorUnits(value, currency)}
    />
  );
}

/** For a quantity or percentage. */
export function DecimalInput(props: NumberInputProps) {
  return <NumberInput {...props} parseText={parseQty} formatValue={String} />;
}
