import { BALANCE_ADJUSTMENT_LABELS, balanceAdjustmentInputSchema } from '@company-manager/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRouteMutation } from '../../api/hooks';
import { createOptions } from '../../components/chip';
import { ChoiceField, DateField, MoneyField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { SwitchInput } from '../../components/form/switch-input';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';
import { ContactField } from './payment-fields';

const KIND_OPTIONS = createOptions(BALANCE_ADJUSTMENT_LABELS);
const KIND_HINTS = {
  opening: 'What was owed before you started using this app.',
  write_off: 'An amount that will not be paid.',
};

export function BalanceAdjustmentFormScreen({ route }: ScreenProps<'BalanceAdjustmentForm'>) {
  const { contact } = route.params;
  const { getToday } = useFormatters();
  const id = useClientId();
  const [isCredit, setIsCredit] = useState(false);
  const form = useSchemaForm(balanceAdjustmentInputSchema, {
    id,
    contactId: contact.id,
    branchId: contact.branchId,
    kind: 'opening',
    date: getToday(),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const createAdjustment = useRouteMutation('createBalanceAdjustment');
  const sign = kind === 'opening' && isCredit ? -1 : 1;

  return (
    <FormScreen
      form={form}
      onSubmit={(values) =>
        createAdjustment.mutateAsync({ body: { ...values, amountMinor: sign * values.amountMinor } })
      }
    >
      <ContactField type={contact.type} isFixed />
      <ChoiceField control={control} name="kind" label="Type" hint={KIND_HINTS[kind]} options={KIND_OPTIONS} />
      <MoneyField control={control} name="amountMinor" label="Amount" isLarge />
      {kind === 'opening' && (
        <SwitchInput
          label="Paid in advance"
          hint="The amount is a credit, not a debt."
          value={isCredit}
          onChange={setIsCredit}
        />
      )}
      <PickerField control={control} name="branchId" label="Branch" source={branchSource} />
      <DateField control={control} name="date" label="Date" />
      <TextField control={control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
