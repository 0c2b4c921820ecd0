import { DOCUMENT_KIND_LABELS, documentInputSchema } from '@company-manager/contract';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { createOptions } from '../../components/chip';
import { ChoiceField, DateField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { LocalFile } from '../../device/files';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { OwningBranchField } from '../organisation/owning-branch-field';
import { FilePicker } from './file-picker';
import { useAttachFile } from './queries';

const KIND_OPTIONS = createOptions(DOCUMENT_KIND_LABELS);

const formSchema = v.object({
  ...v.omit(documentInputSchema, ['fileKey']).entries,
  file: v.optional(v.object({ uri: v.string(), name: v.string(), sizeBytes: v.number() })),
});

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const document = route.params?.document;
  const navigation = useAppNavigation();
  const form = useSchemaForm(formSchema, document ?? { kind: 'contract' });
  const { field: fileField } = useController({ control: form.control, name: 'file' });
  const saveDraft = useSaveRecord('createDocument', 'updateDocument', document?.id);
  const attachFile = useAttachFile();
  useScreenTitle(document && 'Edit document');

  function selectFile(file: LocalFile) {
    fileField.onChange(file);
    if (!form.getValues('title')) {
      form.setValue('title', file.name.replace(/\.\w+$/, ''), { shouldValidate: true });
    }
  }

  // The draft is saved first, so that it survives a failed upload.
  async function saveDocument({ file, ...body }: v.InferOutput<typeof formSchema>) {
    const { id } = await saveDraft(body);
    if (file) {
      void attachFile(id, file);
    }
    return id;
  }

  return (
    <FormScreen
      form={form}
      onSubmit={saveDocument}
      onSaved={document ? undefined : (id) => navigation.replace('DocumentDetail', { id })}
    >
      <FilePicker
        label={document?.fileKey ? 'Replace the file' : 'File'}
        hint={fileField.value ? `Selected: ${fileField.value.name}` : 'A PDF or a photo, up to 25 MB.'}
        onPick={selectFile}
      />
      <TextField control={form.control} name="title" label="Title" />
      <ChoiceField control={form.control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <DateField control={form.control} name="expiresAt" label="Expiry date" emptyLabel="No expiry" />
      <OwningBranchField />
    </FormScreen>
  );
}
