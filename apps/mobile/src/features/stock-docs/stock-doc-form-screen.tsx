import { stockDocInputSchema, type StockDocInput, type StockDocUpdate } from '@company-manager/contract';
import { useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { Button, IconButton } from '../../components/button';
import { FieldFrame } from '../../components/form/field-frame';
import { DateField, DecimalField, MoneyField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { usePicker } from '../../components/picker/use-picker';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { layout, spacing } from '../../theme';
import { productSource } from '../catalogue/picker-sources';
import { supplierSource } from '../contacts/picker-sources';
import { warehouseSource } from '../inventory/picker-sources';

function LineFields({ index, productId, onRemove }: { index: number; productId: string; onRemove: () => void }) {
  const { control } = useFormContext<StockDocInput>();
  const { data: product } = useRouteQuery('getProduct', { params: { id: productId } });
  return (
    <View style={{ marginBottom: spacing.md }}>
      <View style={layout.row}>
        <Text variant="titleMedium" style={layout.fill}>
          {product?.name}
        </Text>
        <IconButton label="Remove line" icon="delete-outline" onPress={onRemove} />
      </View>
      <View style={layout.fieldRow}>
        <DecimalField control={control} name={`lines.${index}.qty`} label="Quantity" style={layout.fill} />
        <MoneyField control={control} name={`lines.${index}.unitPriceMinor`} label="Unit cost" style={layout.fill} />
      </View>
    </View>
  );
}

function LineEditor() {
  const { fields, append, remove } = useFieldArray<StockDocUpdate>({ name: 'lines' });
  const { errors } = useFormState<StockDocInput>({ name: 'lines' });
  const picker = usePicker({
    source: productSource,
    onSelect: (product) => append({ productId: product.id, qty: 1, unitPriceMinor: product.costMinor }),
  });
  return (
    <FieldFrame label="Lines" error={errors.lines?.message ?? errors.lines?.root?.message}>
      {fields.map((line, index) => (
        <LineFields key={line.id} index={index} productId={line.productId} onRemove={() => remove(index)} />
      ))}
      <Button label="Add product" icon="plus" variant="secondary" onPress={picker.openPicker} />
      {picker.sheet}
    </FieldFrame>
  );
}

export function StockDocFormScreen({ route }: ScreenProps<'StockDocForm'>) {
  const navigation = useAppNavigation();
  const { adapters } = useServices();
  const { getToday } = useFormatters();
  const [id] = useState(() => adapters.createUuid());
  const form = useSchemaForm(stockDocInputSchema, { id, type: route.params.type, date: getToday(), lines: [] });
  const createStockDoc = useRouteMutation('createStockDoc');
  const postStockDoc = useRouteMutation('postStockDoc');

  const saveDraft = (body: StockDocInput) => createStockDoc.mutateAsync({ body });

  async function saveAndPost(body: StockDocInput) {
    await saveDraft(body);
    return postStockDoc.mutateAsync({ params: { id } });
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Post"
      onSubmit={saveAndPost}
      alternative={{ label: 'Save draft', onSubmit: saveDraft }}
      onSaved={() => navigation.replace('StockDocDetail', { id })}
    >
      <PickerField control={form.control} name="contactId" label="Supplier" source={supplierSource} />
      <PickerField control={form.control} name="toWarehouseId" label="Warehouse" source={warehouseSource} />
      <DateField control={form.control} name="date" label="Date" />
      <LineEditor />
    </FormScreen>
  );
}
