import type { Status } from '../../components/status-chip';
import type { StoredCommand } from '../../offline/command-queue';

export function getCommandStatus({ rejectionMessage }: Pick<StoredCommand, 'rejectionMessage'>): Status {
  return rejectionMessage === null ? { label: 'Not sent yet', tone: 'warning' } : { label: 'Rejected', tone: 'error' };
}
