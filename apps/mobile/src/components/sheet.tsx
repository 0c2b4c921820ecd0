import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, MAX_HEADING_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../theme';
import { IconButton } from './button';

type SheetProps = PropsWithChildren<{
  title: string;
  /** Fills the screen, for content that scrolls by itself. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  onClose: () => void;
}>;

/** A modal panel at the bottom of the screen, within reach of the thumb. It is open while it is mounted. */
export function Sheet({ title, isFullHeight = false, onClose, children }: SheetProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[{ minHeight: insets.top + MIN_TOUCH_SIZE }, !isFullHeight && layout.fill]}
        />
        <View
          style={[
            styles.panel,
            isFullHeight && layout.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={[layout.row, styles.header]}>
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              style={[layout.fill, styles.title]}
            >
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {isFullHeight ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: spacing.lg, borderTopRightRadius: spacing.lg, overflow: 'hidden' },
  title: { marginVertical: spacing.sm },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
});
