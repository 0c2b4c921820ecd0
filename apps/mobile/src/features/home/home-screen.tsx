import { useMembership, usePermission } from '../../api/session-hooks';
import { DetailHeader, ScrollScreen } from '../../components/detail-screen';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { SetupChecklist } from './setup-checklist';

export function HomeScreen() {
  const { name, role, company } = useMembership();
  const canSetUpCompany = usePermission('company.manage');
  return (
    <ScrollScreen>
      <DetailHeader title={company.name} caption={joinDetails(name, ROLE_LABELS[role])} />
      {canSetUpCompany && <SetupChecklist />}
    </ScrollScreen>
  );
}
