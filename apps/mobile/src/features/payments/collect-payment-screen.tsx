import { paymentInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { AmountFields, ContactField } from './payment-fields';

export function CollectPaymentScreen({ route }: ScreenProps<'CollectPayment'>) {
  const navigation = useAppNavigation();
  const id = useClientId();
  const form = useSchemaForm(paymentInputSchema, { id, posId: route.params.posId, direction: 'in', method: 'cash' });
  const createPayment = useRouteMutation('createPayment');
  return (
    <FormScreen
      form={form}
      submitLabel="Collect"
      onSubmit={(body) => createPayment.mutateAsync({ body })}
      onSaved={() => navigation.replace('PaymentDetail', { id })}
    >
      <ContactField type="customer" />
      <AmountFields />
      <TextField control={form.control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
