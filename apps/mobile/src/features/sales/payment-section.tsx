import { formatMajorUnits } from '@company-manager/domain';
import { View } from 'react-native';
import { useMembership } from '../../api/session-hooks';
import { ChipGroup, createOptions } from '../../components/chip';
import { MoneyInput } from '../../components/form/number-inputs';
import { Section } from '../../components/section';
import { PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { layout, useAppTheme } from '../../theme';
import { INITIAL_TENDER, type Tender } from './settlement';

const METHOD_OPTIONS = createOptions(PAYMENT_METHOD_LABELS);
const MODE_OPTIONS = createOptions({ ...PAYMENT_METHOD_LABELS, split: 'Split', account: 'On account' });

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
  const { currency } = useMembership().company;
  return (
    <Section title="Payment">
      <View style={[layout.paddedStack, { backgroundColor: colors.surface }]}>
        <ChipGroup
          options={MODE_OPTIONS}
          value={tender.mode}
          onChange={(mode) => onChange({ ...INITIAL_TENDER, mode })}
        />
        {tender.mode === 'cash' && (
          <MoneyInput
            label="Cash received"
            placeholder={formatMajorUnits(totalMinor, currency)}
            value={tender.cash}
            onChange={(cash) => onChange({ ...tender, cash })}
          />
        )}
        {tender.mode === 'split' &&
          METHOD_OPTIONS.map(({ value: method, label }) => (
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
