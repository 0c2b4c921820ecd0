import type { Feature } from '../../navigation/types';

export type DashboardsParamList = Record<never, undefined>;

export const dashboardsFeature: Feature<DashboardsParamList> = { screens: {}, menuItems: [] };
