import Big from 'big.js';
import * as currencies from 'dinero.js/currencies';
import { normalizeDecimalText } from './quantity.ts';

/** Upper bound of a single amount. Sums of many amounts may reach `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT_MINOR = 10_000_000_000_000;

export class AmountRangeError extends RangeError {}

// dinero.js lists MGA and MRU in base 5. Their amounts are written with 2 decimals.
const exponentByCurrency = new Map<string, number>(
  Object.values(currencies).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
);

export const CURRENCY_CODES = [...exponentByCurrency.keys()];

export function getCurrencyExponent(currency: string): number {
  const exponent = exponentByCurrency.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return exponent;
}

// Division with this constructor rounds once, from the exact quotient, to a half-even integer.
const IntegerBig = Big();
IntegerBig.DP = 0;
IntegerBig.RM = Big.roundHalfEven;

/** Returns `halfEven(amountMinor × numerator / denominator)` without floating-point arithmetic. */
export function scaleMinor(amountMinor: number, numerator: Big | number, denominator: Big | number = 1): number {
  const result = new IntegerBig(amountMinor).times(numerator).div(denominator);
  if (result.abs().gt(MAX_AMOUNT_MINOR)) {
    throw new AmountRangeError(`amount must not exceed ${MAX_AMOUNT_MINOR}, received ${result.toFixed()}`);
  }
  return result.eq(0) ? 0 : result.toNumber();
}

export function sumMinor(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((subtotalMinor, amountMinor) => {
    const totalMinor = subtotalMinor + amountMinor;
    if (!Number.isSafeInteger(totalMinor)) {
      throw new AmountRangeError(`totalMinor must be a safe integer, received ${totalMinor}`);
    }
    return totalMinor;
  }, 0);
}

/** Parses major units with `.` or `,` as the decimal separator. Returns null for grouping or excess decimals. */
export function parseMoney(text: string, currency: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const decimalText = normalizeDecimalText(text, exponent);
  return decimalText === null ? null : new Big(decimalText).times(10 ** exponent).toNumber();
}

/** Returns major units without a symbol or grouping, for example `12.50`. */
export function formatMajorUnits(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return new Big(amountMinor).div(10 ** exponent).toFixed(exponent);
}

export function createMoneyFormatter(currency: string, locale: string): (amountMinor: number) => string {
  const exponent = getCurrencyExponent(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  });
  return (amountMinor) => numberFormat.format(Number(formatMajorUnits(amountMinor, currency)));
}
