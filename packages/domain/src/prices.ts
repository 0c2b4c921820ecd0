export const PRICE_RULE_SCOPES = ['customer', 'agent'] as const;
export const PRICE_SOURCES = [...PRICE_RULE_SCOPES, 'base', 'manual'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

export interface PriceRuleTerms {
  scope: (typeof PRICE_RULE_SCOPES)[number];
  scopeId: string;
  priceMinor: number;
  validFrom: string;
  validTo: string | null;
  /** Increases with each created rule. */
  sequenceNumber: number;
}

export interface PriceCriteria {
  date: string;
  customerId: string | null;
  agentId: string | null;
}

export interface ResolvedPrice {
  unitPriceMinor: number;
  priceSource: PriceSource;
}

/** Applies the customer rule, else the agent rule, else the base price. */
export function resolvePrice(
  product: { basePriceMinor: number; priceRules: readonly PriceRuleTerms[] },
  { date, customerId, agentId }: PriceCriteria,
): ResolvedPrice {
  const validRules = product.priceRules
    .filter((rule) => rule.validFrom <= date && (rule.validTo === null || date <= rule.validTo))
    .sort((left, right) => right.validFrom.localeCompare(left.validFrom) || right.sequenceNumber - left.sequenceNumber);
  const rule =
    validRules.find(({ scope, scopeId }) => scope === 'customer' && scopeId === customerId) ??
    validRules.find(({ scope, scopeId }) => scope === 'agent' && scopeId === agentId);
  return rule
    ? { unitPriceMinor: rule.priceMinor, priceSource: rule.scope }
    : { unitPriceMinor: product.basePriceMinor, priceSource: 'base' };
}
