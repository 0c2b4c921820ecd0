import { qtySchema, stockReturnInputSchema, type StockDocRemainder } from '@company-manager/contract';
import { calculateRefund, scaleMinor, sumMinor } from '@company-manager/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useRouteMutation } from '../../api/hooks';
import { Button } from '../../components/button';
import { FieldFrame } from '../../components/form/field-frame';
import { ChoiceField, DecimalField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { SwitchInput } from '../../components/form/switch-input';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { formatUnit, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { PAYMENT_METHOD_OPTIONS } from '../payments/payment-text';
import { FormTotal } from './form-total';

/** The form lists every line of the original. A line whose quantity is empty or zero is not returned. */
function createReturnFormSchema(remainder: StockDocRemainder) {
  const remainingQtyByLineId = new Map(remainder.lines.map((line) => [line.lineId, line.qty]));
  const lineSchema = v.pipe(
    v.object({ lineId: v.string(), qty: v.union([v.literal(0), qtySchema], 'Enter a valid quantity') }),
    v.forward(
      v.check(({ lineId, qty }) => qty <= (remainingQtyByLineId.get(lineId) ?? 0), 'This is more than can be returned'),
      ['qty'],
    ),
  );
  return v.object({
    ...stockReturnInputSchema.entries,
    lines: v.pipe(
      v.array(lineSchema),
      v.filterItems((line) => line.qty > 0),
      v.minLength(1, 'Enter a quantity for at least one item'),
    ),
  });
}

/** Sums the lines whose entered quantity is valid. `enteredLines` are in the order of `returnableLines`. */
function calculateReturnTotal(returnableLines: StockDocRemainder['lines'], enteredLines: { qty: number }[]): number {
  return sumMinor(
    returnableLines.map((line, index) => {
      const qty = enteredLines[index]?.qty ?? 0;
      return qty > 0 && qty <= line.qty ? scaleMinor(line.totalMinor, qty, line.qty) : 0;
    }),
  );
}

export function ReturnFormScreen({ route }: ScreenProps<'ReturnForm'>) {
  const { doc, remainder } = route.params;
  const navigation = useAppNavigation();
  const { formatMoney, formatQty } = useFormatters();
  const id = useClientId();
  const [isRefunded, setIsRefunded] = useState(remainder.dueMinor <= 0);
  const returnableLines = remainder.lines.filter((line) => line.qty > 0);
  const form = useSchemaForm(createReturnFormSchema(remainder), {
    id,
    refundMethod: doc.payments[0]?.method ?? 'cash',
    lines: returnableLines.map(({ lineId }) => ({ lineId, qty: 0 })),
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const enteredLines = useWatch({ control, name: 'lines' });
  const totalMinor = calculateReturnTotal(returnableLines, enteredLines);
  const createReturn = useRouteMutation('createReturn');
  useScreenTitle(`Return from ${doc.number}`);

  function fillRemainingQuantities() {
    returnableLines.forEach(({ qty }, index) => form.setValue(`lines.${index}.qty`, qty, { shouldDirty: true }));
    form.clearErrors('lines');
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Post return"
      onSubmit={(values) =>
        createReturn.mutateAsync({
          params: { id: doc.id },
          body: { ...values, refundMethod: isRefunded ? values.refundMethod : null },
        })
      }
      onSaved={() => navigation.replace('StockDocDetail', { id })}
    >
      <FieldFrame label="Enter the quantities to return" error={errors.lines?.message ?? errors.lines?.root?.message} />
      {returnableLines.map(({ lineId, qty, totalMinor }, index) => {
        const line = doc.lines.find((candidate) => candidate.id === lineId);
        return (
          line && (
            <DecimalField
              key={lineId}
              control={control}
              name={`lines.${index}.qty`}
              label={line.productName}
              hint={joinDetails(`Up to ${formatQty(qty)}, for ${formatMoney(totalMinor)}`, formatUnit(line.unit))}
              emptyValue={0}
              placeholder="0"
            />
          )
        );
      })}
      <Button label="Return everything" variant="secondary" onPress={fillRemainingQuantities} />
      <FormTotal label="Value of the return" amountMinor={totalMinor} />
      {doc.contactName !== null && (
        <SwitchInput
          label="Refund what was overpaid"
          hint={`Otherwise it stays on the account of ${doc.contactName}.`}
          value={isRefunded}
          onChange={setIsRefunded}
        />
      )}
      {isRefunded && (
        <>
          <FormTotal label="To refund" amountMinor={calculateRefund(totalMinor, remainder.dueMinor)} />
          <ChoiceField control={control} name="refundMethod" label="Refund by" options={PAYMENT_METHOD_OPTIONS} />
        </>
      )}
      <TextField control={control} name="note" label="Note (optional)" />
    </FormScreen>
  );
}
