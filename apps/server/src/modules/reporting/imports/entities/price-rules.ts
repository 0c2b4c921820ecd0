import { createPriceRule, requireValidPeriod, selectPriceRules, updatePriceRule } from '#modules/trade/catalogue';
import { matchContactScope } from '#modules/trade/contacts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { createFieldError, priceRuleInputSchema, type PriceRule } from '@company-manager/contract';
import { DATE, ID_COLUMN, MONEY, TEXT } from '../columns/column-types.ts';
import { type RowValues } from '../columns/column.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { RecordIndex } from '../planning/record-index.ts';
import { listRowIds, loadMemberIndex, loadProductIndex, SKU_COLUMN } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { pickChanges, rejectChanges, requireValue } from '../planning/row-rules.ts';
import { matchTexts } from '../planning/text-keys.ts';

const columns = {
  sku: { ...SKU_COLUMN, field: 'productId', synonyms: [...SKU_COLUMN.synonyms, 'Product'] },
  customer: {
    ...TEXT,
    label: 'Customer',
    synonyms: ['Customer tax ID', 'Customer name', 'Client'],
    hint: 'A name, tax ID or email address. Fill in either Customer or Agent',
  },
  agent: {
    ...TEXT,
    label: 'Agent',
    synonyms: ['Agent email', 'Agent name', 'Seller'],
    hint: 'A name or email address',
  },
  priceMinor: {
    ...MONEY,
    label: 'Price',
    isRequired: true,
    // Beside a special price, `Price` is the product's base price.
    synonyms: ['Special price', 'Customer price', 'Agent price', 'Price', 'Unit price'],
  },
  validFrom: {
    ...DATE,
    label: 'Valid from',
    synonyms: ['Start date', 'From', 'Start'],
    hint: 'If blank, the row updates the price that applies today, or starts today',
  },
  validTo: { ...DATE, label: 'Valid to', synonyms: ['Valid until', 'End date', 'To', 'Until', 'End'] },
  id: ID_COLUMN,
};

type Values = RowValues<typeof columns>;
type RuleTarget = Pick<PriceRule, 'productId' | 'scope' | 'scopeId'>;

async function loadCustomerIndex({ transaction, actor }: RequestContext, rows: Values[]) {
  const texts = rows.map((row) => row.customer);
  const customers = await transaction
    .selectFrom('contacts')
    .select(['id', 'name', 'taxId', 'email'])
    .where('type', '=', 'customer')
    .where(matchContactScope(actor))
    .where((builder) => builder.or(['name', 'taxId', 'email'].map((column) => matchTexts(column, texts))))
    .execute();
  return new RecordIndex('customer', customers, ({ name, taxId, email }) => [name, taxId, email]);
}

function getTargetKey({ productId, scopeId }: RuleTarget): string {
  return `${productId} ${scopeId}`;
}

export const priceRuleImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner(context, rows) {
    const { today } = context;
    const { products, productIds } = await loadProductIndex(
      context,
      rows.map((row) => row.sku),
    );
    const customers = await loadCustomerIndex(context, rows);
    const members = await loadMemberIndex(context);
    const rules = await selectPriceRules(context)
      .where((builder) => builder.or([matchIds('priceRules.id', listRowIds(rows)), matchIds('productId', productIds)]))
      .orderBy('validFrom')
      .execute();
    const matcher = new RowMatcher('sku', rules, (rule) => `${getTargetKey(rule)} ${rule.validFrom}`);
    const currentRules = rules.filter(({ validFrom, validTo }) => validFrom <= today && (validTo ?? today) >= today);
    const currentStartByTarget = new Map(currentRules.map((rule) => [getTargetKey(rule), rule.validFrom]));

    /** A blank cell keeps the product or party of `rule`, which the row names by its id. */
    function resolveTarget({ sku, customer, agent }: Values, rule: PriceRule | undefined): RuleTarget {
      const ids = {
        sku: products.getId('sku', sku),
        customer: customers.getId('customer', customer, rule?.scopeId),
        agent: members.getId('agent', agent, rule?.scopeId),
      };
      if (rule) {
        rejectChanges({ sku: rule.productId, customer: rule.scopeId, agent: rule.scopeId }, ids);
        return rule;
      }
      const scopeId = ids.customer ?? ids.agent;
      if (!scopeId || (ids.customer && ids.agent)) {
        throw createFieldError('customer', 'Name either a customer or an agent');
      }
      return { productId: requireValue(ids, 'sku'), scope: ids.customer ? 'customer' : 'agent', scopeId };
    }

    return {
      planRow(values, rowNumber) {
        const identifiedRule = matcher.findById(values.id);
        const target = resolveTarget(values, identifiedRule);
        const targetKey = getTargetKey(target);
        const validFrom = values.validFrom ?? identifiedRule?.validFrom ?? currentStartByTarget.get(targetKey) ?? today;
        const stored = matcher.matchRow(rowNumber, values.id, `${targetKey} ${validFrom}`);
        const { priceMinor = stored?.priceMinor, validTo = stored?.validTo } = values;
        const input = parseRequestValue(priceRuleInputSchema, { ...target, priceMinor, validFrom, validTo });
        requireValidPeriod(input);
        if (!stored) {
          return { outcome: 'created', write: (writeContext) => createPriceRule(writeContext, input) };
        }
        const changes = pickChanges(stored, { priceMinor, validFrom, validTo });
        return (
          changes && { outcome: 'updated', write: (writeContext) => updatePriceRule(writeContext, stored.id, changes) }
        );
      },
    };
  },
};
