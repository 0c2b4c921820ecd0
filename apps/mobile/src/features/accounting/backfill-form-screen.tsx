import { backfillInputSchema } from '@company-manager/contract';
import { addDays } from '@company-manager/domain';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { DateField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { formatDate } from '../../formatting/dates';
import type { ScreenProps } from '../../navigation/types';

export function BackfillFormScreen({ route }: ScreenProps<'BackfillForm'>) {
  const { firstEventDate } = route.params;
  const { lockDate } = useMembership().company;
  const form = useSchemaForm(backfillInputSchema, {
    id: useClientId(),
    startDate: lockDate && lockDate >= firstEventDate ? addDays(lockDate, 1) : firstEventDate,
  });
  const createBackfill = useRouteMutation('createBackfill');
  return (
    <FormScreen form={form} submitLabel="Start posting" onSubmit={(body) => createBackfill.mutateAsync({ body })}>
      <Text variant="bodyLarge">
        This backfills the ledger: every sale, purchase and payment from the start date gets its own journal entry, and
        anything earlier becomes opening balances. Nothing is posted twice.
      </Text>
      <DateField
        control={form.control}
        name="startDate"
        label="Start date"
        hint={`Your first activity was on ${formatDate(firstEventDate)}.`}
      />
    </FormScreen>
  );
}
