import type { Feature } from '../../navigation/types';

export type PeopleParamList = Record<never, undefined>;

export const peopleFeature: Feature<PeopleParamList> = { screens: {}, menuItems: [] };
