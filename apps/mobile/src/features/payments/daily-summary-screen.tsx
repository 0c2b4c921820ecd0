import { type DailySummary } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { DetailHeader } from '../../components/detail-screen';
import { DateInput } from '../../components/form/date-input';
import { Notice } from '../../components/notice';
import { QueryView } from '../../components/query-view';
import { ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { formatCount, joinDetails, PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { useUnsentSales } from '../sales/queries';

function SellerSection({ seller }: { seller: DailySummary['sellers'][number] }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const describeAmount = (label: string, amountMinor: number) =>
    amountMinor !== 0 && `${label} ${formatMoney(amountMinor)}`;
  return (
    <Section>
      <ListRow
        icon="account-outline"
        title={seller.name}
        subtitle={joinDetails(
          `${formatCount(seller.saleCount, 'sale')} for ${formatMoney(seller.salesTotalMinor)}`,
          describeAmount('On account', seller.onAccountMinor),
          describeAmount('Sales voided', seller.voidedSalesMinor),
        )}
        onPress={() => navigation.push('PersonDetail', { id: seller.memberId })}
      />
      {seller.methods.map((totals) => (
        <ListRow
          key={totals.method}
          title={PAYMENT_METHOD_LABELS[totals.method]}
          subtitle={joinDetails(
            describeAmount('Sales', totals.salesMinor),
            describeAmount('Collected', totals.collectionsMinor),
            describeAmount('Refunded', totals.refundsMinor),
            describeAmount('Voided', totals.voidsMinor),
          )}
          value={formatMoney(totals.netMinor)}
        />
      ))}
    </Section>
  );
}

export function DailySummaryScreen({ route }: ScreenProps<'DailySummary'>) {
  const { posId } = route.params;
  const { formatMoney, getToday } = useFormatters();
  const [date, setDate] = useState(getToday);
  const query = useRouteQuery('getDailySummary', { params: { id: posId }, query: { date } });
  const unsentCount = useUnsentSales().filter((sale) => sale.posId === posId).length;

  return (
    <ScrollScreen>
      {query.data && (
        <DetailHeader
          title={query.data.posName}
          figure={formatMoney(query.data.netMinor)}
          caption="Money taken, after refunds and voids"
        />
      )}
      <View style={layout.paddedStack}>
        <DateInput label="Day" value={date} onChange={setDate} />
        {unsentCount > 0 && (
          <Notice tone="warning" message={`Not included: ${formatCount(unsentCount, 'unsent sale')} on this phone.`} />
        )}
      </View>
      <QueryView query={query}>
        {({ sellers }) =>
          sellers.length === 0 ? (
            <EmptyState icon="calendar-blank-outline" title="No sales or payments on this day" />
          ) : (
            sellers.map((seller) => <SellerSection key={seller.memberId} seller={seller} />)
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
