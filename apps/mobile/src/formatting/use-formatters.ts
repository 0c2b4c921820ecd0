import { createMoneyFormatter, getBusinessDate, isValidTimeZone, QTY_DECIMALS } from '@company-manager/domain';
import { useMembership } from '../api/session-hooks';
import { useServices } from '../services/context';
import { createInstantFormatters, formatDate } from './dates';

function createFormatters(locale: string, currency: string, companyTimeZone: string, phoneTimeZone: string) {
  // Hermes throws for a zone that the phone's system does not list, such as Europe/Kyiv on an older Android.
  const timeZone = [companyTimeZone, phoneTimeZone].find(isValidTimeZone) ?? 'UTC';
  const qtyFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: QTY_DECIMALS });
  return {
    /** Use it instead of `company.timeZone`, which this phone may not support. */
    timeZone,
    ...createInstantFormatters(locale, timeZone),
    formatDate,
    formatMoney: createMoneyFormatter(currency, locale),
    formatQty: (qty: number) => qtyFormat.format(qty),
    getToday: () => getBusinessDate(new Date(), timeZone),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// Every list row formats values, and constructing an Intl formatter is slow on Hermes.
const formattersByKey = new Map<string, Formatters>();

function getFormatters(...settings: Parameters<typeof createFormatters>): Formatters {
  const formatters = formattersByKey.get(settings.join()) ?? createFormatters(...settings);
  formattersByKey.set(settings.join(), formatters);
  return formatters;
}

/** Returns formatters for the phone's locale and the company's currency and time zone. */
export function useFormatters(): Formatters {
  const { currency, timeZone } = useMembership().company;
  const { regionalSettings } = useServices().adapters;
  return getFormatters(regionalSettings.locale, currency, timeZone, regionalSettings.timeZone);
}
