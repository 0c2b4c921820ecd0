import Big from 'big.js';

export const QTY_DECIMALS = 4;
export const MAX_QTY = 1_000_000_000;

export function sumQty(quantities: readonly number[]): number {
  return quantities.reduce((total, qty) => total.plus(qty), new Big(0)).toNumber();
}

/** Returns the product, rounded half-even to `QTY_DECIMALS`. */
export function multiplyQty(qty: number, factor: number): number {
  return new Big(qty).times(factor).round(QTY_DECIMALS, Big.roundHalfEven).toNumber();
}

export function hasAtMostDecimals(value: number, maxDecimals: number): boolean {
  return Number.isFinite(value) && new Big(value).round(maxDecimals).eq(value);
}

/** Converts typed input to `-123.45` form. Returns null if it is not a number with at most `maxDecimals`. */
export function normalizeDecimalText(text: string, maxDecimals: number): string | null {
  const match = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  const [, sign = '', integerDigits = '', fractionDigits = ''] = match ?? [];
  if (integerDigits + fractionDigits === '' || fractionDigits.length > maxDecimals) {
    return null;
  }
  return `${sign}${integerDigits || '0'}.${fractionDigits || '0'}`;
}

/** Parses a typed quantity or percentage. Returns null for invalid input. */
export function parseQty(text: string): number | null {
  const decimalText = normalizeDecimalText(text, QTY_DECIMALS);
  return decimalText === null ? null : Number(decimalText);
}
