import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { PRICE_SOURCE_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { ContactRow } from '../contacts/contact-row';
import { HistorySection } from '../history/history-section';
import { PersonLinkRow } from '../people/person-link-row';
import { formatValidity, getPriceRuleStatus } from './price-rule-text';

export function PriceRuleDetailScreen({ route: { params } }: ScreenProps<'PriceRuleDetail'>) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const canManage = usePermission('priceRules.manage');
  const deletePriceRule = useRouteMutation('deletePriceRule');

  async function deleteAndGoBack() {
    await deletePriceRule.mutateAsync({ params });
    navigation.goBack();
  }

  return (
    <DetailScreen query={useRouteQuery('getPriceRule', { params })}>
      {(rule) => (
        <>
          <DetailHeader
            title={PRICE_SOURCE_LABELS[rule.scope]}
            figure={formatters.formatMoney(rule.priceMinor)}
            caption={formatValidity(rule, formatters)}
            status={getPriceRuleStatus(rule, formatters.getToday())}
          />
          <DetailRow
            label="Product"
            value={rule.productName}
            onPress={() => navigation.push('ProductDetail', { id: rule.productId })}
          />
          {rule.scope === 'customer' ? (
            <ContactRow type="customer" id={rule.scopeId} name={rule.scopeName} />
          ) : (
            <PersonLinkRow label="Agent" id={rule.scopeId} name={rule.scopeName} />
          )}
          {canManage && (
            <View style={layout.paddedStack}>
              <Button
                label="Edit price"
                variant="secondary"
                onPress={() => navigation.push('PriceRuleForm', { rule })}
              />
              <ActionButton
                label="Delete"
                variant="destructive"
                confirmation={{
                  title: `Delete this price for ${rule.scopeName}?`,
                  message: `New sales of ${rule.productName} will no longer use it. Past sales stay as they are.`,
                  confirmLabel: 'Delete price',
                }}
                onPress={deleteAndGoBack}
              />
            </View>
          )}
          <HistorySection entity="price_rules" id={rule.id} />
        </>
      )}
    </DetailScreen>
  );
}
