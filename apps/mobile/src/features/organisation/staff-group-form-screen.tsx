import { staffGroupInputSchema } from '@company-manager/contract';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from './picker-sources';
import { STAFF_GROUP_KINDS } from './staff-group-kinds';

export function StaffGroupFormScreen({ route }: ScreenProps<'StaffGroupForm'>) {
  const { table, branchId, group } = route.params;
  const { noun, createRoute, updateRoute } = STAFF_GROUP_KINDS[table];
  const form = useSchemaForm(staffGroupInputSchema, group ?? { branchId });
  const saveGroup = useSaveRecord(createRoute, updateRoute, group?.id);
  useScreenTitle(`${group ? 'Rename' : 'New'} ${noun}`);

  return (
    <FormScreen form={form} onSubmit={saveGroup}>
      <TextField control={form.control} name="name" label="Name" />
      {!group && <PickerField control={form.control} name="branchId" label="Branch" source={branchSource} />}
    </FormScreen>
  );
}
