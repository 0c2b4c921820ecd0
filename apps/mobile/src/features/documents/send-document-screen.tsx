import { sendDocumentInputSchema, type SignerInput } from '@company-manager/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { IconButton } from '../../components/button';
import { Chip } from '../../components/chip';
import { FieldFrame, ReadOnlyField } from '../../components/form/field-frame';
import { DateField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Notice } from '../../components/notice';
import type { PickerItem, PickerSource } from '../../components/picker/picker-source';
import { usePicker } from '../../components/picker/use-picker';
import { SecondaryText } from '../../components/text';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { customerSource, supplierSource } from '../contacts/picker-sources';
import { memberSource } from '../people/picker-sources';

interface SelectedSigner extends PickerItem {
  note: string;
  input: SignerInput;
}

function buildMemberSigner({ id, name }: PickerItem): SelectedSigner {
  return { id, name, note: 'Signs in the app', input: { memberId: id } };
}

function buildContactSigner({ id, name, email }: PickerItem & { email: string | null }): SelectedSigner {
  return {
    id,
    name,
    note: email ? `Gets a link at ${email}` : 'Has no email address, so signs in person',
    input: { contactId: id },
  };
}

function AddSignerChip<Item extends PickerItem>(props: { source: PickerSource<Item>; onSelect: (item: Item) => void }) {
  const picker = usePicker(props);
  return (
    <>
      <Chip label={`Add ${props.source.noun}`} icon="plus" onPress={picker.openPicker} />
      {picker.sheet}
    </>
  );
}

export function SendDocumentScreen({ route }: ScreenProps<'SendDocument'>) {
  const { id, title, expiresAt } = route.params.document;
  const form = useSchemaForm(sendDocumentInputSchema, { signers: [], expiresAt });
  const { field, fieldState } = useController({ control: form.control, name: 'signers' });
  const [signers, setSigners] = useState<SelectedSigner[]>([]);
  const sendDocument = useRouteMutation('sendDocument');

  function changeSigners(nextSigners: SelectedSigner[]) {
    setSigners(nextSigners);
    field.onChange(nextSigners.map(({ input }) => input));
  }

  const listOtherSigners = (signer: SelectedSigner) => signers.filter((candidate) => candidate.id !== signer.id);
  const addSigner = (signer: SelectedSigner) => changeSigners([...listOtherSigners(signer), signer]);

  return (
    <FormScreen form={form} submitLabel="Send" onSubmit={(body) => sendDocument.mutateAsync({ params: { id }, body })}>
      <ReadOnlyField label="Document" valueText={title} />
      <FieldFrame label="Signers" error={fieldState.error?.message}>
        {signers.map((signer) => (
          <View key={signer.id} style={layout.row}>
            <View style={layout.fill}>
              <Text variant="bodyLarge">{signer.name}</Text>
              <SecondaryText variant="bodySmall">{signer.note}</SecondaryText>
            </View>
            <IconButton
              label={`Remove ${signer.name}`}
              icon="close"
              onPress={() => changeSigners(listOtherSigners(signer))}
            />
          </View>
        ))}
        <View style={layout.chipRow}>
          <AddSignerChip source={memberSource} onSelect={(member) => addSigner(buildMemberSigner(member))} />
          <AddSignerChip source={customerSource} onSelect={(contact) => addSigner(buildContactSigner(contact))} />
          <AddSignerChip source={supplierSource} onSelect={(contact) => addSigner(buildContactSigner(contact))} />
        </View>
      </FieldFrame>
      <DateField
        control={form.control}
        name="expiresAt"
        label="Expiry date"
        emptyLabel="No expiry"
        hint="After this day the document is expired, whether or not it is signed."
      />
      <Notice tone="info" message="After sending, the document and its signers cannot be changed." />
    </FormScreen>
  );
}
