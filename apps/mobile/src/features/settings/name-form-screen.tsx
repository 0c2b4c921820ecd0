import { memberInputSchema } from '@company-manager/contract';
import * as v from 'valibot';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';

const nameFormSchema = v.pick(memberInputSchema, ['name']);

export function NameFormScreen() {
  const { memberId, name } = useMembership();
  const form = useSchemaForm(nameFormSchema, { name });
  const updateMember = useRouteMutation('updateMember');
  return (
    <FormScreen form={form} onSubmit={(body) => updateMember.mutateAsync({ params: { id: memberId }, body })}>
      <TextField control={form.control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
    </FormScreen>
  );
}
