import { warehouseInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';

export function WarehouseFormScreen({ route }: ScreenProps<'WarehouseForm'>) {
  const warehouse = route.params?.warehouse;
  const form = useSchemaForm(warehouseInputSchema, warehouse ?? {});
  const createWarehouse = useRouteMutation('createWarehouse');
  const updateWarehouse = useRouteMutation('updateWarehouse');
  useScreenTitle(warehouse && 'Rename warehouse');

  return (
    <FormScreen
      form={form}
      onSubmit={(body) =>
        warehouse
          ? updateWarehouse.mutateAsync({ params: { id: warehouse.id }, body })
          : createWarehouse.mutateAsync({ body })
      }
    >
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
