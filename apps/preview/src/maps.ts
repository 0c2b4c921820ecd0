import type { MapsAdapter } from '@company-manager/mobile/src/device/maps';

export const maps: MapsAdapter = {};
