import type { CompanyUpdate } from '@company-manager/contract';
import { useFormContext } from 'react-hook-form';
import { DateField, TextField } from '../../components/form/fields';

/** The `fiscalStart` and `timeZone` fields of the enclosing company form. */
export function CalendarFields() {
  const { control } = useFormContext<CompanyUpdate>();
  return (
    <>
      <DateField control={control} name="fiscalStart" label="Fiscal year starts on" />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="A region and city, such as Europe/Berlin. It decides which day a sale or shift belongs to."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
