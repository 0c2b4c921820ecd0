import type { Feature } from '../../navigation/types';

export type LocationParamList = Record<never, undefined>;

export const locationFeature: Feature<LocationParamList> = { screens: {}, menuItems: [] };
