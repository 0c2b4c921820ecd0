import { DetailRow } from '../../../components/rows';
import { useFormatters } from '../../../formatting/use-formatters';
import { useOpenLines, type LineSelection } from './use-open-lines';

export interface ReportAmount {
  label: string;
  amountMinor: number;
  lines: LineSelection;
  isTotal?: boolean;
}

/** An amount of a report, which opens its journal lines. */
export function AmountRow({ label, amountMinor, lines, isTotal }: ReportAmount) {
  const openLines = useOpenLines();
  const { formatMoney } = useFormatters();
  return (
    <DetailRow
      label={label}
      value={formatMoney(amountMinor)}
      isTotal={isTotal}
      onPress={() => openLines(label, lines)}
    />
  );
}
