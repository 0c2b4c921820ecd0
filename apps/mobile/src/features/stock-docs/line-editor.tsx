import { type Product, type ShortLine, type StockDocUpdate, type StockOperationType } from '@company-manager/contract';
import { useState } from 'react';
import { useController, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { ColumnRow } from '../../components/adaptive-rows';
import { Button } from '../../components/button';
import { ChipGroup } from '../../components/chip';
import { FieldFrame } from '../../components/form/field-frame';
import { DecimalField, MoneyField, TextField } from '../../components/form/fields';
import { DecimalInput } from '../../components/form/number-inputs';
import { usePicker } from '../../components/picker/use-picker';
import { useFormatters } from '../../formatting/use-formatters';
import { manufacturedProductSource, productSource } from '../catalogue/picker-sources';
import { ProductLineFrame } from '../catalogue/product-line-frame';
import { describeShortage } from './short-lines';

type FormLine = Required<StockDocUpdate>['lines'][number] & {
  /** Only for showing the total. The server applies the product's own rate. */
  taxRatePercent: number;
};

export interface LineEditorValues {
  isOpening?: boolean;
  lines: FormLine[];
}

const OPENING_REASON = 'Opening stock';
const SIGN_OPTIONS = [
  { value: 1, label: 'Add to stock' },
  { value: -1, label: 'Take out' },
];

interface LineFieldsProps {
  index: number;
  shortage: string | undefined;
}

function QuantityField({ index, shortage }: LineFieldsProps) {
  const { control } = useFormContext<LineEditorValues>();
  return <DecimalField control={control} name={`lines.${index}.qty`} label="Quantity" error={shortage} />;
}

function PurchaseFields({ index }: LineFieldsProps) {
  const { control } = useFormContext<LineEditorValues>();
  return (
    <ColumnRow>
      <DecimalField control={control} name={`lines.${index}.qty`} label="Quantity" />
      <MoneyField
        control={control}
        name={`lines.${index}.unitPriceMinor`}
        label="Unit cost"
        hint="Excluding tax"
        placeholder="Usual cost"
      />
    </ColumnRow>
  );
}

// A phone's decimal keypad has no minus key, so the sign is a control of its own.
function AdjustmentFields({ index, shortage }: LineFieldsProps) {
  const { control } = useFormContext<LineEditorValues>();
  const { field, fieldState } = useController({ control, name: `lines.${index}.qty` });
  const [sign, setSign] = useState(field.value < 0 ? -1 : 1);

  function changeSign(nextSign: number) {
    setSign(nextSign);
    field.onChange(Math.abs(field.value) * nextSign);
  }

  return (
    <>
      <ChipGroup options={SIGN_OPTIONS} value={sign} onChange={changeSign} />
      <ColumnRow>
        <DecimalInput
          label="Quantity"
          value={field.value * sign}
          onChange={(qty) => field.onChange((qty ?? Number.NaN) * sign)}
          error={fieldState.error?.message ?? shortage}
        />
        {sign > 0 && (
          <MoneyField
            control={control}
            name={`lines.${index}.unitPriceMinor`}
            label="Unit cost"
            placeholder="Average"
          />
        )}
      </ColumnRow>
      <TextField control={control} name={`lines.${index}.reason`} label="Reason" />
    </>
  );
}

const LINE_FIELDS_BY_TYPE = {
  purchase: PurchaseFields,
  adjustment: AdjustmentFields,
  transfer: QuantityField,
  manufacture: QuantityField,
};

export function LineEditor({ type, shortLines }: { type: StockOperationType; shortLines: ShortLine[] }) {
  const formatters = useFormatters();
  const { control, getValues } = useFormContext<LineEditorValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const LineFields = LINE_FIELDS_BY_TYPE[type];

  function addLine(product: Product) {
    const isOpening = getValues('isOpening');
    append({
      productId: product.id,
      qty: 1,
      taxRatePercent: product.taxRatePercent,
      unitPriceMinor: type === 'purchase' || isOpening ? product.costMinor : null,
      reason: isOpening ? OPENING_REASON : null,
    });
  }

  const picker = usePicker({
    source: type === 'manufacture' ? manufacturedProductSource : productSource,
    onSelect: addLine,
  });
  return (
    <FieldFrame label="Lines" error={errors.lines?.message ?? errors.lines?.root?.message}>
      {fields.map(({ id, productId }, index) => (
        <ProductLineFrame key={id} productId={productId} onRemove={() => remove(index)}>
          <LineFields index={index} shortage={describeShortage(shortLines, productId, formatters)} />
        </ProductLineFrame>
      ))}
      <Button label="Add product" icon="plus" variant="secondary" onPress={picker.openPicker} />
      {picker.sheet}
    </FieldFrame>
  );
}
