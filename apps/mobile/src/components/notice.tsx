import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { CORNER_RADIUS, layout, spacing, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './icon';

const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Notice({ tone, message }: { tone: Tone; message: string }) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[layout.row, { backgroundColor, padding: spacing.md, borderRadius: CORNER_RADIUS }]}
    >
      <Icon name={ICON_BY_TONE[tone]} size={20} color={color} />
      <Text variant="bodyMedium" style={[layout.fill, { color }]}>
        {message}
      </Text>
    </View>
  );
}
