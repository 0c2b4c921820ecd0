import type { DashboardTable } from '@company-manager/contract';
import { usePermission } from '../../api/session-hooks';
import { useAppNavigation } from '../../navigation/hooks';
import { DETAIL_SCREEN_BY_ENTITY } from '../history/detail-screens';

/** Returns the function that opens a record of `entity`, or undefined if the viewer cannot open one. */
export function useOpenRecord(entity: DashboardTable['entity'] | undefined): ((id: string) => void) | undefined {
  const navigation = useAppNavigation();
  // A seller's own Sales lists products, but only the catalogue's readers may open one.
  const canOpen = usePermission('catalogue.read') || entity !== 'products';
  const detailScreen = canOpen && entity ? DETAIL_SCREEN_BY_ENTITY[entity] : undefined;
  return detailScreen && ((id) => navigation.navigate(detailScreen, { id }));
}
