import {
  isApiError,
  manufacturePreviewInputSchema,
  STOCK_DOC_TYPE_LABELS,
  stockDocInputSchema,
  type StockDoc,
  type StockDocInput,
  type StockDocUpdate,
  type StockOperationType,
} from '@company-manager/contract';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { useRouteMutation } from '../../api/hooks';
import { DateField, SwitchField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSaveRecord } from '../../components/form/use-save-record';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Notice } from '../../components/notice';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { supplierSource } from '../contacts/picker-sources';
import { transferTargetSource, warehouseSource } from '../inventory/picker-sources';
import { ComponentSection } from './component-section';
import { LineEditor } from './line-editor';
import { PurchaseTotal } from './purchase-total';
import { listShortLines } from './short-lines';

function PartyFields({ type }: { type: StockOperationType }) {
  const { control } = useFormContext<StockDocUpdate>();
  switch (type) {
    case 'purchase':
      return (
        <>
          <PickerField control={control} name="contactId" label="Supplier" source={supplierSource} />
          <PickerField control={control} name="toWarehouseId" label="Warehouse" source={warehouseSource} />
        </>
      );
    case 'transfer':
      return (
        <>
          <PickerField control={control} name="fromWarehouseId" label="From" source={warehouseSource} />
          <PickerField control={control} name="toWarehouseId" label="To" source={transferTargetSource} />
        </>
      );
    case 'adjustment':
      return (
        <>
          <PickerField control={control} name="toWarehouseId" label="Warehouse" source={warehouseSource} />
          <SwitchField
            control={control}
            name="isOpening"
            label="Opening stock"
            hint="Stock you already had. It does not count as profit."
          />
        </>
      );
    case 'manufacture':
      return (
        <>
          <PickerField control={control} name="fromWarehouseId" label="Components from" source={warehouseSource} />
          <PickerField control={control} name="toWarehouseId" label="Finished products to" source={warehouseSource} />
        </>
      );
  }
}

function ManufacturePreview() {
  const result = v.safeParse(manufacturePreviewInputSchema, useWatch());
  return (
    result.success && (
      <View style={layout.fullWidth}>
        <ComponentSection input={result.output} />
      </View>
    )
  );
}

function getDraftValues({ date, note, isOpening, lines, ...draft }: StockDoc) {
  return {
    date,
    note,
    isOpening,
    contactId: draft.contactId ?? undefined,
    fromWarehouseId: draft.fromWarehouseId ?? undefined,
    toWarehouseId: draft.toWarehouseId ?? undefined,
    lines: lines.map(({ productId, qty, unitPriceMinor, taxRatePercent, reason }) => ({
      taxRatePercent,
      productId,
      qty,
      unitPriceMinor,
      reason: reason ?? undefined,
    })),
  };
}

export function StockDocFormScreen({ route }: ScreenProps<'StockDocForm'>) {
  const { type, isOpening, draft } = route.params;
  const navigation = useAppNavigation();
  const { getToday } = useFormatters();
  const initialValues = draft ? getDraftValues(draft) : { date: getToday(), isOpening, lines: [] };
  const form = useSchemaForm(stockDocInputSchema, { ...initialValues, type });
  const saveDraft = useSaveRecord('createStockDoc', 'updateStockDoc', draft?.id);
  const postStockDoc = useRouteMutation('postStockDoc');
  useScreenTitle(`${draft ? 'Edit' : 'New'} ${STOCK_DOC_TYPE_LABELS[type].toLowerCase()}`);

  async function saveAndPost(body: StockDocInput) {
    const { id } = await saveDraft(body);
    return postStockDoc.mutateAsync({ params: { id } });
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Post"
      onSubmit={saveAndPost}
      alternative={{ label: 'Save draft', onSubmit: saveDraft }}
      onSaved={draft ? undefined : ({ id }) => navigation.replace('StockDocDetail', { id })}
    >
      {isApiError(postStockDoc.error) && (
        <Notice tone="info" message="This is saved as a draft, and has not been posted." />
      )}
      <PartyFields type={type} />
      <LineEditor type={type} shortLines={listShortLines(postStockDoc.error)} />
      {type === 'purchase' && <PurchaseTotal />}
      {type === 'manufacture' && <ManufacturePreview />}
      <DateField control={form.control} name="date" label="Date" />
      <TextField control={form.control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
