import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SecondaryText } from '../../components/text';
import { spacing, useAppTheme } from '../../theme';

export function Panel({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  return <View style={{ backgroundColor: colors.surface, padding: spacing.lg, gap: spacing.md }}>{children}</View>;
}

export function EmptyPanel({ message }: { message: string }) {
  return (
    <Panel>
      <SecondaryText>{message}</SecondaryText>
    </Panel>
  );
}
