import type { Feature } from '../../navigation/types';

export type AssetsParamList = Record<never, undefined>;

export const assetsFeature: Feature<AssetsParamList> = { screens: {}, menuItems: [] };
