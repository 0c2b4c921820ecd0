// Each field connects one input to react-hook-form. An empty input has the value null.
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../chip';
import { DateInput } from './date-input';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { DecimalInput, MoneyInput, type NumberInputProps } from './number-inputs';
import { SwitchInput } from './switch-input';
import { TextInput, type TextInputProps } from './text-input';

export interface FieldProps<Values extends FieldValues> extends FieldFrameProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> & Omit<NumberInputProps, 'value' | 'onChange'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values> & TextInputProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInput
      {...inputProps}
      value={field.value ?? ''}
      onChangeText={(text) => field.onChange(text.trim() === '' ? null : text)}
      error={fieldState.error?.message}
    />
  );
}

export function MoneyField<Values extends FieldValues>({
  control,
  name,
  error,
  ...inputProps
}: NumberFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <MoneyInput
      {...inputProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message ?? error}
    />
  );
}

export function DecimalField<Values extends FieldValues>({
  control,
  name,
  error,
  ...inputProps
}: NumberFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DecimalInput
      {...inputProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message ?? error}
    />
  );
}

/** `emptyLabel` makes the date optional, and is shown while there is none. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  emptyLabel,
  ...frameProps
}: FieldProps<Values> & { emptyLabel?: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...frameProps}
      value={field.value ?? null}
      placeholder={emptyLabel}
      onChange={field.onChange}
      onClear={emptyLabel ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function SwitchField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchInput label={label} hint={hint} value={field.value ?? false} onChange={field.onChange} />;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: FieldProps<Values> & { options: Option<string | number>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <ChipGroup options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
