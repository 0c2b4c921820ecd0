import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { CORNER_RADIUS, layout, MAX_HEADING_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../button';
import { Icon } from '../icon';

interface SearchFieldProps {
  label: string;
  onSearch: (search: string) => void;
  debounceMs?: number;
  trailing?: ReactNode;
}

export function SearchField({ label, onSearch, debounceMs = 250, trailing }: SearchFieldProps) {
  const { colors, fonts } = useAppTheme();
  const [text, setText] = useState('');
  const reportSearch = useDebouncedCallback(onSearch, debounceMs);

  function changeText(newText: string) {
    setText(newText);
    reportSearch(newText.trim());
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={changeText}
        maxLength={200}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[layout.fill, styles.input, { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize }]}
      />
      {text !== '' && <IconButton label="Clear search" icon="close" onPress={() => changeText('')} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: CORNER_RADIUS,
  },
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
});
