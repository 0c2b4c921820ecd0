import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { PersonAvatar } from '../people/person-avatar';
import { useExportButton } from '../spreadsheets/use-export-button';

export function CompBalanceListScreen() {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [search, setSearch] = useState('');
  const query = { search };
  useExportButton('comp_balances', query);
  return (
    <ListScreen
      noun="person"
      pluralNoun="people"
      icon="account-cash-outline"
      query={useRouteList('listCompBalances', { query })}
      onSearch={setSearch}
      isFiltered={search !== ''}
      renderItem={({ memberId, memberName, memberRole, hasLeft, balanceMinor }) => (
        <ListRow
          leading={<PersonAvatar name={memberName} />}
          title={memberName}
          subtitle={joinDetails(ROLE_LABELS[memberRole], hasLeft && 'Left')}
          value={formatMoney(balanceMinor)}
          onPress={() => navigation.navigate('CompLedger', { memberId })}
        />
      )}
    />
  );
}
