import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { ColumnRow } from '../../components/adaptive-rows';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { DetailHeader } from '../../components/detail-screen';
import { DetailRow, ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import type { Status } from '../../components/status-chip';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import { ContactRow } from '../contacts/contact-row';
import { getCommandStatus } from '../queue/command-status';
import { getDocStatus } from '../stock-docs/doc-text';
import { describeLine } from '../stock-docs/line-text';
import { TotalRows } from '../stock-docs/total-rows';
import { useUnsentSales } from './queries';
import { getReceiptTitle, listPaymentRows, renderReceiptHtml, type Receipt } from './receipt';

/** Follows a sale from the queue to the server, which gives it its number. */
function useCurrentReceipt(initialReceipt: Receipt): { receipt: Receipt; status: Status | undefined } {
  const unsentSale = useUnsentSales().find((sale) => sale.receipt.id === initialReceipt.id);
  const { data: sale } = useRouteQuery('getStockDoc', { params: { id: initialReceipt.id } }, { enabled: !unsentSale });
  if (sale) {
    return { receipt: { ...initialReceipt, number: sale.number }, status: getDocStatus(sale) };
  }
  return { receipt: initialReceipt, status: unsentSale && getCommandStatus(unsentSale) };
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const navigation = useAppNavigation();
  const { printer } = useServices().adapters;
  const { company } = useMembership();
  const canSell = usePermission('sales.record');
  const canOpenProduct = usePermission('catalogue.read');
  const formatters = useFormatters();
  const { formatDateTime, formatMoney } = formatters;
  const { receipt, status } = useCurrentReceipt(route.params.receipt);
  const title = getReceiptTitle(receipt);
  const renderHtml = () => renderReceiptHtml(receipt, company.name, formatters);

  return (
    <View style={layout.fill}>
      <ScrollScreen>
        <DetailHeader
          title={title}
          figure={formatMoney(receipt.totalMinor)}
          caption={formatDateTime(receipt.occurredAt)}
          status={status}
        />
        {listPaymentRows(receipt).map(({ label, amountMinor }, index) => (
          <DetailRow key={index} label={label} value={formatMoney(amountMinor)} isTotal={label === 'Change'} />
        ))}
        <ContactRow type="customer" id={receipt.contactId} name={receipt.contactName} />
        <Section title="Items">
          {receipt.lines.map((line, index) => (
            <ListRow
              key={index}
              title={line.productName}
              subtitle={describeLine(line, receipt, formatters)}
              value={formatMoney(line.totalMinor)}
              onPress={canOpenProduct ? () => navigation.push('ProductDetail', { id: line.productId }) : undefined}
            />
          ))}
          <TotalRows amounts={receipt} />
        </Section>
      </ScrollScreen>
      <BottomBar>
        <ColumnRow>
          <ActionButton
            label="Share"
            icon="share-variant-outline"
            variant="secondary"
            worksOffline
            onPress={() => printer.sharePdf(renderHtml(), title)}
          />
          <ActionButton
            label="Print"
            icon="printer-outline"
            variant="secondary"
            worksOffline
            onPress={() => printer.printHtml(renderHtml())}
          />
        </ColumnRow>
        {canSell && <Button label="New sale" onPress={() => navigation.popTo('Tabs', { screen: 'SellTab' })} />}
      </BottomBar>
    </View>
  );
}
