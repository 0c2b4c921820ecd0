import { listImportEntities, type ImportEntity } from '@company-manager/contract';
import { useMembership } from '../../api/session-hooks';
import { useAppNavigation } from '../../navigation/hooks';

/** Returns a list's `onImport`, or undefined if the viewer may not import `entity`. */
export function useImportAction(entity: ImportEntity): (() => void) | undefined {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const canImport = listImportEntities(membership, membership.company).includes(entity);
  return canImport ? () => navigation.navigate('Import', { entity }) : undefined;
}
