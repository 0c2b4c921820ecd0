import { Pressable } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, MAX_HEADING_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './icon';

/** A strip under the header for a state that concerns every screen. */
export function Banner({
  tone,
  icon,
  message,
  onPress,
}: {
  tone: Tone;
  icon: IconName;
  message: string;
  onPress: () => void;
}) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={onPress}
      style={({ pressed }) => [
        layout.row,
        { backgroundColor, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
        pressed && layout.pressed,
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="titleSmall" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE} style={[layout.fill, { color }]}>
        {message}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Pressable>
  );
}
