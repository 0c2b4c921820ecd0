import { useSessionState } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { ScrollScreen } from '../../components/detail-screen';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { InvitationRow } from './invitation-row';

/** Lists the user's invitations and companies. It also serves a user who has no company yet. */
export function CompanyListScreen() {
  const { session } = useServices();
  const navigation = useAppNavigation();
  const user = useSessionState((state) => state.user);
  const currentCompanyId = useSessionState((state) => state.companyId);
  if (!user) {
    return null;
  }
  const { email, invitations, memberships, canCreateCompany } = user;
  const hasCompany = memberships.length > 0;

  return (
    <>
      <ScrollScreen>
        {invitations.length > 0 && (
          <Section title="Invitations">
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.memberId} invitation={invitation} />
            ))}
          </Section>
        )}
        {hasCompany && (
          <Section title="Your companies">
            {memberships.map(({ company, role }) => (
              <ListRow
                key={company.id}
                title={company.name}
                subtitle={ROLE_LABELS[role]}
                status={company.id === currentCompanyId ? { label: 'Current', tone: 'info' } : undefined}
                onPress={company.id === currentCompanyId ? undefined : () => void session.selectCompany(company.id)}
              />
            ))}
          </Section>
        )}
        {!hasCompany && invitations.length === 0 && (
          <EmptyState
            icon="email-outline"
            title="No invitation yet"
            message={`Ask your company's Owner or your manager to invite ${email}.`}
          />
        )}
      </ScrollScreen>
      <BottomBar>
        {canCreateCompany && (
          <Button
            label={hasCompany ? 'Create another company' : 'Create a company'}
            variant="secondary"
            onPress={() => navigation.navigate('CreateCompany', undefined, { pop: true })}
          />
        )}
        <ActionButton label="Check for invitations" variant="text" onPress={() => session.refreshSession()} />
        {!hasCompany && <Button label="Sign out" variant="text" onPress={() => void session.signOut()} />}
      </BottomBar>
    </>
  );
}
