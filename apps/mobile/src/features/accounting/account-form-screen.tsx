import { accountInputSchema } from '@company-manager/contract';
import { createOptions } from '../../components/chip';
import { ChoiceField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { ACCOUNT_TYPE_LABELS } from './ledger-text';

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>) {
  const account = route.params?.account;
  const form = useSchemaForm(accountInputSchema, account ?? {});
  const saveAccount = useSaveRecord('createAccount', 'updateAccount', account?.id);
  useScreenTitle(account && 'Edit account');

  return (
    <FormScreen form={form} onSubmit={saveAccount}>
      <TextField control={form.control} name="name" label="Account name" />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint="Accounts are listed in the order of their codes."
        autoCorrect={false}
      />
      {!account?.systemKey && (
        <ChoiceField
          control={form.control}
          name="type"
          label="Type"
          hint="This cannot change once the account has entries."
          options={createOptions(ACCOUNT_TYPE_LABELS)}
        />
      )}
    </FormScreen>
  );
}
