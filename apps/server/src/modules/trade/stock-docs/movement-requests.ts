import { attachBoms, attachProducts } from '#modules/trade/catalogue';
import { calculateAverageValue, type MovementRequest } from '#modules/trade/inventory';
import type { CompanyContext } from '#platform/context.ts';
import { scaleMinor, sumMinor } from '@company-manager/domain';
import { getWarehouseId, type StockDocRecord } from './records.ts';
import { getLineRemainder, listLineRemainders } from './remainders.ts';

type MovedLine = Pick<StockDocRecord['lines'][number], 'id' | 'productId' | 'qty'>;

/** Takes the line's quantity out of the document's source warehouse, at average cost. */
function buildIssue(doc: StockDocRecord, { id, productId, qty }: MovedLine): MovementRequest {
  const warehouseId = getWarehouseId(doc, 'fromWarehouseId');
  return { lineId: id, productId, warehouseId, qty: -qty, calculateValue: calculateAverageValue };
}

/** Adds the line's quantity to the document's target warehouse. */
function buildReceipt(
  doc: StockDocRecord,
  { id, productId, qty }: MovedLine,
  calculateValue: MovementRequest['calculateValue'],
): MovementRequest {
  return { lineId: id, productId, warehouseId: getWarehouseId(doc, 'toWarehouseId'), qty, calculateValue };
}

/** The output of a transfer or manufacture line is worth what that line issued. */
function buildOutput(doc: StockDocRecord, line: MovedLine): MovementRequest {
  return buildReceipt(doc, line, (_level, _qty, earlierMovements) =>
    sumMinor(earlierMovements.filter((movement) => movement.lineId === line.id).map((issue) => -issue.valueMinor)),
  );
}

async function buildAdjustmentRequests(context: CompanyContext, doc: StockDocRecord): Promise<MovementRequest[]> {
  const lines = await attachProducts(context, doc.lines);
  return lines.map((line) =>
    buildReceipt(doc, line, (level, qty) => {
      if (qty > 0 && line.unitPriceMinor !== null) {
        return scaleMinor(line.unitPriceMinor, qty);
      }
      return level.qty > 0 ? calculateAverageValue(level, qty) : scaleMinor(line.product.costMinor, qty);
    }),
  );
}

async function buildManufactureRequests(context: CompanyContext, doc: StockDocRecord): Promise<MovementRequest[]> {
  const lines = await attachBoms(context, doc.lines);
  return lines.flatMap((line) => [
    ...line.components.map(({ componentId, qty }) => buildIssue(doc, { id: line.id, productId: componentId, qty })),
    buildOutput(doc, line),
  ]);
}

/** Returns the stock effect of posting the draft `doc`, in line order. */
export async function buildMovementRequests(context: CompanyContext, doc: StockDocRecord): Promise<MovementRequest[]> {
  switch (doc.type) {
    case 'sale':
    case 'purchase_return':
      return doc.lines.map((line) => buildIssue(doc, line));
    case 'purchase':
      return doc.lines.map((line) => buildReceipt(doc, line, () => line.netMinor));
    case 'transfer':
      return doc.lines.flatMap((line) => [buildIssue(doc, line), buildOutput(doc, line)]);
    case 'adjustment':
      return buildAdjustmentRequests(context, doc);
    case 'manufacture':
      return buildManufactureRequests(context, doc);
    case 'sale_return': {
      const remainders = await listLineRemainders(context, doc.originalDocId);
      return doc.lines.map((line) => {
        const remainder = getLineRemainder(remainders, line.originalLineId);
        return buildReceipt(doc, line, () => scaleMinor(remainder.costMinor, line.qty, remainder.qty));
      });
    }
  }
}
