import type { ContactType } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { Chip, createOptions } from '../../components/chip';
import { ListScreen } from '../../components/list/list-screen';
import { TabStrip } from '../../components/list/tab-strip';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { PersonAvatar } from '../people/person-avatar';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';

const TYPE_OPTIONS = createOptions({ customer: 'Customers', supplier: 'Suppliers' });

export function ContactListScreen() {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [type, setType] = useState<ContactType>('customer');
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const canReadSuppliers = usePermission('contacts.read');
  const canCreate = usePermission(type === 'customer' ? 'customers.add' : 'contacts.manage');
  const query = { type, search, archived };
  useExportButton(`${type}s`, query);

  return (
    <ListScreen
      noun={type}
      icon="account-box-outline"
      query={useRouteList('listContacts', { query })}
      onSearch={setSearch}
      isFiltered={search !== '' || archived}
      tabs={canReadSuppliers && <TabStrip options={TYPE_OPTIONS} value={type} onChange={setType} />}
      filters={<Chip label="Archived" isSelected={archived} onPress={() => setArchived(!archived)} />}
      onCreate={canCreate ? () => navigation.navigate('ContactForm', { type }) : undefined}
      onImport={useImportAction(`${type}s`)}
      renderItem={(contact) => (
        <ListRow
          leading={<PersonAvatar name={contact.name} />}
          title={contact.name}
          subtitle={joinDetails(contact.phone, contact.email)}
          value={formatMoney(contact.balanceMinor)}
          onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
        />
      )}
    />
  );
}
