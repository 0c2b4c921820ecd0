import { View } from 'react-native';
import { DetailRow } from '../../components/rows';
import { useFormatters } from '../../formatting/use-formatters';
import { layout } from '../../theme';

/** A total row that spans the margins of a form. */
export function FormTotal({ label, amountMinor }: { label: string; amountMinor: number }) {
  const { formatMoney } = useFormatters();
  return (
    <View style={layout.fullWidth}>
      <DetailRow label={label} value={formatMoney(amountMinor)} isTotal />
    </View>
  );
}
