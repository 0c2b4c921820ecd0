import { assetInputSchema } from '@company-manager/contract';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { ChipGroup } from '../../components/chip';
import { DateField, MoneyField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { OwningBranchField } from '../organisation/owning-branch-field';

const SUGGESTED_CATEGORY_COUNT = 8;

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>) {
  const asset = route.params?.asset;
  const { getToday } = useFormatters();
  const form = useSchemaForm(assetInputSchema, asset ?? { purchaseDate: getToday() });
  const category = useWatch({ control: form.control, name: 'category' });
  const { data: categories } = useRouteQuery('listAssetCategories', { query: { limit: SUGGESTED_CATEGORY_COUNT } });
  const saveAsset = useSaveRecord('createAsset', 'updateAsset', asset?.id);
  useScreenTitle(asset && 'Edit asset');

  return (
    <FormScreen form={form} onSubmit={saveAsset}>
      <TextField control={form.control} name="name" label="Name" />
      <TextField
        control={form.control}
        name="tag"
        label="Tag"
        hint="The unique code on its label, such as VAN-01."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View>
        <TextField control={form.control} name="category" label="Category" />
        <ChipGroup
          options={categories?.items.map(({ name }) => ({ value: name, label: name })) ?? []}
          value={category}
          onChange={(name) => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })}
        />
      </View>
      <MoneyField control={form.control} name="purchaseCostMinor" label="Purchase cost" />
      <DateField control={form.control} name="purchaseDate" label="Purchase date" />
      <OwningBranchField />
    </FormScreen>
  );
}
