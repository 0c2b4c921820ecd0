import { amountSchema, percentSchema, qtySchema } from '@company-manager/contract';
import { formatMajorUnits, MAX_AMOUNT_MINOR } from '@company-manager/domain';
import { View } from 'react-native';
import * as v from 'valibot';
import { useMembership, usePermission } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { DecimalField, MoneyField } from '../../components/form/fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Sheet } from '../../components/sheet';
import { layout } from '../../theme';
import type { LineTerms, PricedLine } from './cart';

function createTermsSchema(line: PricedLine, maxDiscountPercent: number) {
  return v.pipe(
    v.object({
      qty: qtySchema,
      manualPriceMinor: v.nullable(amountSchema),
      discountPercent: v.pipe(
        percentSchema,
        v.maxValue(maxDiscountPercent, `You may give at most ${maxDiscountPercent}%`),
      ),
    }),
    v.forward(
      v.check(
        ({ qty, manualPriceMinor }) => qty * (manualPriceMinor ?? line.unitPriceMinor) <= MAX_AMOUNT_MINOR,
        'The line total is too large',
      ),
      ['qty'],
    ),
  );
}

export function LineSheet({
  line,
  onApply,
  onClose,
}: {
  line: PricedLine;
  onApply: (terms: LineTerms) => void;
  onClose: () => void;
}) {
  const { currency, maxSellerDiscountPercent } = useMembership().company;
  const canOverride = usePermission('sales.override');
  const maxDiscountPercent = canOverride ? 100 : maxSellerDiscountPercent;
  const { qty, manualPriceMinor, discountPercent } = line;
  const { control, handleSubmit } = useSchemaForm(createTermsSchema(line, maxDiscountPercent), {
    qty,
    manualPriceMinor,
    discountPercent,
  });

  const applyTerms = handleSubmit((terms) => {
    onApply(terms);
    onClose();
  });

  return (
    <Sheet title={line.productName} onClose={onClose}>
      <View style={layout.paddedStack}>
        <DecimalField control={control} name="qty" label={`Quantity (${line.unit})`} autoFocus />
        {canOverride && (
          <MoneyField
            control={control}
            name="manualPriceMinor"
            label="Unit price"
            hint="Leave empty for the catalogue price."
            placeholder={manualPriceMinor === null ? formatMajorUnits(line.unitPriceMinor, currency) : undefined}
          />
        )}
        {(maxDiscountPercent > 0 || discountPercent > 0) && (
          <DecimalField control={control} name="discountPercent" label="Discount (%)" emptyValue={0} placeholder="0" />
        )}
        <Button label="Apply" onPress={() => void applyTerms()} />
      </View>
    </Sheet>
  );
}
