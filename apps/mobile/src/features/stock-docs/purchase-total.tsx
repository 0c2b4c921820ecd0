import { amountSchema, createLinesSchema, percentSchema, qtySchema } from '@company-manager/contract';
import { calculateLineAmounts, MAX_AMOUNT_MINOR, sumLineAmounts } from '@company-manager/domain';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormTotal } from './form-total';
import type { LineEditorValues } from './line-editor';

const completeLinesSchema = v.pipe(
  createLinesSchema(v.object({ qty: qtySchema, unitPriceMinor: amountSchema, taxRatePercent: percentSchema })),
  // The exact calculation throws beyond this bound.
  v.check((lines) => lines.reduce((total, line) => total + line.qty * line.unitPriceMinor, 0) < MAX_AMOUNT_MINOR),
);

/** Shows the total to compare with the supplier's invoice, once every line has a valid quantity and cost. */
export function PurchaseTotal() {
  const result = v.safeParse(completeLinesSchema, useWatch<LineEditorValues>({ name: 'lines' }));
  if (!result.success) {
    return null;
  }
  const amounts = result.output.map((line) => calculateLineAmounts({ ...line, discountPercent: 0 }, false));
  return <FormTotal label="Total with tax" amountMinor={sumLineAmounts(amounts).totalMinor} />;
}
