import { contactNoteInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { DateField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';

export function NoteFormScreen({ route }: ScreenProps<'ContactNoteForm'>) {
  const form = useSchemaForm(contactNoteInputSchema, { date: useFormatters().getToday() });
  const id = useClientId();
  const createNote = useRouteMutation('createContactNote');
  return (
    <FormScreen
      form={form}
      onSubmit={(body) => createNote.mutateAsync({ params: { id: route.params.contactId }, body: { ...body, id } })}
    >
      <TextField control={form.control} name="note" label="Note" multiline />
      <DateField control={form.control} name="date" label="Date" />
    </FormScreen>
  );
}
