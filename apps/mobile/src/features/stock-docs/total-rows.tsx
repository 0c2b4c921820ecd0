import type { LineAmounts } from '@company-manager/domain';
import { DetailRow } from '../../components/rows';
import { useFormatters } from '../../formatting/use-formatters';

export function TotalRows({ amounts }: { amounts: LineAmounts }) {
  const { formatMoney } = useFormatters();
  return (
    <>
      <DetailRow label="Total" value={formatMoney(amounts.totalMinor)} isTotal />
      {amounts.taxMinor !== 0 && <DetailRow label="Of which tax" value={formatMoney(amounts.taxMinor)} />}
    </>
  );
}
