import { DetailRow, ListRow } from '../../../components/rows';
import { useFormatters } from '../../../formatting/use-formatters';
import { useAppNavigation } from '../../../navigation/hooks';
import type { RootParamList } from '../../../navigation/types';

interface LedgerLinkRowProps {
  title: string;
  amountMinor: number;
  /** The account and filters whose lines make up the amount. */
  ledger: RootParamList['AccountLedger'];
}

export function LedgerLinkRow({ amountMinor, ledger, ...rowProps }: LedgerLinkRowProps) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow {...rowProps} value={formatMoney(amountMinor)} onPress={() => navigation.push('AccountLedger', ledger)} />
  );
}

export function TotalRow({ amountMinor, ...rowProps }: { label: string; amountMinor: number; onPress?: () => void }) {
  return <DetailRow {...rowProps} value={useFormatters().formatMoney(amountMinor)} isTotal />;
}
