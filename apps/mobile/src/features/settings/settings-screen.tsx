import { View } from 'react-native';
import { useMembership, usePermission, useSessionState } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { DetailRow, ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { formatCount, joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';

function ProfileSection() {
  const navigation = useAppNavigation();
  const { memberId, name, role } = useMembership();
  const email = useSessionState((state) => state.user?.email);
  return (
    <Section title="You">
      <ListRow
        icon="account-outline"
        title={name}
        subtitle={joinDetails(ROLE_LABELS[role], email)}
        onPress={() => navigation.push('PersonDetail', { id: memberId })}
      />
      <ListRow icon="fingerprint" title="Passkeys" onPress={() => navigation.navigate('PasskeyList')} />
      <ListRow icon="cellphone" title="Signed-in devices" onPress={() => navigation.navigate('DeviceList')} />
      <ListRow
        icon="map-marker-outline"
        title="Location sharing"
        onPress={() => navigation.navigate('LocationSharing')}
      />
    </Section>
  );
}

function CompanySection() {
  const navigation = useAppNavigation();
  const { company } = useMembership();
  const canManageCompany = usePermission('company.manage');
  const canReadAuditLog = usePermission('audit.read');
  const invitationCount = useSessionState((state) => state.user?.invitations.length ?? 0);
  const serverUrl = useSessionState((state) => state.serverUrl);
  return (
    <Section title={company.name}>
      {canManageCompany && (
        <>
          <ListRow icon="domain" title="Company settings" onPress={() => navigation.navigate('CompanySettings')} />
          <ListRow
            icon="scale-balance"
            title="Financial mode"
            subtitle={company.financialMode ? 'On' : 'Off'}
            onPress={() => navigation.navigate('FinancialMode')}
          />
          <ListRow icon="key-outline" title="API keys" onPress={() => navigation.navigate('ApiKeyList')} />
        </>
      )}
      {canReadAuditLog && <ListRow icon="history" title="Audit Log" onPress={() => navigation.navigate('AuditLog')} />}
      <ListRow
        icon="swap-horizontal"
        title="Switch company"
        status={invitationCount > 0 ? { label: formatCount(invitationCount, 'invitation'), tone: 'info' } : undefined}
        onPress={() => navigation.navigate('CompanyList')}
      />
      <DetailRow label="Currency" value={company.currency} />
      <DetailRow label="Server" value={serverUrl} />
    </Section>
  );
}

export function SettingsScreen() {
  const { session } = useServices();
  const { name } = useMembership();
  return (
    <ScrollScreen>
      <ProfileSection />
      <CompanySection />
      <View style={layout.paddedStack}>
        <ActionButton
          label="Sign out"
          variant="destructive"
          worksOffline
          confirmation={{
            title: `Sign out ${name}?`,
            message: 'Signing in again needs a connection. Unsent items stay on this phone until then.',
            confirmLabel: 'Sign out now',
          }}
          onPress={() => session.signOut()}
        />
      </View>
    </ScrollScreen>
  );
}
