import { posUnitInputSchema, type PosUnit, type PosUnitInput } from '@company-manager/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, IconButton } from '../../components/button';
import { FieldFrame } from '../../components/form/field-frame';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { usePicker } from '../../components/picker/use-picker';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { branchSource } from '../organisation/picker-sources';
import { memberSource } from '../people/picker-sources';
import { warehouseSource } from './picker-sources';

function SellersField({ initialSellers }: { initialSellers: PosUnit['sellers'] }) {
  const { field, fieldState } = useController<PosUnitInput, 'memberIds'>({ name: 'memberIds' });
  const [sellers, setSellers] = useState(initialSellers);
  const listOtherSellers = (memberId: string) => sellers.filter((seller) => seller.id !== memberId);

  function changeSellers(nextSellers: PosUnit['sellers']) {
    setSellers(nextSellers);
    field.onChange(nextSellers.map((seller) => seller.id));
  }

  const picker = usePicker({
    source: memberSource,
    onSelect: (member) => changeSellers([...listOtherSellers(member.id), member]),
  });
  return (
    <FieldFrame
      label="Sellers"
      hint="Owners and the branch's managers can always sell here."
      error={fieldState.error?.message}
    >
      {sellers.map(({ id, name }) => (
        <View key={id} style={layout.row}>
          <Text variant="bodyLarge" style={layout.fill}>
            {name}
          </Text>
          <IconButton label={`Remove ${name}`} icon="close" onPress={() => changeSellers(listOtherSellers(id))} />
        </View>
      ))}
      <Button label="Add seller" icon="plus" variant="secondary" onPress={picker.openPicker} />
      {picker.sheet}
    </FieldFrame>
  );
}

export function PosFormScreen({ route }: ScreenProps<'PosForm'>) {
  const pos = route.params?.pos;
  const sellers = pos?.sellers ?? [];
  const form = useSchemaForm(posUnitInputSchema, { ...pos, memberIds: sellers.map((seller) => seller.id) });
  const savePosUnit = useSaveRecord('createPosUnit', 'updatePosUnit', pos?.id);
  useScreenTitle(pos && 'Edit point of sale');

  return (
    <FormScreen form={form} onSubmit={savePosUnit}>
      <TextField control={form.control} name="name" label="Name" />
      {!pos && (
        <>
          <PickerField control={form.control} name="branchId" label="Branch" source={branchSource} />
          <PickerField
            control={form.control}
            name="warehouseId"
            label="Sells from"
            hint="The branch and the warehouse cannot be changed later."
            source={{ ...warehouseSource, creation: undefined }}
            emptyLabel="A new warehouse of its own"
          />
        </>
      )}
      <SellersField initialSellers={sellers} />
    </FormScreen>
  );
}
