import { PAYMENT_LABELS, paymentInputSchema, SETTLING_DIRECTIONS } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { ChoiceField, DateField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';
import { AmountFields, ContactField } from './payment-fields';
import { REFUND_DIRECTIONS } from './payment-text';

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const { contactType, initialValues } = route.params;
  const { getToday } = useFormatters();
  const id = useClientId();
  const form = useSchemaForm(paymentInputSchema, {
    id,
    date: getToday(),
    direction: SETTLING_DIRECTIONS[contactType],
    method: 'cash',
    ...initialValues,
  });
  const { control } = form;
  const createPayment = useRouteMutation('createPayment');
  const directionOptions = [SETTLING_DIRECTIONS[contactType], REFUND_DIRECTIONS[contactType]].map((value) => ({
    value,
    label: PAYMENT_LABELS[contactType][value],
  }));

  return (
    <FormScreen form={form} onSubmit={(body) => createPayment.mutateAsync({ body })}>
      <ContactField type={contactType} isFixed={initialValues?.contactId !== undefined} />
      <ChoiceField control={control} name="direction" label="Type" options={directionOptions} />
      <AmountFields />
      {!initialValues?.docId && <PickerField control={control} name="branchId" label="Branch" source={branchSource} />}
      <DateField control={control} name="date" label="Date" />
      <TextField control={control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
