import type { LocationAdapter } from '@company-manager/mobile/src/device/location';

export const location: LocationAdapter = {};
