import { calculateAverageValue, type MovementRequest } from '#modules/trade/inventory';
import type { StockDocRecord } from './records.ts';

function getWarehouseId(doc: StockDocRecord, column: 'fromWarehouseId' | 'toWarehouseId'): string {
  const warehouseId = doc[column];
  if (warehouseId === null) {
    throw new TypeError(`${column} of ${doc.type} ${doc.id} must not be null`);
  }
  return warehouseId;
}

/** Returns the stock effect of posting `doc`, in line order. */
export function buildMovementRequests(doc: StockDocRecord): MovementRequest[] {
  return doc.lines.map(({ id: lineId, productId, qty, netMinor }) =>
    doc.type === 'purchase'
      ? { lineId, productId, warehouseId: getWarehouseId(doc, 'toWarehouseId'), qty, calculateValue: () => netMinor }
      : {
          lineId,
          productId,
          warehouseId: getWarehouseId(doc, 'fromWarehouseId'),
          qty: -qty,
          calculateValue: calculateAverageValue,
        },
  );
}
