import { ASSET_STATUS_LABELS, type AssetErrors, type AttendanceErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const workforceErrorMessages: ErrorMessages<AssetErrors & AttendanceErrors> = {
  already_on_shift: ({ openShiftId }) =>
    openShiftId
      ? 'You are already on shift. Clock out of that shift before you start another.'
      : 'You were already on shift at or after that time. Ask your manager to add these hours.',
  shift_overlap: 'These times overlap another shift of this person.',
  asset_not_available: ({ status }) =>
    `Only an available asset can be allocated. This one is ${ASSET_STATUS_LABELS[status].toLowerCase()}.`,
  invalid_asset_status: ({ status }) => `This asset is already ${ASSET_STATUS_LABELS[status].toLowerCase()}.`,
};
