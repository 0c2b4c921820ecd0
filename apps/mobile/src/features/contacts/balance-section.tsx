import { AGEING_BUCKETS, type Contact } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { AGEING_BUCKET_LABELS } from './contact-text';

export function BalanceSection({ contact }: { contact: Contact }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { data: ageing } = useRouteQuery('getContactAgeing', { params: { id: contact.id } });
  const { id: contactId, type: contactType, branchId } = contact;

  return (
    <>
      {ageing && ageing.balanceMinor > 0 && (
        <Section title="Open balance by age">
          {AGEING_BUCKETS.filter((bucket) => ageing[bucket] !== 0).map((bucket) => (
            <DetailRow key={bucket} label={AGEING_BUCKET_LABELS[bucket]} value={formatMoney(ageing[bucket])} />
          ))}
        </Section>
      )}
      <Section>
        <ListRow
          icon="cash-multiple"
          title="Record payment or refund"
          onPress={() => navigation.push('PaymentForm', { contactType, initialValues: { contactId, branchId } })}
        />
        <ListRow
          icon="file-document-outline"
          title="Statement"
          onPress={() => navigation.push('ContactStatement', { contact })}
        />
        <ListRow
          icon="scale-balance"
          title="Opening balance or write-off"
          onPress={() => navigation.push('BalanceAdjustmentForm', { contact })}
        />
      </Section>
    </>
  );
}
