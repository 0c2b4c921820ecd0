import { useRouteList } from '../../api/hooks';
import { DetailHeader } from '../../components/detail-screen';
import { ListScreen } from '../../components/list/list-screen';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { PersonLinkRow } from '../people/person-link-row';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { describeBalance } from './balance-text';
import { CompEntryRow } from './comp-entry-row';
import { useCompensation } from './queries';

export function CompLedgerScreen({ route }: ScreenProps<'CompLedger'>) {
  const { memberId } = route.params;
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { member, canManage, query } = useCompensation(memberId);
  const importEntries = useImportAction('comp_entries');
  useExportButton('comp_entries', { memberId });
  const header = member && query.data && (
    <>
      <DetailHeader
        title="Balance"
        figure={formatMoney(query.data.balanceMinor)}
        caption={describeBalance(query.data.balanceMinor)}
      />
      <PersonLinkRow id={memberId} name={member.name} />
    </>
  );
  return (
    <ListScreen
      noun="entry"
      pluralNoun="entries"
      icon="wallet-outline"
      emptyMessage="Salary, commission and bonuses raise the balance. Advances, payouts and deductions lower it."
      query={useRouteList('getCompensation', { params: { id: memberId } })}
      header={header}
      onCreate={canManage ? () => navigation.navigate('CompEntryForm', { memberId }) : undefined}
      onImport={canManage ? importEntries : undefined}
      renderItem={(entry) => <CompEntryRow entry={entry} />}
    />
  );
}
