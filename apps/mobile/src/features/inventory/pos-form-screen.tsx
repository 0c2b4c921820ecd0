import { posUnitInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { branchSource } from '../organisation/picker-sources';
import { warehouseSource } from './picker-sources';

export function PosFormScreen() {
  const form = useSchemaForm(posUnitInputSchema, {});
  const createPosUnit = useRouteMutation('createPosUnit');
  return (
    <FormScreen form={form} onSubmit={(body) => createPosUnit.mutateAsync({ body })}>
      <TextField control={form.control} name="name" label="Name" />
      <PickerField control={form.control} name="branchId" label="Branch" source={branchSource} />
      <PickerField
        control={form.control}
        name="warehouseId"
        label="Sells from"
        source={warehouseSource}
        emptyLabel="A new warehouse of its own"
      />
    </FormScreen>
  );
}
