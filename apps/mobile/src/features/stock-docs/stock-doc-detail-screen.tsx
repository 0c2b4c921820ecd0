import { STOCK_DOC_TYPE_LABELS } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { describeLine, TotalRows } from './line-sections';
import { getDocStatus, getDocTitle } from './stock-doc-row';

export function StockDocDetailScreen({ route: { params } }: ScreenProps<'StockDocDetail'>) {
  const formatters = useFormatters();
  const { formatDate, formatMoney } = formatters;
  const query = useRouteQuery('getStockDoc', { params });
  const postStockDoc = useRouteMutation('postStockDoc');
  const canManage = usePermission('stock.manage');
  useScreenTitle(query.data && STOCK_DOC_TYPE_LABELS[query.data.type]);

  return (
    <DetailScreen query={query}>
      {(doc) => (
        <>
          <DetailHeader
            title={getDocTitle(doc)}
            figure={formatMoney(doc.totalMinor)}
            caption={formatDate(doc.date)}
            status={getDocStatus(doc)}
          />
          <DetailRow label={doc.type === 'sale' ? 'Customer' : 'Supplier'} value={doc.contactName} />
          <DetailRow label="Point of sale" value={doc.posName} />
          <DetailRow label="Warehouse" value={doc.toWarehouseName} />
          <DetailRow label="Sold by" value={doc.agentName} />
          <Section title="Lines">
            {doc.lines.map((line) => (
              <ListRow
                key={line.id}
                title={line.productName}
                subtitle={describeLine(line, formatters)}
                value={formatMoney(line.totalMinor)}
              />
            ))}
            <TotalRows amounts={doc} />
          </Section>
          {doc.payments.length > 0 && (
            <Section title="Payments">
              {doc.payments.map((payment) => (
                <ListRow
                  key={payment.id}
                  title={PAYMENT_METHOD_LABELS[payment.method]}
                  subtitle={formatDate(payment.date)}
                  value={formatMoney(payment.amountMinor)}
                />
              ))}
            </Section>
          )}
          {canManage && doc.status === 'draft' && (
            <View style={layout.paddedStack}>
              <ActionButton label="Post" onPress={() => postStockDoc.mutateAsync({ params })} />
            </View>
          )}
        </>
      )}
    </DetailScreen>
  );
}
