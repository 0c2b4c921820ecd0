import type { Statements } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteQuery } from '../../../api/hooks';
import { useMembership } from '../../../api/session-hooks';
import { ChipGroup, createOptions } from '../../../components/chip';
import type { PickerItem } from '../../../components/picker/picker-source';
import { SecondaryText } from '../../../components/text';
import { useFormatters } from '../../../formatting/use-formatters';
import { spacing } from '../../../theme';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { convertToExactBranch } from '../picker-sources';
import { ReportScreen, useFiscalYearFilters } from './report-screen';
import { buildBalanceSheetGroups, buildProfitAndLossGroups } from './statement-groups';
import { StatementTable, type StatementColumn } from './statement-table';
import { useOpenLines } from './use-open-lines';

const STATEMENT_OPTIONS = createOptions<keyof Statements>({
  profitAndLoss: 'Profit and loss',
  balanceSheet: 'Balance sheet',
});

export function AggregatedStatementsScreen() {
  const openLines = useOpenLines();
  const { fiscalStart } = useMembership().company;
  const { getToday } = useFormatters();
  const filters = useFiscalYearFilters();
  useExportButton('aggregated_statements', filters.query);
  const { selection } = filters;
  const [statementName, setStatementName] = useState<keyof Statements>('profitAndLoss');
  const isBalanceSheet = statementName === 'balanceSheet';

  function buildColumn(statements: Statements, exactBranch?: PickerItem): StatementColumn {
    return {
      title: exactBranch?.name ?? 'Total',
      groups: isBalanceSheet
        ? buildBalanceSheetGroups(statements.balanceSheet, selection.period.to ?? getToday(), fiscalStart)
        : buildProfitAndLossGroups(statements.profitAndLoss, selection.period),
      onPressRow: ({ label, lines }) => openLines(label, { ...lines, branch: selection.branch, exactBranch }),
    };
  }

  return (
    <ReportScreen
      title={isBalanceSheet ? 'Total assets' : 'Net profit'}
      isCumulative={isBalanceSheet}
      filters={filters}
      query={useRouteQuery('getAggregatedStatements', { query: filters.query })}
      getFigure={({ total }) =>
        isBalanceSheet ? total.balanceSheet.assets.totalMinor : total.profitAndLoss.profitMinor
      }
    >
      {({ total, branches }) => (
        <>
          <View style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm }}>
            <ChipGroup options={STATEMENT_OPTIONS} value={statementName} onChange={setStatementName} />
            {branches.length > 1 && (
              <SecondaryText variant="bodySmall">Swipe sideways to see every branch.</SecondaryText>
            )}
          </View>
          <StatementTable
            columns={[
              buildColumn(total),
              ...branches.map((branch) => buildColumn(branch, convertToExactBranch(branch))),
            ]}
          />
        </>
      )}
    </ReportScreen>
  );
}
