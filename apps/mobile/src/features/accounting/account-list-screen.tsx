import { convertToNormalSign, type AccountType } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { Chip, createOptions } from '../../components/chip';
import { OptionFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { ACCOUNT_TYPE_LABELS, formatAccountName } from './ledger-text';

export function AccountListScreen() {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<AccountType>();
  const [archived, setArchived] = useState(false);
  const query = { search, type, archived };
  useExportButton('accounts', query);
  return (
    <ListScreen
      noun="account"
      icon="format-list-numbered"
      query={useRouteList('listAccounts', { query })}
      onSearch={setSearch}
      filters={
        <>
          <OptionFilter
            title="Type"
            allLabel="All types"
            options={createOptions(ACCOUNT_TYPE_LABELS)}
            value={type}
            onChange={setType}
          />
          <Chip label="Archived" isSelected={archived} onPress={() => setArchived(!archived)} />
        </>
      }
      isFiltered={search !== '' || type !== undefined || archived}
      onCreate={() => navigation.push('AccountForm')}
      onImport={useImportAction('accounts')}
      renderItem={(account) => (
        <ListRow
          title={formatAccountName(account)}
          subtitle={ACCOUNT_TYPE_LABELS[account.type]}
          value={formatMoney(convertToNormalSign(account.type, account.balanceMinor))}
          onPress={() => navigation.push('AccountDetail', { id: account.id })}
        />
      )}
    />
  );
}
