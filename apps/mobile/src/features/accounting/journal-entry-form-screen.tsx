import { journalEntryInputSchema, MAX_LINE_COUNT } from '@company-manager/contract';
import { MAX_AMOUNT_MINOR, sumMinor } from '@company-manager/domain';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRouteMutation } from '../../api/hooks';
import { ColumnRow } from '../../components/adaptive-rows';
import { Button, IconButton } from '../../components/button';
import { DateField, MoneyField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { DetailRow } from '../../components/rows';
import { useFormatters, type Formatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { layout, spacing } from '../../theme';
import { branchSource } from '../organisation/picker-sources';
import { manualAccountSource } from './picker-sources';

const EMPTY_LINE = { accountId: '', debitMinor: 0, creditMinor: 0 };
const AMOUNT_FIELDS = [
  { field: 'debitMinor', label: 'Debit' },
  { field: 'creditMinor', label: 'Credit' },
] as const;

/** Text that is not a number arrives as NaN, which fails both comparisons. */
function isValidAmount(amountMinor = 0): boolean {
  return amountMinor >= 0 && amountMinor <= MAX_AMOUNT_MINOR;
}

function describeDifference(differenceMinor: number, { formatMoney }: Formatters): string | undefined {
  if (differenceMinor === 0) {
    return undefined;
  }
  const comparison = differenceMinor > 0 ? 'Debits exceed credits' : 'Credits exceed debits';
  return `${comparison} by ${formatMoney(Math.abs(differenceMinor))}.`;
}

export function JournalEntryFormScreen() {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const form = useSchemaForm(journalEntryInputSchema, {
    id: useClientId(),
    date: formatters.getToday(),
    lines: [EMPTY_LINE, EMPTY_LINE],
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const debitMinor = sumMinor(lines.map((line) => line.debitMinor ?? 0).filter(isValidAmount));
  const creditMinor = sumMinor(lines.map((line) => line.creditMinor ?? 0).filter(isValidAmount));
  const createEntry = useRouteMutation('createJournalEntry');

  return (
    <FormScreen
      form={form}
      blockedReason={describeDifference(debitMinor - creditMinor, formatters)}
      onSubmit={(body) => createEntry.mutateAsync({ body })}
      onSaved={({ id }) => navigation.replace('JournalEntryDetail', { id })}
    >
      <TextField control={control} name="memo" label="Memo" />
      <ColumnRow>
        <DateField control={control} name="date" label="Date" />
        <PickerField
          control={control}
          name="branchId"
          label="Branch"
          source={branchSource}
          emptyLabel="Automatic"
          hint="Your branch, or else the company"
        />
      </ColumnRow>
      {fields.map(({ id }, index) => (
        <View key={id} style={{ gap: spacing.sm, marginTop: spacing.sm }}>
          <View style={[layout.row, { alignItems: 'flex-end' }]}>
            <PickerField
              control={control}
              name={`lines.${index}.accountId`}
              label={`Account ${index + 1}`}
              source={manualAccountSource}
              style={layout.fill}
            />
            {fields.length > 2 && (
              <IconButton label={`Remove line ${index + 1}`} icon="delete-outline" onPress={() => remove(index)} />
            )}
          </View>
          <ColumnRow>
            {AMOUNT_FIELDS.map(({ field, label }) => (
              <MoneyField
                key={field}
                control={control}
                name={`lines.${index}.${field}`}
                label={label}
                aria-label={`${label} ${index + 1}`}
                emptyValue={0}
                error={isValidAmount(lines[index]?.[field]) ? undefined : 'Enter a valid amount'}
              />
            ))}
          </ColumnRow>
        </View>
      ))}
      <Button
        label="Add line"
        icon="plus"
        variant="secondary"
        isDisabled={fields.length >= MAX_LINE_COUNT}
        onPress={() => append(EMPTY_LINE)}
      />
      <View style={layout.fullWidth}>
        <DetailRow label="Debits" value={formatters.formatMoney(debitMinor)} />
        <DetailRow label="Credits" value={formatters.formatMoney(creditMinor)} />
        <DetailRow label="Difference" value={formatters.formatMoney(Math.abs(debitMinor - creditMinor))} isTotal />
      </View>
    </FormScreen>
  );
}
