import { priceRuleInputSchema, type PriceRule } from '@company-manager/contract';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ChipGroup, createOptions } from '../../components/chip';
import { FieldFrame, ReadOnlyField } from '../../components/form/field-frame';
import { DateField, MoneyField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { customerSource } from '../contacts/picker-sources';
import { memberSource } from '../people/picker-sources';
import { productSource } from './picker-sources';

const SCOPE_OPTIONS = createOptions({ customer: 'A customer', agent: 'An agent' });

function ScopeFields() {
  const { control, setValue } = useFormContext<Pick<PriceRule, 'scope' | 'scopeId'>>();
  const scope = useWatch({ control, name: 'scope' });

  function changeScope(nextScope: PriceRule['scope']) {
    setValue('scope', nextScope);
    setValue('scopeId', '');
  }

  return (
    <>
      <FieldFrame label="Price for">
        <ChipGroup options={SCOPE_OPTIONS} value={scope} onChange={changeScope} />
      </FieldFrame>
      {scope === 'customer' && (
        <PickerField control={control} name="scopeId" label="Customer" source={customerSource} />
      )}
      {scope === 'agent' && <PickerField control={control} name="scopeId" label="Agent" source={memberSource} />}
    </>
  );
}

function FixedProductField({ id }: { id: string }) {
  const { formatMoney } = useFormatters();
  const { data: product } = useRouteQuery('getProduct', { params: { id } });
  const hint = product && `Base price ${formatMoney(product.basePriceMinor)}`;
  return <ReadOnlyField label="Product" valueText={product?.name} hint={hint} />;
}

function FixedCustomerField({ id }: { id: string }) {
  const { data: customer } = useRouteQuery('getContact', { params: { id } });
  return <ReadOnlyField label="Customer" valueText={customer?.name} />;
}

export function PriceRuleFormScreen({ route }: ScreenProps<'PriceRuleForm'>) {
  const { productId, customerId, rule } = route.params;
  const { pricesIncludeTax } = useMembership().company;
  const { getToday } = useFormatters();
  const form = useSchemaForm(
    priceRuleInputSchema,
    rule ?? { productId, scope: 'customer', scopeId: customerId, validFrom: getToday() },
  );
  const { control } = form;
  const saveRule = useSaveRecord('createPriceRule', 'updatePriceRule', rule?.id);
  useScreenTitle(rule && 'Edit price rule');

  return (
    <FormScreen form={form} onSubmit={saveRule}>
      {rule && (
        <>
          <FixedProductField id={rule.productId} />
          <ReadOnlyField label="Price for" valueText={rule.scopeName} />
        </>
      )}
      {customerId !== undefined && (
        <>
          <FixedCustomerField id={customerId} />
          <PickerField control={control} name="productId" label="Product" source={productSource} />
        </>
      )}
      {productId !== undefined && (
        <>
          <FixedProductField id={productId} />
          <ScopeFields />
        </>
      )}
      <MoneyField
        control={control}
        name="priceMinor"
        label="Price"
        hint={pricesIncludeTax ? 'Including tax' : 'Excluding tax'}
      />
      <DateField control={control} name="validFrom" label="First day" />
      <DateField control={control} name="validTo" label="Last day" emptyLabel="No end" />
    </FormScreen>
  );
}
