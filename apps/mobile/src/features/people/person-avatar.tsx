import { View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { useAppTheme } from '../../theme';
import { getInitials } from './member-text';

export function PersonAvatar({ name }: { name: string }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Avatar.Text
        label={getInitials(name)}
        size={40}
        color={colors.onPrimaryContainer}
        maxFontSizeMultiplier={1}
        labelStyle={{ fontSize: 15, fontWeight: '600' }}
        style={{ backgroundColor: colors.primaryContainer }}
      />
    </View>
  );
}
