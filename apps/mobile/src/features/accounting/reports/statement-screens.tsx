import { useRouteQuery } from '../../../api/hooks';
import { useMembership } from '../../../api/session-hooks';
import type { PickerItem } from '../../../components/picker/picker-source';
import { Section } from '../../../components/section';
import { useFormatters } from '../../../formatting/use-formatters';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { AmountRow } from './amount-row';
import { ReportScreen, useFiscalYearFilters } from './report-screen';
import { buildBalanceSheetGroups, buildProfitAndLossGroups, type StatementGroup } from './statement-groups';

function StatementSections({ groups, branch }: { groups: StatementGroup[]; branch?: PickerItem }) {
  return groups.map(({ title, accountRows, summaryRows }) => (
    <Section key={title} title={title}>
      {[...accountRows, ...summaryRows].map((row) => (
        <AmountRow key={row.label} {...row} lines={{ ...row.lines, branch }} />
      ))}
    </Section>
  ));
}

export function BalanceSheetScreen() {
  const { fiscalStart } = useMembership().company;
  const { getToday } = useFormatters();
  const filters = useFiscalYearFilters();
  const { to = getToday(), branch } = filters.query;
  useExportButton('balance_sheet', filters.query);
  return (
    <ReportScreen
      title="Total assets"
      isCumulative
      filters={filters}
      query={useRouteQuery('getBalanceSheet', { query: { to, branch } })}
      getFigure={(sheet) => sheet.assets.totalMinor}
    >
      {(sheet) => (
        <StatementSections groups={buildBalanceSheetGroups(sheet, to, fiscalStart)} branch={filters.selection.branch} />
      )}
    </ReportScreen>
  );
}

export function ProfitAndLossScreen() {
  const filters = useFiscalYearFilters();
  const { period, branch } = filters.selection;
  useExportButton('profit_and_loss', filters.query);
  return (
    <ReportScreen
      title="Net profit"
      filters={filters}
      query={useRouteQuery('getProfitAndLoss', { query: filters.query })}
      getFigure={(statement) => statement.profitMinor}
    >
      {(statement) => <StatementSections groups={buildProfitAndLossGroups(statement, period)} branch={branch} />}
    </ReportScreen>
  );
}
