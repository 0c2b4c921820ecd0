import { listImportEntities, type ImportEntity } from '@company-manager/contract';
import { useMembership } from '../../api/session-hooks';
import { useAppNavigation } from '../../navigation/hooks';

/**
 * Returns a list's `onImport`, or undefined if the viewer may not import `entity`. A list that has no importer of its own
 * omits `entity`, and opens the choice of importers.
 */
export function useImportAction(entity?: ImportEntity): (() => void) | undefined {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const allowedEntities = listImportEntities(membership, membership.company);
  if (!entity) {
    return allowedEntities.length > 0 ? () => navigation.navigate('Spreadsheets') : undefined;
  }
  return allowedEntities.includes(entity) ? () => navigation.navigate('Import', { entity }) : undefined;
}
