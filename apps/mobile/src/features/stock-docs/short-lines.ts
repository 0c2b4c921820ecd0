import { isApiError, type ShortLine } from '@company-manager/contract';
import type { Formatters } from '../../formatting/use-formatters';

/** Returns the short products that a refused posting named, or none for any other `error`. */
export function listShortLines(error: unknown): ShortLine[] {
  return isApiError(error, 'insufficient_stock') ? error.data.lines : [];
}

/** Returns text such as `2 short`, or undefined if the product is not short. */
export function describeShortage(
  shortLines: ShortLine[],
  productId: string,
  { formatQty }: Formatters,
): string | undefined {
  const shortLine = shortLines.find((line) => line.productId === productId);
  return shortLine && `${formatQty(shortLine.short)} short`;
}
