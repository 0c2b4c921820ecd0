import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../button';
import { Icon, type IconName } from '../icon';
import { FieldFrame, useInputBoxStyle, type FieldFrameProps } from './field-frame';

interface SelectInputProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Shows a chosen value, and opens its picker when pressed. */
export function SelectInput({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frameProps
}: SelectInputProps) {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle(frameProps.error);
  return (
    <FieldFrame {...frameProps}>
      <View style={{ flexDirection: 'row' }}>
        <Pressable
          role="button"
          aria-label={`${frameProps.label}, ${valueText ?? placeholder}`}
          onPress={onPress}
          style={({ pressed }) => [
            layout.row,
            layout.fill,
            boxStyle,
            styles.compactBox,
            pressed && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <Text variant="bodyLarge" style={[layout.fill, !valueText && { color: colors.onSurfaceVariant }]}>
            {valueText ?? placeholder}
          </Text>
          <Icon name={icon} size={20} />
        </Pressable>
        {onClear && valueText !== undefined && (
          <IconButton label={`Clear ${frameProps.label}`} icon="close" onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Keeps a date on one line in a half-width field at 320 points.
  compactBox: { gap: 0, paddingRight: spacing.sm, paddingVertical: spacing.sm },
});
