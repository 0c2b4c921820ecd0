import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, MIN_TOUCH_SIZE, spacing } from '../theme';
import { Button } from './button';
import type { Action } from './states';
import { SecondaryText } from './text';

/** A titled group of rows. */
export function Section({ title, action, children }: PropsWithChildren<{ title?: string; action?: Action }>) {
  return (
    <View style={{ marginTop: title ? spacing.xs : spacing.lg }}>
      {title && (
        <View style={[layout.row, styles.header]}>
          <SecondaryText role="heading" variant="titleSmall" style={layout.fill}>
            {title}
          </SecondaryText>
          {action && <Button {...action} variant="text" />}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.lg },
});
