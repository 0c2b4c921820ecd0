import { usePermission } from '../../api/session-hooks';
import { ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/hooks';
import { LockDateRow } from './lock-date-row';
import { AGEING_TITLES } from './reports/ageing-screen';

export function AccountingScreen() {
  const navigation = useAppNavigation();
  const canManageCompany = usePermission('company.manage');
  return (
    <ScrollScreen>
      <Section
        title="Books"
        action={{ label: 'New manual entry', onPress: () => navigation.navigate('JournalEntryForm') }}
      >
        <ListRow icon="book-open-outline" title="Journal" onPress={() => navigation.navigate('Journal')} />
        <ListRow
          icon="format-list-numbered"
          title="Chart of accounts"
          onPress={() => navigation.navigate('AccountList')}
        />
      </Section>
      <Section title="Reports">
        <ListRow icon="bank-outline" title="Balance Sheet" onPress={() => navigation.navigate('BalanceSheet')} />
        <ListRow icon="chart-line" title="Profit and Loss" onPress={() => navigation.navigate('ProfitAndLoss')} />
        <ListRow icon="scale-balance" title="Trial Balance" onPress={() => navigation.navigate('TrialBalance')} />
        <ListRow icon="cash-multiple" title="Cash Flow" onPress={() => navigation.navigate('CashFlow')} />
        <ListRow
          icon="view-column-outline"
          title="Aggregated Statements"
          onPress={() => navigation.navigate('AggregatedStatements')}
        />
        <ListRow
          icon="account-clock-outline"
          title={AGEING_TITLES.customer}
          onPress={() => navigation.navigate('Ageing', { contactType: 'customer' })}
        />
        <ListRow
          icon="truck-outline"
          title={AGEING_TITLES.supplier}
          onPress={() => navigation.navigate('Ageing', { contactType: 'supplier' })}
        />
        <ListRow icon="percent-outline" title="Tax Summary" onPress={() => navigation.navigate('TaxSummary')} />
      </Section>
      <Section title="Controls">
        <ListRow icon="check-all" title="Reconciliation" onPress={() => navigation.navigate('Reconciliation')} />
        <ListRow icon="history" title="Audit Log" onPress={() => navigation.navigate('AuditLog')} />
        <LockDateRow />
        {canManageCompany && (
          <ListRow
            icon="toggle-switch-outline"
            title="Financial mode"
            onPress={() => navigation.navigate('FinancialMode')}
          />
        )}
      </Section>
    </ScrollScreen>
  );
}
