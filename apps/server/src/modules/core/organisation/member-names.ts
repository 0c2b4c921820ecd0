import type { RequestContext } from '#platform/context.ts';
import { matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import type { ListQuery, MemberName, Page } from '@company-manager/contract';
import { selectMembers } from './member-scope.ts';

export function listMemberNames(context: RequestContext, query: ListQuery): Promise<Page<MemberName>> {
  const members = selectMembers(context).where('status', '<>', 'left').where(matchSearch('searchText', query.search));
  return fetchPage(members, query, sortByName('members'));
}
