import type { Branch } from '@company-manager/contract';
import { View } from 'react-native';
import { ListRow } from '../../components/rows';
import { useAppNavigation } from '../../navigation/hooks';
import { spacing } from '../../theme';

// Deeper indentation would leave no room for the name on a narrow phone.
const MAX_INDENT_DEPTH = 5;

export function BranchRow({ branch, depth = 0 }: { branch: Branch; depth?: number }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={depth > 0 && <View style={{ width: Math.min(depth, MAX_INDENT_DEPTH) * spacing.xl - spacing.md }} />}
      icon={depth > 0 ? 'subdirectory-arrow-right' : 'domain'}
      title={branch.name}
      onPress={() => navigation.push('BranchDetail', { id: branch.id })}
    />
  );
}
