import {
  ApiError,
  isApiError,
  routes,
  type InputOf,
  type ResponseOf,
  type Route,
  type RouteName,
} from '@company-manager/contract';
import { useRef } from 'react';
import { useWriteMutation } from '../../api/hooks';
import { useServices } from '../../services/context';
import { useClientId } from './use-client-id';

type Fields = Record<string, unknown>;
type BodyOf<Name extends RouteName> = Fields & (InputOf<Name> extends { body: infer Body } ? Body : never);

function listFieldNames({ body }: Route): string[] {
  return body && 'entries' in body ? Object.keys(body.entries as Fields) : [];
}

/**
 * Returns the function that saves a form: it updates `recordId`, or without one creates a record. If the user edits the
 * form after an attempt that the server stored, that record is updated. Where the edit cannot be applied, the function
 * throws `idempotency_conflict` and the record stays unchanged.
 */
export function useSaveRecord<CreateName extends RouteName>(
  createRoute: CreateName,
  updateRoute: RouteName,
  recordId: string | undefined,
): (body: BodyOf<CreateName>) => Promise<ResponseOf<CreateName>> {
  const { api } = useServices();
  const clientId = useClientId();
  const isStoredRef = useRef(false);
  const unacknowledgedBodiesRef = useRef<Fields[]>([]);

  function updateRecord(id: string, body: Fields) {
    const input = { params: { id }, body } as InputOf<RouteName>;
    return api.callRoute(updateRoute, input) as Promise<ResponseOf<CreateName>>;
  }

  /** Returns null if an earlier attempt created the record with other values. */
  async function tryCreateRecord(body: Fields) {
    try {
      return await api.callRoute(createRoute, { body: { ...body, id: clientId } } as InputOf<CreateName>);
    } catch (error) {
      if (isApiError(error, 'idempotency_conflict')) {
        isStoredRef.current = true;
        return null;
      }
      if (!isApiError(error) || error.status >= 500) {
        unacknowledgedBodiesRef.current.push(body);
      }
      throw error;
    }
  }

  function hasImmutableFieldChanged(body: Fields): boolean {
    const mutableFieldNames = listFieldNames(routes[updateRoute]);
    return listFieldNames(routes[createRoute])
      .filter((name) => !mutableFieldNames.includes(name))
      .some((name) => unacknowledgedBodiesRef.current.some((earlierBody) => earlierBody[name] !== body[name]));
  }

  async function saveNewRecord(body: Fields) {
    const createdRecord = isStoredRef.current ? null : await tryCreateRecord(body);
    if (createdRecord) {
      return createdRecord;
    }
    if (hasImmutableFieldChanged(body)) {
      throw new ApiError('idempotency_conflict');
    }
    // Some roles may create a record that they may not update.
    return updateRecord(clientId, body).catch((error: unknown) => {
      throw isApiError(error, 'forbidden') ? new ApiError('idempotency_conflict') : error;
    });
  }

  const mutation = useWriteMutation(recordId ? updateRoute : createRoute, (body: Fields) =>
    recordId ? updateRecord(recordId, body) : saveNewRecord(body),
  );
  return mutation.mutateAsync;
}
