import { memberUpdateSchema, type MemberUpdate } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { ScreenProps } from '../../navigation/types';
import { AccessFields } from './access-fields';
import { JobFields } from './job-fields';

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>) {
  const { id, name, role, branchIds, departmentId, position } = route.params.member;
  const form = useSchemaForm(memberUpdateSchema, { name, role, branchIds, departmentId, position });
  const { dirtyFields } = form.formState;
  const updateMember = useRouteMutation('updateMember');

  // An unchanged value may be stale, and sending it would undo someone else's change of role or branches.
  function saveChangedFields(values: MemberUpdate) {
    const body = Object.fromEntries(Object.entries(values).filter(([field]) => field in dirtyFields));
    return updateMember.mutateAsync({ params: { id }, body });
  }

  return (
    <FormScreen form={form} onSubmit={saveChangedFields}>
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <AccessFields isRoleEditable={usePermission('company.manage')} />
      <JobFields />
    </FormScreen>
  );
}
