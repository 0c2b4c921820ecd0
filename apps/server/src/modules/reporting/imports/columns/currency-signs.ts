/** Signs in common use that `Intl` does not know. */
const INFORMAL_SIGNS_BY_CURRENCY: Record<string, string[]> = {
  AED: ['Dh', 'Dhs'],
  AUD: ['AU$'],
  BDT: ['Tk'],
  CAD: ['C$', 'Can$'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  EGP: ['LE', '£'],
  GHS: ['₵', 'GH¢'],
  INR: ['Rs'],
  KES: ['Kshs', 'Sh'],
  MAD: ['Dh', 'Dhs'],
  NGN: ['N'],
  PHP: ['P'],
  RUB: ['руб', 'р'],
  SAR: ['SR'],
  SGD: ['S$'],
  THB: ['บาท'],
  TRY: ['TL'],
  UAH: ['грн'],
  VND: ['đ', 'VNĐ'],
};

const CURRENCY_DISPLAYS = ['symbol', 'narrowSymbol', 'name'] as const;

/** Returns the symbols of `currency` in `locale`, and its singular and plural name. */
function listLocalSigns(currency: string, locale: string): string[] {
  return CURRENCY_DISPLAYS.flatMap((currencyDisplay) => {
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay,
      maximumFractionDigits: 0,
    });
    const parts = [1, 100].flatMap((amount) => formatter.formatToParts(amount));
    return parts.filter((part) => part.type === 'currency').map((part) => part.value);
  });
}

/** Returns a function that removes the code, signs and names of `currency`, in English and in its own country. */
export function createCurrencyRemover(currency: string): (text: string) => string {
  // An ISO 4217 code starts with its country's code.
  const region = currency.slice(0, 2);
  const homeLocale = `${new Intl.Locale(`und-${region}`).maximize().language}-${region}`;
  const signs = ['en-001', homeLocale].flatMap((locale) => listLocalSigns(currency, locale));
  const alternatives = [currency, ...signs, ...(INFORMAL_SIGNS_BY_CURRENCY[currency] ?? [])]
    .map((sign) =>
      sign
        .normalize('NFKC')
        .replace(/\.$/, '')
        .replace(/[$.()]/g, '\\$&'),
    )
    .toSorted((left, right) => right.length - left.length)
    .join('|');
  // The code can directly precede a sign, as in `CAD$`. The period belongs to `kr.`, but not to the sign of `$.50`.
  const pattern = new RegExp(`(?<!\\p{L})(${currency})?(${alternatives})(?!\\p{L})((?<!\\p{Sc})\\.)?`, 'giu');
  return (text) => text.normalize('NFKC').replace(pattern, '');
}

/** Returns whether `text` has a letter or a currency sign. */
export function hasUnit(text: string): boolean {
  return /[\p{L}\p{Sc}]/u.test(text);
}
