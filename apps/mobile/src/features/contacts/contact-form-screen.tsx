import { contactInputSchema } from '@company-manager/contract';
import { usePermission } from '../../api/session-hooks';
import { MoneyField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { EMAIL_INPUT_PROPS } from '../../components/form/text-input';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { type, contact } = route.params;
  const form = useSchemaForm(contactInputSchema, contact ?? { type });
  const saveContact = useSaveRecord('createContact', 'updateContact', contact?.id);
  const canShare = usePermission('company.manage');
  const canSetCreditLimit = usePermission('contacts.manage') && type === 'customer';
  useScreenTitle(`${contact ? 'Edit' : 'New'} ${type}`);

  return (
    <FormScreen form={form} onSubmit={saveContact}>
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={form.control} name="phone" label="Phone (optional)" keyboardType="phone-pad" />
      <TextField control={form.control} name="email" label="Email (optional)" {...EMAIL_INPUT_PROPS} />
      <TextField
        control={form.control}
        name="taxId"
        label="Tax ID (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {canSetCreditLimit && (
        <MoneyField
          control={form.control}
          name="creditLimitMinor"
          label="Credit limit"
          hint="Leave empty for no limit. Enter 0 for no credit."
        />
      )}
      {canShare && (
        <PickerField
          control={form.control}
          name="branchId"
          label="Branch"
          source={branchSource}
          emptyLabel="Shared by all branches"
        />
      )}
    </FormScreen>
  );
}
