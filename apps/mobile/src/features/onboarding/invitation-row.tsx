import type { Invitation } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { ColumnRow } from '../../components/adaptive-rows';
import { ListRow } from '../../components/rows';
import { ROLE_LABELS } from '../../formatting/text';
import { useServices } from '../../services/context';
import { layout } from '../../theme';

export function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { memberId, companyId, companyName, role } = invitation;
  const { session } = useServices();
  const acceptInvitation = useRouteMutation('acceptInvitation');
  const declineInvitation = useRouteMutation('declineInvitation');

  async function joinCompany() {
    await acceptInvitation.mutateAsync({ params: { memberId } });
    await session.refreshSession();
    await session.selectCompany(companyId);
  }

  return (
    <>
      <ListRow icon="email-outline" title={companyName} subtitle={`Invited as ${ROLE_LABELS[role]}`} />
      <View style={layout.paddedStack}>
        <ColumnRow>
          <ActionButton
            label="Decline"
            variant="secondary"
            confirmation={{
              title: `Decline to join ${companyName}?`,
              message: 'You will need a new invitation to join later.',
              confirmLabel: 'Decline invitation',
            }}
            onPress={() => declineInvitation.mutateAsync({ params: { memberId } })}
          />
          <ActionButton label="Accept" onPress={joinCompany} />
        </ColumnRow>
      </View>
    </>
  );
}
