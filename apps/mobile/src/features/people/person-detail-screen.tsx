import type { Member } from '@company-manager/contract';
import { canManageMember } from '@company-manager/domain';
import { useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { ROLE_LABELS } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/types';
import { PersonAssetsSection } from '../assets/person-assets-section';
import { PersonAttendanceSection } from '../attendance/person-attendance-section';
import { PersonCompensationSection } from '../compensation/person-compensation-section';
import { HistorySection } from '../history/history-section';
import { PersonTrailSection } from '../location/person-trail-section';
import { getMemberStatus } from './member-text';
import { ProfileSection } from './profile-section';
import { ReviewsSection } from './reviews-section';
import { InvitationActions, OffboardingAction } from './status-actions';

function PersonDetail({ member }: { member: Member }) {
  const viewer = useMembership();
  const isOwnOrManaged = member.id === viewer.memberId || canManageMember(viewer, member);
  return (
    <>
      <DetailHeader title={member.name} caption={ROLE_LABELS[member.role]} status={getMemberStatus(member)} />
      <ProfileSection member={member} />
      <InvitationActions member={member} />
      {isOwnOrManaged && <ReviewsSection memberId={member.id} />}
      <PersonAttendanceSection memberId={member.id} />
      <PersonCompensationSection memberId={member.id} />
      <PersonTrailSection memberId={member.id} />
      <PersonAssetsSection memberId={member.id} />
      <OffboardingAction member={member} />
      <HistorySection entity="members" id={member.id} />
    </>
  );
}

export function PersonDetailScreen({ route: { params } }: ScreenProps<'PersonDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getMember', { params })}>
      {(member) => <PersonDetail member={member} />}
    </DetailScreen>
  );
}
