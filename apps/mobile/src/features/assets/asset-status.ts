import { ASSET_STATUS_LABELS, type Asset, type AssetStatus } from '@company-manager/contract';
import type { Status } from '../../components/status-chip';
import type { Tone } from '../../theme';

const TONE_BY_STATUS: Record<AssetStatus, Tone> = {
  available: 'success',
  allocated: 'info',
  maintenance: 'warning',
  retired: 'neutral',
};

export function getAssetStatus({ status }: Asset): Status {
  return { label: ASSET_STATUS_LABELS[status], tone: TONE_BY_STATUS[status] };
}
