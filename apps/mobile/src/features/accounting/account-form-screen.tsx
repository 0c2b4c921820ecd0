import { accountInputSchema, type AccountInput } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { createOptions } from '../../components/chip';
import { ChoiceField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { ACCOUNT_TYPE_LABELS } from './ledger-text';

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>) {
  const account = route.params?.account;
  const form = useSchemaForm(accountInputSchema, account ?? {});
  const createAccount = useRouteMutation('createAccount');
  const updateAccount = useRouteMutation('updateAccount');
  useScreenTitle(account && 'Edit account');

  function saveAccount(body: AccountInput) {
    return account
      ? updateAccount.mutateAsync({ params: { id: account.id }, body })
      : createAccount.mutateAsync({ body });
  }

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
