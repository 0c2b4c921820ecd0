import { convertToNormalSign, type Account } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { ArchiveButton } from '../../components/archive-button';
import { getArchiveStatus } from '../../components/archive-status';
import { Button } from '../../components/button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { QueryView } from '../../components/query-view';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { LedgerLineRow } from './ledger-line-row';
import { ACCOUNT_TYPE_LABELS, formatAccountName } from './ledger-text';

const RECENT_LINE_COUNT = 5;

function AccountDetails({ account }: { account: Account }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const params = { id: account.id };
  const ledgerQuery = useRouteQuery('getAccountLedger', { params, query: { limit: RECENT_LINE_COUNT } });
  const updateAccount = useRouteMutation('updateAccount');
  return (
    <>
      <DetailHeader
        title={formatAccountName(account)}
        figure={ledgerQuery.data && formatMoney(convertToNormalSign(account.type, ledgerQuery.data.closingMinor))}
        caption={joinDetails(ACCOUNT_TYPE_LABELS[account.type], account.systemKey && 'Posted to automatically')}
        status={getArchiveStatus(account)}
      />
      <Section
        title="Latest entries"
        action={{ label: 'Full ledger', onPress: () => navigation.push('AccountLedger', params) }}
      >
        <QueryView query={ledgerQuery} isCompact>
          {({ items }) =>
            items.length === 0 ? (
              <ListRow title="No entries yet" />
            ) : (
              items.map((line) => <LedgerLineRow key={line.id} line={line} />)
            )
          }
        </QueryView>
      </Section>
      <View style={layout.paddedStack}>
        <Button label="Edit account" variant="secondary" onPress={() => navigation.push('AccountForm', { account })} />
        {account.systemKey === null && (
          <ArchiveButton
            record={account}
            consequence="New entries cannot use it. Its past entries stay in the reports."
            onChange={(archived) => updateAccount.mutateAsync({ params, body: { archived } })}
          />
        )}
      </View>
      <HistorySection entity="accounts" id={account.id} />
    </>
  );
}

export function AccountDetailScreen({ route: { params } }: ScreenProps<'AccountDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getAccount', { params })}>
      {(account) => <AccountDetails account={account} />}
    </DetailScreen>
  );
}
