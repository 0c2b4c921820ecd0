import { useMembership, usePermission } from '../../api/session-hooks';
import { useAppNavigation } from '../../navigation/hooks';

/** Returns the handler that opens a person, or undefined if the viewer's role cannot read them. */
export function usePersonLink(memberId: string | null): (() => void) | undefined {
  const navigation = useAppNavigation();
  const isViewer = useMembership().memberId === memberId;
  const canRead = usePermission('people.readNames') || isViewer;
  return memberId && canRead ? () => navigation.push('PersonDetail', { id: memberId }) : undefined;
}
