import type { AuditEntity } from '@company-manager/contract';
import type { RootParamList } from '../../navigation/types';

/** The screen that the Audit Log opens for a record, if it has one. */
export const DETAIL_SCREEN_BY_ENTITY: Partial<Record<AuditEntity, Extract<keyof RootParamList, `${string}Detail`>>> = {
  branches: 'BranchDetail',
  departments: 'DepartmentDetail',
  positions: 'PositionDetail',
  members: 'PersonDetail',
  performance_reviews: 'PerformanceReviewDetail',
  contacts: 'ContactDetail',
  assets: 'AssetDetail',
  documents: 'DocumentDetail',
  products: 'ProductDetail',
  price_rules: 'PriceRuleDetail',
  payments: 'PaymentDetail',
  balance_adjustments: 'BalanceAdjustmentDetail',
  shifts: 'ShiftDetail',
  comp_entries: 'CompEntryDetail',
  warehouses: 'WarehouseDetail',
  pos_units: 'PosDetail',
  stock_docs: 'StockDocDetail',
  imports: 'ImportDetail',
  accounts: 'AccountDetail',
  journal_entries: 'JournalEntryDetail',
};
