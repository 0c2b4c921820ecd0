import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../formatting/dates';
import { useFormatters } from '../../formatting/use-formatters';
import { layout } from '../../theme';
import { ColumnRow } from '../adaptive-rows';
import { Button } from '../button';
import { Chip } from '../chip';
import { DateInput } from '../form/date-input';
import { OptionSheet } from '../picker/option-sheet';
import { ALL_DATES, type Period, usePeriodPresets } from './periods';

function CustomPeriodForm({ initialPeriod, onApply }: { initialPeriod: Period; onApply: (period: Period) => void }) {
  const today = useFormatters().getToday();
  const [from, setFrom] = useState(initialPeriod.from ?? today);
  const [to, setTo] = useState(initialPeriod.to ?? today);
  return (
    <View style={layout.paddedStack}>
      <ColumnRow>
        <DateInput label="From" value={from} onChange={setFrom} />
        <DateInput label="To" value={to} onChange={setTo} error={to < from ? 'Choose a later date' : undefined} />
      </ColumnRow>
      <Button
        label="Use these dates"
        variant="secondary"
        isDisabled={to < from}
        onPress={() => onApply({ label: `${formatDate(from)} – ${formatDate(to)}`, from, to })}
      />
    </View>
  );
}

export function DateRangeFilter({
  value,
  onChange,
  allowsAllDates = false,
}: {
  value: Period;
  onChange: (period: Period) => void;
  allowsAllDates?: boolean;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const periods: Period[] = [...(allowsAllDates ? [ALL_DATES] : []), ...Object.values(usePeriodPresets())];

  function applyPeriod(period: Period) {
    onChange(period);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={value.label}
        icon="calendar-range"
        isSelected={value.from !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Period"
          options={periods.map((period) => ({ value: period, label: period.label }))}
          value={periods.find((period) => period.label === value.label)}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={<CustomPeriodForm initialPeriod={value} onApply={applyPeriod} />}
        />
      )}
    </>
  );
}
