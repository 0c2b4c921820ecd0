import { type Contact, type ContactAgeing } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';

export const AGEING_BUCKETS: { key: keyof ContactAgeing; label: string }[] = [
  { key: 'days0To30Minor', label: 'Up to 30 days' },
  { key: 'days31To60Minor', label: '31–60 days' },
  { key: 'days61To90Minor', label: '61–90 days' },
  { key: 'over90DaysMinor', label: 'Over 90 days' },
];

export function BalanceSection({ contact }: { contact: Contact }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { data: ageing } = useRouteQuery('getContactAgeing', { params: { id: contact.id } });
  const { id: contactId, type: contactType, branchId } = contact;

  return (
    <>
      {ageing && ageing.balanceMinor > 0 && (
        <Section title="Open balance by age">
          {AGEING_BUCKETS.filter(({ key }) => ageing[key] !== 0).map(({ key, label }) => (
            <DetailRow key={key} label={label} value={formatMoney(ageing[key])} />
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
