import { type Contact, type ContactType, type PaymentInput } from '@company-manager/contract';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRouteQuery } from '../../api/hooks';
import { ReadOnlyField } from '../../components/form/field-frame';
import { ChoiceField, MoneyField } from '../../components/form/fields';
import { PickerField } from '../../components/form/picker-field';
import { type PickerSource } from '../../components/picker/picker-source';
import { useFormatters } from '../../formatting/use-formatters';
import { CONTACT_TYPE_LABELS, formatBalance } from '../contacts/contact-text';
import { customerSource, supplierSource } from '../contacts/picker-sources';
import { PAYMENT_METHOD_OPTIONS } from './payment-text';

/** Shows the payment's contact with their balance. Unless `isFixed`, the user chooses the contact. */
export function ContactField({ type, isFixed = false }: { type: ContactType; isFixed?: boolean }) {
  const formatters = useFormatters();
  const { control } = useFormContext<PaymentInput>();
  const id = useWatch({ control, name: 'contactId' });
  const { data: contact } = useRouteQuery('getContact', { params: { id } }, { enabled: Boolean(id) });
  const frameProps = { label: CONTACT_TYPE_LABELS[type], hint: contact && formatBalance(contact, formatters) };
  if (isFixed) {
    return <ReadOnlyField {...frameProps} valueText={contact?.name} />;
  }
  const source: PickerSource<Contact> = {
    ...(type === 'customer' ? customerSource : supplierSource),
    getSubtitle: (option) => formatBalance(option, formatters),
  };
  return <PickerField {...frameProps} control={control} name="contactId" source={source} />;
}

export function AmountFields() {
  const { control } = useFormContext<PaymentInput>();
  return (
    <>
      <MoneyField control={control} name="amountMinor" label="Amount" isLarge />
      <ChoiceField control={control} name="method" label="Method" options={PAYMENT_METHOD_OPTIONS} />
    </>
  );
}
