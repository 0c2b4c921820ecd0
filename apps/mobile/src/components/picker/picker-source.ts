import type { InputOf, ItemOf, ListRouteName, Page, RouteName } from '@company-manager/contract';
import type { Permission } from '@company-manager/domain';
import type { QueryKey } from '@tanstack/react-query';
import { API_QUERY_KEY, fetchRoutePage } from '../../api/hooks';
import type { AppNavigation } from '../../navigation/types';
import type { AppServices } from '../../services/app-services';

export interface PickerItem {
  id: string;
  name: string;
}

/** Describes the records that a picker offers. Each feature defines the sources for its own records. */
export interface PickerSource<Item> {
  /** Lowercase and singular. */
  noun: string;
  queryKey: QueryKey;
  fetchPage(services: AppServices, paging: { search: string; cursor?: string }): Promise<Page<Item>>;
  /** Loads the record of a form's initial value. */
  fetchItem?(services: AppServices, id: string): Promise<PickerItem>;
  getSubtitle?(item: Item): string | null;
  /** Offers "Create new". The picker selects the response of `routeName` when the form is saved. */
  creation?: { permission: Permission; routeName: RouteName; openForm(navigation: AppNavigation): void };
}

/** Returns the `queryKey` and `fetchPage` of a source that lists its records with a route. */
export function bindListRoute<Name extends ListRouteName>(
  routeName: Name,
  input: InputOf<Name>,
): Pick<PickerSource<ItemOf<Name>>, 'queryKey' | 'fetchPage'> {
  return {
    queryKey: [API_QUERY_KEY, 'picker', routeName, input],
    fetchPage: ({ api }, paging) => fetchRoutePage(api, routeName, input, paging),
  };
}
