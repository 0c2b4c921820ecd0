import type { ExportFilters, ExportType, ImportSource } from '@company-manager/contract';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { API_QUERY_KEY, useRouteQuery } from '../../api/hooks';
import { useServices } from '../../services/context';
import { shareDownload } from '../../services/file-transfers';
import { isImportRunning } from './import-text';

const POLL_INTERVAL_MS = 700;

/** Its key keeps it out of the offline cache, and out of the refetch that follows each mutation. */
export function useImportPreview(body: ImportSource) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['importPreview', body],
    queryFn: () => api.callRoute('previewImport', { body }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Polls a running import. Once it has ended, the lists and the sale cache are refreshed. */
export function useImportJob(id: string) {
  const { synchroniser } = useServices();
  const queryClient = useQueryClient();
  const query = useRouteQuery(
    'getImport',
    { params: { id } },
    { getRefetchInterval: (job) => (job && isImportRunning(job) ? POLL_INTERVAL_MS : false) },
  );
  const hasEnded = query.data !== undefined && !isImportRunning(query.data);
  useEffect(() => {
    if (hasEnded) {
      void queryClient.invalidateQueries({ queryKey: [API_QUERY_KEY] });
      void synchroniser.synchroniseNow();
    }
  }, [hasEnded, queryClient, synchroniser]);
  return query;
}

/** Returns a function that downloads an export and opens the share sheet. */
export function useShareExport() {
  const services = useServices();
  return async (exportType: ExportType, query: ExportFilters) =>
    shareDownload(services, await services.api.callRoute('getExport', { params: { exportType }, query }));
}
