import type { Member } from '@company-manager/contract';
import { View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { ListRow } from '../../components/rows';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppTheme } from '../../theme';
import { formatBranches, getInitials, getMemberStatus } from './member-text';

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

export function PersonRow({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<PersonAvatar name={member.name} />}
      title={member.name}
      subtitle={joinDetails(ROLE_LABELS[member.role], member.position, formatBranches(member))}
      status={member.status === 'active' ? undefined : getMemberStatus(member)}
      onPress={() => navigation.push('PersonDetail', { id: member.id })}
    />
  );
}
