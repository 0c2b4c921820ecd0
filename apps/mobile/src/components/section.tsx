import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { SplitRow } from './adaptive-rows';
import { Button } from './button';
import type { Action } from './states';
import { SecondaryText } from './text';

/** A titled group of rows. */
export function Section({ title, action, children }: PropsWithChildren<{ title?: string; action?: Action }>) {
  return (
    <View style={{ marginTop: title ? spacing.xs : spacing.lg }}>
      {title && (
        <View style={[styles.header, !action && { paddingRight: spacing.lg }]}>
          <SplitRow end={action && <Button {...action} variant="text" />}>
            <SecondaryText role="heading" variant="titleSmall">
              {title}
            </SecondaryText>
          </SplitRow>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: spacing.lg },
});
