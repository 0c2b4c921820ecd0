import { PAYMENT_LABELS, SETTLING_DIRECTIONS, type ContactType, type StockDoc } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { getVoidStatus } from '../../components/void-status';
import { joinDetails, PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { REFUND_DIRECTIONS } from '../payments/payment-text';

/** Unlinked payments, refunds and write-offs also settle a document, so no more than the contact's balance is open. */
function limitToBalance(dueMinor: number, balanceMinor: number): number {
  return dueMinor > 0 ? Math.min(dueMinor, Math.max(balanceMinor, 0)) : Math.max(dueMinor, Math.min(balanceMinor, 0));
}

export function PaymentSection({ doc, contactType }: { doc: StockDoc; contactType: ContactType }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const canManage = usePermission('payments.manage');
  const { data: remainder } = useRouteQuery('getStockDocRemainder', { params: { id: doc.id } });
  const { data: contact } = useRouteQuery(
    'getContact',
    { params: { id: doc.contactId ?? '' } },
    { enabled: doc.contactId !== null },
  );
  const originalDueMinor = doc.status === 'posted' ? (remainder?.dueMinor ?? 0) : 0;
  // A return can only be refunded. What is still due is paid on its original.
  const dueMinor = doc.originalDocId === null ? originalDueMinor : Math.min(originalDueMinor, 0);
  if (doc.payments.length === 0 && dueMinor === 0) {
    return null;
  }

  const openMinor = contact ? limitToBalance(dueMinor, contact.balanceMinor) : dueMinor;
  const initialValues = {
    contactId: doc.contactId ?? undefined,
    docId: doc.id,
    direction: (dueMinor > 0 ? SETTLING_DIRECTIONS : REFUND_DIRECTIONS)[contactType],
    amountMinor: Math.abs(openMinor),
  };
  const settleAction = {
    label: dueMinor > 0 ? 'Record payment' : 'Record refund',
    onPress: () => navigation.push('PaymentForm', { contactType, initialValues }),
  };
  return (
    <Section title="Payments" action={canManage && contact && openMinor !== 0 ? settleAction : undefined}>
      {doc.payments.map(({ id, direction, method, date, amountMinor, status }) => (
        <ListRow
          key={id}
          title={PAYMENT_LABELS[contactType][direction]}
          subtitle={joinDetails(formatDate(date), PAYMENT_METHOD_LABELS[method])}
          value={formatMoney(amountMinor)}
          status={getVoidStatus(status === 'voided')}
          onPress={canManage ? () => navigation.push('PaymentDetail', { id }) : undefined}
        />
      ))}
      {openMinor !== dueMinor && (
        <DetailRow label="Settled on account" value={formatMoney(Math.abs(dueMinor - openMinor))} />
      )}
      {openMinor !== 0 && (
        <DetailRow
          label={dueMinor > 0 ? 'Still due' : 'Not yet refunded'}
          value={formatMoney(Math.abs(openMinor))}
          isTotal
        />
      )}
    </Section>
  );
}
