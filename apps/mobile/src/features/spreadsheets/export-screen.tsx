import { EXPORT_TYPES, listExportTypes, type ExportType } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { SelectInput } from '../../components/form/select-input';
import { usePeriodPresets } from '../../components/list/periods';
import { OptionSheet } from '../../components/picker/option-sheet';
import { ScrollScreen } from '../../components/scroll-screen';
import { SecondaryText } from '../../components/text';
import { layout } from '../../theme';
import { useReportFilters } from '../organisation/use-report-filters';
import { useShareExport } from './queries';

// These need an account or a dashboard, so only their own screens export them.
const SCREEN_ONLY_TYPES: ExportType[] = ['account_ledger', 'dashboard'];

const DATED_TYPES: ExportType[] = [
  'sales',
  'stock_docs',
  'stock_movements',
  'payments',
  'attendance',
  'comp_entries',
  'audit_log',
  'journal',
  'trial_balance',
  'balance_sheet',
  'profit_and_loss',
  'aggregated_statements',
  'cash_flow',
  'tax_summary',
  'customer_ageing',
  'supplier_ageing',
];

export function ExportScreen() {
  const membership = useMembership();
  const shareExport = useShareExport();
  const filters = useReportFilters({ period: usePeriodPresets().thisFiscalYear });
  const [exportType, setExportType] = useState<ExportType>('sales');
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const isDated = DATED_TYPES.includes(exportType);
  const options = listExportTypes(membership, membership.company)
    .filter((type) => !SCREEN_ONLY_TYPES.includes(type))
    .map((value) => ({ value, label: EXPORT_TYPES[value].label }))
    .sort((left, right) => left.label.localeCompare(right.label));

  return (
    <>
      <ScrollScreen>
        <View style={layout.paddedStack}>
          <SelectInput
            label="What to export"
            valueText={EXPORT_TYPES[exportType].label}
            onPress={() => setIsTypeSheetOpen(true)}
          />
          {isDated && <View style={layout.chipRow}>{filters.chips}</View>}
          <SecondaryText>
            For other filters, open the list or report and use the export button at its top.
          </SecondaryText>
        </View>
      </ScrollScreen>
      <BottomBar>
        <ActionButton
          label="Export"
          icon="export-variant"
          onPress={() => shareExport(exportType, isDated ? filters.query : {})}
        />
      </BottomBar>
      {isTypeSheetOpen && (
        <OptionSheet
          title="What to export"
          options={options}
          value={exportType}
          onSelect={setExportType}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </>
  );
}
