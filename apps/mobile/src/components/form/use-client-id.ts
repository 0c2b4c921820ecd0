import { useState } from 'react';
import { useServices } from '../../services/context';

/** Returns the id of the record that a form creates. It is constant while mounted, so a repeated save applies once. */
export function useClientId(): string {
  const { adapters } = useServices();
  const [id] = useState(() => adapters.createUuid());
  return id;
}
