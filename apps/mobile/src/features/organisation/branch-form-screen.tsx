import { branchInputSchema } from '@company-manager/contract';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from './picker-sources';

export function BranchFormScreen({ route }: ScreenProps<'BranchForm'>) {
  const { branch, parentId } = route.params ?? {};
  const form = useSchemaForm(branchInputSchema, branch ?? { parentId });
  const saveBranch = useSaveRecord('createBranch', 'updateBranch', branch?.id);
  useScreenTitle(branch && 'Edit branch');

  return (
    <FormScreen form={form} onSubmit={saveBranch}>
      <TextField control={form.control} name="name" label="Branch name" />
      <PickerField
        control={form.control}
        name="parentId"
        label="Parent branch"
        source={branchSource}
        emptyLabel="None"
      />
    </FormScreen>
  );
}
