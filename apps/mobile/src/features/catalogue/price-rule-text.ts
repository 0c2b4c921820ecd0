import type { PriceRule } from '@company-manager/contract';
import type { Status } from '../../components/status-chip';
import type { Formatters } from '../../formatting/use-formatters';

export function formatValidity({ validFrom, validTo }: PriceRule, { formatDate }: Formatters): string {
  return validTo ? `${formatDate(validFrom)} – ${formatDate(validTo)}` : `From ${formatDate(validFrom)}`;
}

/** A rule that is valid on `today` has no status. */
export function getPriceRuleStatus({ validFrom, validTo }: PriceRule, today: string): Status | undefined {
  if (validFrom > today) {
    return { label: 'Scheduled', tone: 'info' };
  }
  return validTo !== null && validTo < today ? { label: 'Ended', tone: 'neutral' } : undefined;
}
