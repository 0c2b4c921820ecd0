import { convertToInstant, convertToZonedTime, type ZonedTime } from '@company-manager/domain';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useMembership } from '../../api/session-hooks';
import { ColumnRow } from '../../components/adaptive-rows';
import { DateInput } from '../../components/form/date-input';
import type { FieldProps } from '../../components/form/fields';
import { SelectInput } from '../../components/form/select-input';
import { Notice } from '../../components/notice';
import { useFormatters } from '../../formatting/use-formatters';
import { useServices } from '../../services/context';

interface InstantFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** While the field is empty, supplies the date or time that the user does not choose. By default it is now. */
  defaultInstant?: string;
}

/** Names the time zone of a form's `InstantField`s if it is not the company's. */
export function FallbackTimeZoneNotice() {
  const { company } = useMembership();
  const { timeZone } = useFormatters();
  return (
    timeZone !== company.timeZone && (
      <Notice
        tone="warning"
        message={`Enter the times in ${timeZone} time. This phone does not know the company’s time zone, ${company.timeZone}.`}
      />
    )
  );
}

/** Edits an instant as a date and a time in `useFormatters().timeZone`. Its form shows a `FallbackTimeZoneNotice`. */
export function InstantField<Values extends FieldValues>({
  control,
  name,
  label,
  defaultInstant,
}: InstantFieldProps<Values>) {
  const { DateTimePicker } = useServices().adapters;
  const { formatTime, timeZone } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);
  const instant: string | undefined = field.value;
  const zonedTime = convertToZonedTime(new Date(instant ?? defaultInstant ?? new Date()), timeZone);

  function applyChange(change: Partial<ZonedTime>) {
    field.onChange(convertToInstant({ ...zonedTime, ...change }, timeZone).toISOString());
  }

  function openTimePicker() {
    Keyboard.dismiss();
    setIsTimePickerOpen(true);
  }

  // The native picker works in the phone's time zone, so only its hour and minute are used.
  function confirmTime(value: Date) {
    setIsTimePickerOpen(false);
    applyChange({ time: value.toTimeString().slice(0, 5) });
  }

  return (
    <>
      <ColumnRow>
        <DateInput
          label={`${label} date`}
          value={instant ? zonedTime.date : null}
          onChange={(date) => applyChange({ date })}
        />
        <SelectInput
          label={`${label} time`}
          icon="clock-outline"
          valueText={instant && formatTime(instant)}
          error={fieldState.error?.message}
          onPress={openTimePicker}
        />
      </ColumnRow>
      {isTimePickerOpen && (
        <DateTimePicker
          label={`${label} time`}
          mode="time"
          value={new Date(`${zonedTime.date}T${zonedTime.time}:00`)}
          onConfirm={confirmTime}
          onDismiss={() => setIsTimePickerOpen(false)}
        />
      )}
    </>
  );
}
