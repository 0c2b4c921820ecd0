import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../services/context';
import type { StoredCommand } from './command-queue';
import { selectIsOnline } from './connectivity';

const NO_COMMANDS: StoredCommand[] = [];

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity, selectIsOnline);
}

/** Returns the signed-in user's pending and rejected commands, oldest first. */
export function useQueuedCommands(): StoredCommand[] {
  const { commandQueue } = useServices();
  const changeCount = useStore(commandQueue.store, (state) => state.changeCount);
  const { data = NO_COMMANDS } = useQuery({
    queryKey: ['commands', changeCount],
    queryFn: () => commandQueue.listCommands(),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  return data;
}
