import { memberInputSchema, type Member } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { EMAIL_INPUT_PROPS } from '../../components/form/text-input';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { QueryView } from '../../components/states';
import { useToast } from '../../components/toast';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useBranchTree } from '../organisation/queries';
import { AccessFields } from './access-fields';
import { JobFields } from './job-fields';

function InviteForm({ defaultBranchId }: { defaultBranchId?: string }) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useSchemaForm(memberInputSchema, {
    role: 'employee',
    branchIds: defaultBranchId ? [defaultBranchId] : [],
  });
  const inviteMember = useRouteMutation('inviteMember');

  function showPeople({ email }: Member) {
    showToast(`The invitation is on its way to ${email}`);
    navigation.popTo('PeopleList');
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Send invitation"
      onSubmit={(body) => inviteMember.mutateAsync({ body })}
      onSaved={showPeople}
    >
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        hint="They sign in with this address."
        {...EMAIL_INPUT_PROPS}
      />
      <AccessFields />
      <JobFields />
    </FormScreen>
  );
}

export function InviteFormScreen({ route }: ScreenProps<'InviteForm'>) {
  const viewer = useMembership();
  const branchId = route.params?.branchId ?? viewer.branchIds[0];
  return (
    <QueryView query={useBranchTree()}>
      {(branches) => <InviteForm defaultBranchId={branches.length === 1 ? branches[0]?.id : branchId} />}
    </QueryView>
  );
}
