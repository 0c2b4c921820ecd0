import { branchInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from './picker-sources';

export function BranchFormScreen({ route }: ScreenProps<'BranchForm'>) {
  const { branch, parentId } = route.params ?? {};
  const form = useSchemaForm(branchInputSchema, branch ?? { parentId });
  const createBranch = useRouteMutation('createBranch');
  const updateBranch = useRouteMutation('updateBranch');
  useScreenTitle(branch && 'Edit branch');

  return (
    <FormScreen
      form={form}
      onSubmit={(body) =>
        branch ? updateBranch.mutateAsync({ params: { id: branch.id }, body }) : createBranch.mutateAsync({ body })
      }
    >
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
