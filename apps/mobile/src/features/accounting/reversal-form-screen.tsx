import { journalReversalSchema } from '@company-manager/contract';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { DateField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';

export function ReversalFormScreen({ route }: ScreenProps<'JournalReversalForm'>) {
  const { id, memo, date } = route.params.entry;
  const { formatDate, getToday } = useFormatters();
  const form = useSchemaForm(journalReversalSchema, { date: getToday() });
  const reverseEntry = useRouteMutation('reverseJournalEntry');
  return (
    <FormScreen
      form={form}
      submitLabel="Post reversal"
      onSubmit={(body) => reverseEntry.mutateAsync({ params: { id }, body })}
    >
      <Text variant="bodyLarge">
        This cancels “{memo}” of {formatDate(date)} with an opposite entry. Both stay in the journal, and the reversal
        cannot be undone.
      </Text>
      <DateField control={form.control} name="date" label="Date of the reversal" />
    </FormScreen>
  );
}
