import { convertToNormalSign, type ControlAccountKey, type Reconciliation } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteQuery } from '../../../api/hooks';
import { DetailHeader, DetailScreen } from '../../../components/detail-screen';
import { Icon } from '../../../components/icon';
import { ListRow } from '../../../components/rows';
import type { Status } from '../../../components/status-chip';
import { useFormatters } from '../../../formatting/use-formatters';
import { useAppNavigation } from '../../../navigation/hooks';
import { spacing } from '../../../theme';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { formatBranchName } from '../ledger-text';
import { convertToExactBranch } from '../picker-sources';

type ReconciledAccount = Reconciliation['accounts'][number];

const RECORD_LABELS: Record<ControlAccountKey, string> = {
  inventory: 'Stock',
  receivable: 'Customers',
  payable: 'Suppliers',
  staff_payable: 'Staff',
  inter_branch: 'Inter-branch',
};
const RECONCILED_STATUS: Status = { label: 'Agrees', tone: 'success' };

/** Shows one control account, and its branches when expanded. An account with a difference starts expanded. */
function AccountComparison({ account }: { account: ReconciledAccount }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(!account.isReconciled);
  const hasBranches = account.branches.length > 0;
  const formatBalance = (debitMinor: number) => formatMoney(convertToNormalSign(account.type, debitMinor));
  const describeBalances = (balances: Pick<ReconciledAccount, 'operationalMinor' | 'ledgerMinor'>) =>
    `Records ${formatBalance(balances.operationalMinor)}\nLedger ${formatBalance(balances.ledgerMinor)}`;

  return (
    <>
      <ListRow
        title={RECORD_LABELS[account.systemKey]}
        subtitle={describeBalances(account)}
        status={account.isReconciled ? RECONCILED_STATUS : { label: 'Differs', tone: 'error' }}
        trailing={
          <View style={{ opacity: hasBranches ? 1 : 0 }}>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
          </View>
        }
        onPress={hasBranches ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded &&
        account.branches.map((branch) => (
          <ListRow
            key={branch.branchId ?? ''}
            leading={<View style={{ width: spacing.xs }} />}
            title={formatBranchName(branch)}
            subtitle={describeBalances(branch)}
            status={
              branch.differenceMinor === 0
                ? RECONCILED_STATUS
                : { label: `Differs by ${formatMoney(Math.abs(branch.differenceMinor))}`, tone: 'error' }
            }
            onPress={() =>
              navigation.push('AccountLedger', { id: account.id, exactBranch: convertToExactBranch(branch) })
            }
          />
        ))}
    </>
  );
}

export function ReconciliationScreen() {
  useExportButton('reconciliation');
  return (
    <DetailScreen query={useRouteQuery('getReconciliation', {})}>
      {({ isReconciled, accounts }) => (
        <>
          <DetailHeader
            title={isReconciled ? 'The ledger agrees with your records' : 'The ledger differs from your records'}
            caption="Compared for each branch, as of now"
          />
          {accounts.map((account) => (
            <AccountComparison key={account.id} account={account} />
          ))}
        </>
      )}
    </DetailScreen>
  );
}
