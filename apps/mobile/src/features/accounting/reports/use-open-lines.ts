import type { ReportFigure, SourceType } from '@company-manager/contract';
import type { PickerItem } from '../../../components/picker/picker-source';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ReportSelection } from '../../organisation/use-report-filters';

export interface LineFilters extends ReportSelection {
  /** Excludes descendants. Its id is `none` for the entries that have no branch. */
  exactBranch?: PickerItem;
  sourceType?: SourceType;
}

/** Selects the journal lines that add up to an amount: those of one account, or of a total. */
export type LineSelection = LineFilters & ({ accountId: string } | { figure: ReportFigure });

/** Returns a function that opens the lines of the amount named `label`. */
export function useOpenLines(): (label: string, selection: LineSelection) => void {
  const navigation = useAppNavigation();
  return (label, selection) => {
    if ('figure' in selection) {
      navigation.push('FigureLines', { ...selection, label });
    } else {
      const { accountId, ...filters } = selection;
      navigation.push('AccountLedger', { ...filters, id: accountId });
    }
  };
}
