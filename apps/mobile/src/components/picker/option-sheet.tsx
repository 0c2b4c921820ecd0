import type { ReactNode } from 'react';
import { useAppTheme } from '../../theme';
import type { Option } from '../chip';
import { Icon } from '../icon';
import { ListRow } from '../rows';
import { Sheet } from '../sheet';

export function OptionRow({
  isSelected,
  ...rowProps
}: {
  title: string;
  subtitle?: string | null;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { colors } = useAppTheme();
  return <ListRow {...rowProps} trailing={isSelected ? <Icon name="check" color={colors.primary} /> : null} />;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Offers a short, fixed list of choices. */
export function OptionSheet<Value>({ title, options, value, onSelect, onClose, footer }: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
      {footer}
    </Sheet>
  );
}
