import {
  BALANCE_ADJUSTMENT_LABELS,
  PAYMENT_LABELS,
  type BalanceAdjustment,
  type Payment,
} from '@company-manager/contract';
import { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { VoidRows } from '../../components/void-rows';
import { getVoidStatus } from '../../components/void-status';
import { PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { ContactRow } from '../contacts/contact-row';
import { HistorySection } from '../history/history-section';

interface TransactionDetailProps extends PropsWithChildren {
  title: string;
  record: Payment | BalanceAdjustment;
  voidRouteName: 'voidPayment' | 'voidBalanceAdjustment';
}

function TransactionDetail({ title, record, voidRouteName, children }: TransactionDetailProps) {
  const { formatDate, formatMoney } = useFormatters();
  const voidRecord = useRouteMutation(voidRouteName);
  const canVoid = usePermission('payments.manage') && record.status === 'posted' && record.contactId !== null;
  const amountText = formatMoney(record.amountMinor);
  return (
    <>
      <DetailHeader
        title={title}
        figure={amountText}
        caption={formatDate(record.date)}
        status={getVoidStatus(record.status === 'voided') ?? { label: 'Recorded', tone: 'success' }}
      />
      <VoidRows record={record} />
      <ContactRow type={record.contactType} id={record.contactId} name={record.contactName} />
      {children}
      <DetailRow label="Branch" value={record.branchName} />
      <DetailRow label="Note" value={record.note} />
      {canVoid && (
        <View style={layout.paddedStack}>
          <ActionButton
            label="Void"
            variant="destructive"
            confirmation={{
              title: `Void this ${title.toLowerCase()} of ${amountText}?`,
              message: `It is reversed as of today, and the balance of ${record.contactName} changes back.`,
              confirmLabel: 'Void',
              reasonLabel: 'Reason',
            }}
            onPress={(reason) => voidRecord.mutateAsync({ params: { id: record.id }, body: { reason } })}
          />
        </View>
      )}
    </>
  );
}

export function PaymentDetailScreen({ route: { params } }: ScreenProps<'PaymentDetail'>) {
  const navigation = useAppNavigation();
  return (
    <DetailScreen query={useRouteQuery('getPayment', { params })}>
      {(payment) => {
        const { id, contactType, direction, method, docId, docNumber } = payment;
        return (
          <>
            <TransactionDetail
              title={PAYMENT_LABELS[contactType][direction]}
              record={payment}
              voidRouteName="voidPayment"
            >
              <DetailRow label="Method" value={PAYMENT_METHOD_LABELS[method]} />
              {docId !== null && (
                <DetailRow
                  label="For"
                  value={docNumber ?? 'A sale that was not posted'}
                  onPress={() => navigation.push('StockDocDetail', { id: docId })}
                />
              )}
            </TransactionDetail>
            <HistorySection entity="payments" id={id} />
          </>
        );
      }}
    </DetailScreen>
  );
}

export function BalanceAdjustmentDetailScreen({ route: { params } }: ScreenProps<'BalanceAdjustmentDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getBalanceAdjustment', { params })}>
      {(adjustment) => (
        <>
          <TransactionDetail
            title={BALANCE_ADJUSTMENT_LABELS[adjustment.kind]}
            record={adjustment}
            voidRouteName="voidBalanceAdjustment"
          />
          <HistorySection entity="balance_adjustments" id={adjustment.id} />
        </>
      )}
    </DetailScreen>
  );
}
