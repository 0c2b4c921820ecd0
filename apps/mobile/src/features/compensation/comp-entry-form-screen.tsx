import { COMP_ENTRY_KIND_LABELS, compEntryInputSchema } from '@company-manager/contract';
import { isPaymentKind, type CompEntryKind } from '@company-manager/domain';
import { useWatch } from 'react-hook-form';
import { useRouteMutation } from '../../api/hooks';
import { createOptions } from '../../components/chip';
import { ReadOnlyField } from '../../components/form/field-frame';
import { ChoiceField, DateField, MoneyField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';
import { PAYMENT_METHOD_OPTIONS } from '../payments/payment-text';
import { useCompensation } from './queries';

const KIND_HINTS: Record<CompEntryKind, string> = {
  salary: 'Adds earned pay to the balance. Record a payout when you pay it.',
  commission: 'Adds to the balance.',
  bonus: 'Adds to the balance.',
  advance: 'Money paid early. It already reduces the balance, so do not deduct it again.',
  payout: 'Money paid to the person. It reduces the balance.',
  deduction: 'Reduces the balance without a payment.',
};

export function CompEntryFormScreen({ route }: ScreenProps<'CompEntryForm'>) {
  const { memberId } = route.params;
  const { formatMoney, getToday } = useFormatters();
  const { member, query } = useCompensation(memberId);
  const form = useSchemaForm(compEntryInputSchema, {
    id: useClientId(),
    memberId,
    kind: 'salary',
    method: 'cash',
    date: getToday(),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const createEntry = useRouteMutation('createCompEntry');

  return (
    <FormScreen form={form} onSubmit={(body) => createEntry.mutateAsync({ body })}>
      <ReadOnlyField label="Person" valueText={member?.name} />
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        options={createOptions(COMP_ENTRY_KIND_LABELS)}
        hint={KIND_HINTS[kind]}
      />
      <MoneyField
        control={control}
        name="amountMinor"
        label="Amount"
        isLarge
        hint={query.data && `Current balance: ${formatMoney(query.data.balanceMinor)}`}
      />
      {isPaymentKind(kind) && (
        <ChoiceField control={control} name="method" label="Paid by" options={PAYMENT_METHOD_OPTIONS} />
      )}
      <DateField control={control} name="date" label="Date" />
      <PickerField
        control={control}
        name="branchId"
        label="Branch"
        source={branchSource}
        emptyLabel="The person’s branch"
      />
      <TextField control={control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
