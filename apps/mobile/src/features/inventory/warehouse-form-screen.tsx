import { warehouseInputSchema } from '@company-manager/contract';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';

export function WarehouseFormScreen({ route }: ScreenProps<'WarehouseForm'>) {
  const warehouse = route.params?.warehouse;
  const form = useSchemaForm(warehouseInputSchema, warehouse ?? {});
  const saveWarehouse = useSaveRecord('createWarehouse', 'updateWarehouse', warehouse?.id);
  useScreenTitle(warehouse && 'Rename warehouse');

  return (
    <FormScreen form={form} onSubmit={saveWarehouse}>
      <TextField control={form.control} name="name" label="Warehouse name" />
      {!warehouse && (
        <PickerField
          control={form.control}
          name="branchId"
          label="Branch"
          hint="This cannot be changed later."
          source={branchSource}
        />
      )}
    </FormScreen>
  );
}
