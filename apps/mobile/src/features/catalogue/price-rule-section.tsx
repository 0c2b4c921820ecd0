import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails, PRICE_SOURCE_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { formatValidity, getPriceRuleStatus } from './price-rule-text';

interface PriceRuleSectionProps {
  title: string;
  productId?: string;
  customerId?: string;
}

/** Lists the price rules of one product or of one customer. */
export function PriceRuleSection({ title, productId, customerId }: PriceRuleSectionProps) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const canManage = usePermission('priceRules.manage');
  const addAction = { label: 'Add price', onPress: () => navigation.push('PriceRuleForm', { productId, customerId }) };
  return (
    <Section title={title} action={canManage ? addAction : undefined}>
      <PagedRows
        query={useRouteList('listPriceRules', { query: { productId, scopeId: customerId, limit: 10 } })}
        emptyMessage="None. The base price applies."
        renderItem={(rule) => (
          <ListRow
            key={rule.id}
            title={productId ? rule.scopeName : rule.productName}
            subtitle={joinDetails(productId && PRICE_SOURCE_LABELS[rule.scope], formatValidity(rule, formatters))}
            value={formatters.formatMoney(rule.priceMinor)}
            status={getPriceRuleStatus(rule, formatters.getToday())}
            onPress={() => navigation.push('PriceRuleDetail', { id: rule.id })}
          />
        )}
      />
    </Section>
  );
}
