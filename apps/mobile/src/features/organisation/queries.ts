import { MAX_PAGE_SIZE, type Branch } from '@company-manager/contract';
import type { ApiClient } from '../../api/client';
import { API_QUERY_KEY, usePagedQuery, type PagedQuery } from '../../api/hooks';
import { useServices } from '../../services/context';

export interface BranchNode extends Branch {
  depth: number;
}

async function fetchAllBranches(api: ApiClient, cursor?: string): Promise<Branch[]> {
  const { items, nextCursor } = await api.callRoute('listBranches', { query: { cursor, limit: MAX_PAGE_SIZE } });
  return nextCursor ? [...items, ...(await fetchAllBranches(api, nextCursor))] : items;
}

/** A branch whose parent is outside the viewer's scope is a root. */
function sortDepthFirst(branches: Branch[]): BranchNode[] {
  function listSubtree(branch: Branch, depth: number): BranchNode[] {
    const children = branches.filter(({ parentId }) => parentId === branch.id);
    return [{ ...branch, depth }, ...children.flatMap((child) => listSubtree(child, depth + 1))];
  }
  const roots = branches.filter(({ parentId }) => !branches.some(({ id }) => id === parentId));
  return roots.flatMap((root) => listSubtree(root, 0));
}

/** Returns every branch in the viewer's scope, each followed by its descendants. */
export function useBranchTree(): PagedQuery<BranchNode> {
  const { api } = useServices();
  return usePagedQuery([API_QUERY_KEY, 'branchTree'], async () => ({
    items: sortDepthFirst(await fetchAllBranches(api)),
    nextCursor: null,
  }));
}
