import type { Feature } from '../../navigation/types';

export type CompensationParamList = Record<never, undefined>;

export const compensationFeature: Feature<CompensationParamList> = { screens: {}, menuItems: [] };
