import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, useAppTheme } from '../theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { SecondaryText } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: Action[];
}

export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={32} color={colors.primary} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {message && <SecondaryText style={styles.text}>{message}</SecondaryText>}
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'text'} />
      ))}
    </View>
  );
}

export function LoadingState() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  iconCircle: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
