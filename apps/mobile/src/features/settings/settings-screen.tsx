import { View } from 'react-native';
import { useMembership, usePermission, useSessionState } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { ScrollScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';

export function SettingsScreen() {
  const { session } = useServices();
  const navigation = useAppNavigation();
  const { name, role, company } = useMembership();
  const email = useSessionState((state) => state.user?.email);
  const serverUrl = useSessionState((state) => state.serverUrl);
  const canManageCompany = usePermission('company.manage');

  return (
    <ScrollScreen>
      <Section title="You">
        <DetailRow label="Name" value={name} />
        <DetailRow label="Email" value={email} />
        <DetailRow label="Role" value={ROLE_LABELS[role]} />
      </Section>
      <Section title={company.name}>
        {canManageCompany && (
          <DetailRow
            label="Financial mode"
            value={company.financialMode ? 'On' : 'Off'}
            onPress={() => navigation.navigate('FinancialMode')}
          />
        )}
        <DetailRow label="Currency" value={company.currency} />
        <DetailRow label="Server" value={serverUrl} />
      </Section>
      <View style={layout.paddedStack}>
        <ActionButton
          label="Sign out"
          variant="destructive"
          worksOffline
          confirmation={{
            title: `Sign out ${name}?`,
            message: 'Unsent items stay on this phone, and are sent when you sign in again.',
            confirmLabel: 'Sign out now',
          }}
          onPress={() => session.signOut()}
        />
      </View>
    </ScrollScreen>
  );
}
