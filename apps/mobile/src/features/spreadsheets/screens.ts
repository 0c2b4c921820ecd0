import type { Feature } from '../../navigation/types';

export type SpreadsheetsParamList = Record<never, undefined>;

export const spreadsheetsFeature: Feature<SpreadsheetsParamList> = { screens: {}, menuItems: [] };
