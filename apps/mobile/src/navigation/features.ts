import { accountingFeature, type AccountingParamList } from '../features/accounting/screens';
import { assetsFeature, type AssetsParamList } from '../features/assets/screens';
import { attendanceFeature, type AttendanceParamList } from '../features/attendance/screens';
import { catalogueFeature, type CatalogueParamList } from '../features/catalogue/screens';
import { compensationFeature, type CompensationParamList } from '../features/compensation/screens';
import { contactsFeature, type ContactsParamList } from '../features/contacts/screens';
import { dashboardsFeature, type DashboardsParamList } from '../features/dashboards/screens';
import { documentsFeature, type DocumentsParamList } from '../features/documents/screens';
import { historyFeature, type HistoryParamList } from '../features/history/screens';
import { inventoryFeature, type InventoryParamList } from '../features/inventory/screens';
import { locationFeature, type LocationParamList } from '../features/location/screens';
import { organisationFeature, type OrganisationParamList } from '../features/organisation/screens';
import { paymentsFeature, type PaymentsParamList } from '../features/payments/screens';
import { peopleFeature, type PeopleParamList } from '../features/people/screens';
import { queueFeature, type QueueParamList } from '../features/queue/screens';
import { salesFeature, type SalesParamList } from '../features/sales/screens';
import { settingsFeature, type SettingsParamList } from '../features/settings/screens';
import { spreadsheetsFeature, type SpreadsheetsParamList } from '../features/spreadsheets/screens';
import { stockDocsFeature, type StockDocsParamList } from '../features/stock-docs/screens';

export type FeatureParamList = AccountingParamList &
  AssetsParamList &
  AttendanceParamList &
  CatalogueParamList &
  CompensationParamList &
  ContactsParamList &
  DashboardsParamList &
  DocumentsParamList &
  HistoryParamList &
  InventoryParamList &
  LocationParamList &
  OrganisationParamList &
  PaymentsParamList &
  PeopleParamList &
  QueueParamList &
  SalesParamList &
  SettingsParamList &
  SpreadsheetsParamList &
  StockDocsParamList;

/** In the order of the More tab. */
export const features = [
  contactsFeature,
  catalogueFeature,
  inventoryFeature,
  stockDocsFeature,
  paymentsFeature,
  salesFeature,
  peopleFeature,
  attendanceFeature,
  locationFeature,
  compensationFeature,
  organisationFeature,
  documentsFeature,
  assetsFeature,
  spreadsheetsFeature,
  accountingFeature,
  dashboardsFeature,
  historyFeature,
  queueFeature,
  settingsFeature,
];
