import { warehouseInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { branchSource } from '../organisation/picker-sources';

export function WarehouseFormScreen() {
  const form = useSchemaForm(warehouseInputSchema, {});
  const createWarehouse = useRouteMutation('createWarehouse');
  return (
    <FormScreen form={form} onSubmit={(body) => createWarehouse.mutateAsync({ body })}>
      <TextField control={form.control} name="name" label="Warehouse name" />
      <PickerField
        control={form.control}
        name="branchId"
        label="Branch"
        hint="This cannot be changed later."
        source={branchSource}
      />
    </FormScreen>
  );
}
