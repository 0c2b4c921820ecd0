import type { Feature } from '../../navigation/types';

export type HistoryParamList = Record<never, undefined>;

export const historyFeature: Feature<HistoryParamList> = { screens: {}, menuItems: [] };
