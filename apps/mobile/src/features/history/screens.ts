import type { Feature } from '../../navigation/types';
import { AuditLogScreen } from './audit-log-screen';

export type HistoryParamList = { AuditLog: undefined };

export const historyFeature: Feature<HistoryParamList> = {
  screens: { AuditLog: { title: 'Audit Log', component: AuditLogScreen } },
  menuItems: [],
};
