import type { InputOf } from '@company-manager/contract';
import { API_QUERY_KEY, usePagedQuery } from '../../api/hooks';
import { useServices } from '../../services/context';

/** Each row carries the report's totals, because a second request for them would repeat the server's slowest query. */
export function useAgeingRows(query: InputOf<'getAgeingReport'>['query']) {
  const { api } = useServices();
  return usePagedQuery([API_QUERY_KEY, 'getAgeingReport', { query }, 'pages'], async (cursor) => {
    const { items, totals, nextCursor } = await api.callRoute('getAgeingReport', { query: { ...query, cursor } });
    return { items: items.map((item) => ({ ...item, totals })), nextCursor };
  });
}
