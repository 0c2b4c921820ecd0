import { memberInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { EMAIL_INPUT_PROPS } from '../../components/form/text-input';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { QueryView } from '../../components/query-view';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useBranchTree } from '../organisation/queries';
import { AccessFields } from './access-fields';
import { JobFields } from './job-fields';

function InviteForm({ defaultBranchId }: { defaultBranchId?: string }) {
  const navigation = useAppNavigation();
  const form = useSchemaForm(memberInputSchema, {
    role: 'employee',
    branchIds: defaultBranchId ? [defaultBranchId] : [],
  });
  const id = useClientId();
  const inviteMember = useRouteMutation('inviteMember');

  return (
    <FormScreen
      form={form}
      submitLabel="Send invitation"
      onSubmit={(body) => inviteMember.mutateAsync({ body: { ...body, id } })}
      onSaved={() => navigation.popTo('PeopleList')}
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
