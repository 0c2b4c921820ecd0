import { accountingFeature, type AccountingParamList } from '../features/accounting/screens';
import { catalogueFeature, type CatalogueParamList } from '../features/catalogue/screens';
import { contactsFeature, type ContactsParamList } from '../features/contacts/screens';
import { inventoryFeature, type InventoryParamList } from '../features/inventory/screens';
import { organisationFeature, type OrganisationParamList } from '../features/organisation/screens';
import { queueFeature, type QueueParamList } from '../features/queue/screens';
import { salesFeature, type SalesParamList } from '../features/sales/screens';
import { settingsFeature, type SettingsParamList } from '../features/settings/screens';
import { stockDocsFeature, type StockDocsParamList } from '../features/stock-docs/screens';

export type FeatureParamList = AccountingParamList &
  CatalogueParamList &
  ContactsParamList &
  InventoryParamList &
  OrganisationParamList &
  QueueParamList &
  SalesParamList &
  SettingsParamList &
  StockDocsParamList;

/** In the order of the More tab. */
export const features = [
  contactsFeature,
  catalogueFeature,
  inventoryFeature,
  stockDocsFeature,
  salesFeature,
  organisationFeature,
  accountingFeature,
  queueFeature,
  settingsFeature,
];
