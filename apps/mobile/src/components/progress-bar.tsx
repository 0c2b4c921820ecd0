import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { spacing } from '../theme';

/** `progress` is between 0 and 1. */
export function ProgressBar({ label = 'Progress', progress }: { label?: string; progress: number }) {
  return (
    <View style={{ height: spacing.xs }}>
      <PaperProgressBar aria-label={label} progress={progress} />
    </View>
  );
}
