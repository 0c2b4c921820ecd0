import { Pressable, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { layout, MIN_TOUCH_SIZE } from '../../theme';
import { SecondaryText } from '../text';

interface SwitchInputProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchInput({ label, hint, value, onChange }: SwitchInputProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, { minHeight: MIN_TOUCH_SIZE }]}
    >
      <View style={layout.fill}>
        <Text variant="bodyLarge">{label}</Text>
        {hint && <SecondaryText variant="bodySmall">{hint}</SecondaryText>}
      </View>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch value={value} />
      </View>
    </Pressable>
  );
}
