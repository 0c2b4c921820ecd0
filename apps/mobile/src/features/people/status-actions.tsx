import type { Member } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { useToast } from '../../components/toast';
import { ROLE_LABELS } from '../../formatting/text';
import { layout } from '../../theme';

export function InvitationActions({ member }: { member: Member }) {
  const showToast = useToast();
  const resendInvitation = useRouteMutation('resendInvitation');
  const revokeInvitation = useRouteMutation('revokeInvitation');
  if (!member.canChangeStatus || member.status === 'active') {
    return null;
  }
  const params = { memberId: member.id };

  async function sendInvitation() {
    await resendInvitation.mutateAsync({ params });
    showToast(`The invitation is on its way to ${member.email}`);
  }

  if (member.status === 'left') {
    return (
      <View style={layout.paddedStack}>
        <ActionButton
          label="Invite again"
          variant="secondary"
          confirmation={{
            title: `Invite ${member.name} again?`,
            message: `Once they accept, they have access as ${ROLE_LABELS[member.role]}.`,
            confirmLabel: 'Send invitation',
            isDestructive: false,
          }}
          onPress={sendInvitation}
        />
      </View>
    );
  }
  return (
    <View style={layout.paddedStack}>
      <ActionButton label="Resend invitation" variant="secondary" onPress={sendInvitation} />
      <ActionButton
        label="Revoke invitation"
        variant="destructive"
        confirmation={{
          title: `Revoke the invitation of ${member.name}?`,
          message: 'They can no longer join with it.',
          confirmLabel: 'Revoke',
        }}
        onPress={() => revokeInvitation.mutateAsync({ params })}
      />
    </View>
  );
}

export function OffboardingAction({ member }: { member: Member }) {
  const { memberId: viewerId, company } = useMembership();
  const offboardMember = useRouteMutation('offboardMember');
  if (!member.canChangeStatus || member.status !== 'active') {
    return null;
  }
  const { label, ...confirmation } =
    member.id === viewerId
      ? {
          label: 'Leave company',
          title: `Leave ${company.name}?`,
          message: 'You lose access at once. Only another Owner can invite you back.',
          confirmLabel: 'Leave',
        }
      : {
          label: 'Mark as left',
          title: `Mark ${member.name} as left?`,
          message:
            'They lose access at once, and an open shift is closed. Unsent sales on their phone are refused, so let them sync first. Their history stays.',
          confirmLabel: 'End their access',
        };
  return (
    <View style={layout.paddedStack}>
      <ActionButton
        label={label}
        variant="destructive"
        confirmation={confirmation}
        onPress={() => offboardMember.mutateAsync({ params: { id: member.id } })}
      />
    </View>
  );
}
