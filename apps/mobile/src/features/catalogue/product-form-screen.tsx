import { productInputSchema } from '@company-manager/contract';
import { useMembership } from '../../api/session-hooks';
import { ColumnRow } from '../../components/adaptive-rows';
import { DecimalField, MoneyField, SwitchField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { BarcodeField } from './barcode-field';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const product = route.params?.product;
  const { pricesIncludeTax } = useMembership().company;
  const form = useSchemaForm(productInputSchema, product ?? { unit: 'piece', costMinor: 0, taxRatePercent: 0 });
  const saveProduct = useSaveRecord('createProduct', 'updateProduct', product?.id);
  const { control } = form;
  useScreenTitle(product && 'Edit product');

  return (
    <FormScreen form={form} onSubmit={saveProduct}>
      <TextField control={control} name="name" label="Product name" />
      <ColumnRow>
        <TextField control={control} name="sku" label="SKU" autoCapitalize="characters" autoCorrect={false} />
        <TextField control={control} name="unit" label="Unit" autoCapitalize="none" />
      </ColumnRow>
      <ColumnRow>
        <MoneyField
          control={control}
          name="basePriceMinor"
          label="Base price"
          hint={pricesIncludeTax ? 'Including tax' : 'Excluding tax'}
        />
        <MoneyField
          control={control}
          name="costMinor"
          label="Usual cost"
          hint="Excluding tax"
          emptyValue={0}
          placeholder="0"
        />
      </ColumnRow>
      <DecimalField control={control} name="taxRatePercent" label="Tax rate (%)" emptyValue={0} placeholder="0" />
      <BarcodeField />
      {product?.isManufactured && <SwitchField control={control} name="isManufactured" label="Made from components" />}
    </FormScreen>
  );
}
