import { isApiError, type StockDoc, type StockDocInput } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteMutation } from '../../api/hooks';

/**
 * Returns the function that stores a form's values as the draft `id`. A refused posting or a lost response leaves the
 * draft on the server, so every later save edits it.
 */
export function useSaveDraft(id: string, isInitiallyStored: boolean): (body: StockDocInput) => Promise<StockDoc> {
  const createStockDoc = useRouteMutation('createStockDoc');
  const updateStockDoc = useRouteMutation('updateStockDoc');
  const [isStored, setIsStored] = useState(isInitiallyStored);

  return async function saveDraft(body) {
    if (!isStored) {
      try {
        return await createStockDoc.mutateAsync({ body: { ...body, id } });
      } catch (error) {
        if (!isApiError(error, 'idempotency_conflict')) {
          throw error;
        }
        setIsStored(true);
      }
    }
    return updateStockDoc.mutateAsync({ params: { id }, body });
  };
}
