import { formatMajorUnits } from '@company-manager/domain';
import { View } from 'react-native';
import { useMembership } from '../../api/session-hooks';
import { ChipGroup, createOptions } from '../../components/chip';
import { MoneyInput } from '../../components/form/number-inputs';
import { Section } from '../../components/section';
import { PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { layout, spacing, useAppTheme } from '../../theme';
import { PAYMENT_METHOD_OPTIONS } from '../payments/payment-text';
import { INITIAL_TENDER, suggestCashAmounts, type Tender } from './settlement';

const MODE_OPTIONS = createOptions({ ...PAYMENT_METHOD_LABELS, split: 'Split', account: 'On account' });

interface CashInputProps {
  totalMinor: number;
  /** Null stands for the exact total. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function CashInput({ totalMinor, value, onChange }: CashInputProps) {
  const { currency } = useMembership().company;
  const { formatMoney } = useFormatters();
  const options = [
    { value: null, label: 'Exact' },
    ...suggestCashAmounts(totalMinor).map((amountMinor) => ({ value: amountMinor, label: formatMoney(amountMinor) })),
  ];
  return (
    <View style={{ gap: spacing.xs }}>
      <MoneyInput
        label="Cash received"
        isLarge
        placeholder={formatMajorUnits(totalMinor, currency)}
        value={value}
        onChange={onChange}
      />
      <ChipGroup options={options} value={value} onChange={onChange} />
    </View>
  );
}

export function PaymentSection({
  tender,
  totalMinor,
  onChange,
}: {
  tender: Tender;
  totalMinor: number;
  onChange: (tender: Tender) => void;
}) {
  const { colors } = useAppTheme();
  return (
    <Section title="Payment">
      <View style={[layout.paddedStack, { backgroundColor: colors.surface }]}>
        <ChipGroup
          options={MODE_OPTIONS}
          value={tender.mode}
          onChange={(mode) => onChange({ ...INITIAL_TENDER, mode })}
        />
        {tender.mode === 'cash' && (
          <CashInput totalMinor={totalMinor} value={tender.cash} onChange={(cash) => onChange({ ...tender, cash })} />
        )}
        {tender.mode === 'split' &&
          PAYMENT_METHOD_OPTIONS.map(({ value: method, label }) => (
            <MoneyInput
              key={method}
              label={`${label} amount`}
              placeholder="0"
              value={tender[method]}
              onChange={(amountMinor) => onChange({ ...tender, [method]: amountMinor })}
            />
          ))}
      </View>
    </Section>
  );
}
