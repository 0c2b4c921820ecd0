import type { PosUnit } from '@company-manager/contract';
import type { Status } from '../../components/status-chip';

/** An active point of sale needs no status. */
export function getPosStatus({ active }: PosUnit): Status | undefined {
  return active ? undefined : { label: 'Inactive', tone: 'neutral' };
}
