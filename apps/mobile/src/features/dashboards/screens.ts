import type { DashboardKey } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import type { ReportSelection } from '../organisation/use-report-filters';
import { DashboardScreen } from './dashboard-screen';

export type DashboardsParamList = {
  Dashboard: { dashboardKey: DashboardKey; selection: ReportSelection };
};

export const dashboardsFeature: Feature<DashboardsParamList> = {
  screens: { Dashboard: { title: 'Dashboard', component: DashboardScreen } },
  menuItems: [],
};
