import { lockDateInputSchema } from '@company-manager/contract';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { DateField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';

export function LockDateScreen() {
  const form = useSchemaForm(lockDateInputSchema, { lockDate: useMembership().company.lockDate });
  const setLockDate = useRouteMutation('setLockDate');
  return (
    <FormScreen form={form} onSubmit={(body) => setLockDate.mutateAsync({ body })}>
      <Text variant="bodyLarge">
        Lock a period once you have reported it. Nobody can then record a sale, payment or entry dated on or before this
        day.
      </Text>
      <DateField
        control={form.control}
        name="lockDate"
        label="Locked through"
        emptyLabel="No lock"
        hint="Choose a date before today. Clear it to reopen every period."
      />
    </FormScreen>
  );
}
