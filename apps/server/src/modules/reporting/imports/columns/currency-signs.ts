function formatCurrencySign(currency: string, locale: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const parts = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).formatToParts(1);
  return parts.find((part) => part.type === 'currency')?.value ?? currency;
}

/** Matches the code and the signs of `currency`, as written in English and in its own country. */
export function buildCurrencyPattern(currency: string): RegExp {
  // An ISO 4217 code starts with its country's code.
  const homeLocale = new Intl.Locale(`und-${currency.slice(0, 2)}`).maximize().toString();
  const signs = ['en-001', homeLocale].flatMap((locale) => [
    formatCurrencySign(currency, locale, 'symbol'),
    formatCurrencySign(currency, locale, 'narrowSymbol'),
  ]);
  const alternatives = [currency, ...signs]
    .toSorted((left, right) => right.length - left.length)
    .map((sign) => sign.normalize('NFKC').replace(/\.$/, '').replace(/[$.]/g, '\\$&'));
  return new RegExp(`(?<!\\p{L})(${alternatives.join('|')})(?!\\p{L})((?<=\\p{L})\\.)?`, 'iu');
}
