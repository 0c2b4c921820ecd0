import { type Contact } from '@company-manager/contract';
import { Linking, View } from 'react-native';
import { useRouteList, useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ArchiveButton } from '../../components/archive-button';
import { getArchiveStatus } from '../../components/archive-status';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { PagedRows } from '../../components/list/paged-rows';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useToast } from '../../components/toast';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { PriceRuleSection } from '../catalogue/price-rule-section';
import { HistorySection } from '../history/history-section';
import { StockDocRow } from '../stock-docs/stock-doc-row';
import { BalanceSection } from './balance-section';
import { CONTACT_TYPE_LABELS, describeBalance } from './contact-text';
import { TimelineSection } from './timeline-section';

function ProfileRows({ contact }: { contact: Contact }) {
  const showToast = useToast();
  const { formatMoney } = useFormatters();
  const { phone, email, taxId, creditLimitMinor } = contact;
  const openUrl = (url: string) =>
    void Linking.openURL(url).catch(() => showToast('No app on this phone can open this.'));
  return (
    <>
      {phone !== null && (
        <DetailRow label="Call" value={phone} onPress={() => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)} />
      )}
      {email !== null && (
        <DetailRow
          label="Email"
          value={email}
          onPress={() => openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      )}
      <DetailRow label="Tax ID" value={taxId} />
      {creditLimitMinor !== null && <DetailRow label="Credit limit" value={formatMoney(creditLimitMinor)} />}
    </>
  );
}

function RecentDocSection({ contact }: { contact: Contact }) {
  const type = contact.type === 'customer' ? 'sale' : 'purchase';
  return (
    <Section title={`Recent ${type}s`}>
      <PagedRows
        query={useRouteList('listStockDocs', { query: { contactId: contact.id, type, limit: 5 } })}
        emptyMessage={`No ${type}s yet.`}
        renderItem={(doc) => <StockDocRow key={doc.id} doc={doc} />}
      />
    </Section>
  );
}

function ManagementActions({ contact }: { contact: Contact }) {
  const navigation = useAppNavigation();
  const updateContact = useRouteMutation('updateContact');
  const { id, type } = contact;
  return (
    <View style={layout.paddedStack}>
      <Button
        label={`Edit ${type}`}
        variant="secondary"
        onPress={() => navigation.push('ContactForm', { type, contact })}
      />
      <ArchiveButton
        record={contact}
        consequence="They will no longer be offered in lists. Their balance and history stay."
        onChange={(archived) => updateContact.mutateAsync({ params: { id }, body: { archived } })}
      />
    </View>
  );
}

export function ContactDetailScreen({ route: { params } }: ScreenProps<'ContactDetail'>) {
  const { formatMoney } = useFormatters();
  const query = useRouteQuery('getContact', { params });
  const canReadAccount = usePermission('contacts.read');
  const canManage = usePermission('contacts.manage');
  useScreenTitle(query.data && CONTACT_TYPE_LABELS[query.data.type]);

  return (
    <DetailScreen query={query}>
      {(contact) => (
        <>
          <DetailHeader
            title={contact.name}
            figure={formatMoney(Math.abs(contact.balanceMinor))}
            caption={describeBalance(contact)}
            status={getArchiveStatus(contact)}
          />
          <ProfileRows contact={contact} />
          {canReadAccount && <BalanceSection contact={contact} />}
          <RecentDocSection contact={contact} />
          {canReadAccount && contact.type === 'customer' && (
            <PriceRuleSection title="Custom prices" customerId={contact.id} />
          )}
          {canReadAccount && <TimelineSection contactId={contact.id} />}
          {canManage && <ManagementActions contact={contact} />}
          <HistorySection entity="contacts" id={contact.id} />
        </>
      )}
    </DetailScreen>
  );
}
