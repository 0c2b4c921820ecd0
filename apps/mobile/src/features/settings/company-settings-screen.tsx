import { companyUpdateSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { DecimalField, SwitchField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { CalendarFields } from '../onboarding/calendar-fields';

export function CompanySettingsScreen() {
  const form = useSchemaForm(companyUpdateSchema, useMembership().company);
  const updateCompany = useRouteMutation('updateCompany');
  return (
    <FormScreen form={form} onSubmit={(body) => updateCompany.mutateAsync({ body })}>
      <TextField control={form.control} name="name" label="Company name" autoCapitalize="words" />
      <CalendarFields />
      <DecimalField
        control={form.control}
        name="maxSellerDiscountPercent"
        label="Discount limit (%)"
        hint="The most that an employee or agent may take off a line."
        emptyValue={0}
        placeholder="0"
      />
      <SwitchField
        control={form.control}
        name="pricesIncludeTax"
        label="Sale prices include tax"
        hint="Applies to new sales. Purchase prices always exclude tax."
      />
    </FormScreen>
  );
}
