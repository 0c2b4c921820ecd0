import type { MapsAdapter } from '../maps';

export const maps: MapsAdapter = {};
