import type { FilesAdapter } from '@company-manager/mobile/src/device/files';

export const files: FilesAdapter = {};
