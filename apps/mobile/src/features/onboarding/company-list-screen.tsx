import type { Membership } from '@company-manager/contract';
import { useSessionState } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOnline } from '../../offline/hooks';
import { useServices } from '../../services/context';
import { InvitationRow } from './invitation-row';

function CompanyRow({ membership: { company, role } }: { membership: Membership }) {
  const { session } = useServices();
  const isCurrent = useSessionState((state) => state.companyId === company.id);
  const isOnline = useIsOnline();
  if (isCurrent) {
    return <ListRow title={company.name} subtitle={ROLE_LABELS[role]} status={{ label: 'Current', tone: 'info' }} />;
  }
  // Switching deletes the sale cache, so offline it would leave the seller without a catalogue in either company.
  return (
    <ListRow
      title={company.name}
      subtitle={joinDetails(ROLE_LABELS[role], !isOnline && 'Switching needs a connection')}
      onPress={isOnline ? () => void session.selectCompany(company.id) : undefined}
    />
  );
}

/** Lists the user's invitations and companies. It also serves a user who has no company yet. */
export function CompanyListScreen() {
  const { session } = useServices();
  const navigation = useAppNavigation();
  const user = useSessionState((state) => state.user);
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
            {memberships.map((membership) => (
              <CompanyRow key={membership.companyId} membership={membership} />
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
