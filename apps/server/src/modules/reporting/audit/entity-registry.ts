import { getAccount, getJournalEntry } from '#modules/core/ledger';
import { getBranch, getMember, getStaffGroup } from '#modules/core/organisation';
import { getImport } from '#modules/reporting/imports';
import { getPriceRule, getProduct } from '#modules/trade/catalogue';
import { getContact } from '#modules/trade/contacts';
import { getDocument } from '#modules/trade/documents';
import { getPosUnit, getWarehouse } from '#modules/trade/inventory';
import { getBalanceAdjustment, getPayment } from '#modules/trade/payments';
import { getStockDoc } from '#modules/trade/stock-docs';
import { getAsset, isAssetInScope } from '#modules/workforce/assets';
import { getShift } from '#modules/workforce/attendance';
import { getCompEntry } from '#modules/workforce/compensation';
import { getPerformanceReview } from '#modules/workforce/performance-reviews';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import type { AuditEntity, Company } from '@company-manager/contract';

interface EntityDefinition {
  /**
   * The access check. A record's history shows only the fields that this returns to the viewer, so a hidden field must
   * be undefined, not null. Without it, the entity appears only in the audit log.
   */
  getRecord?: (context: RequestContext, id: string) => object | Promise<object>;
  /** The column that names a record in the audit log and in references to it. */
  nameColumn?: string;
  /** The noun for a row of each table whose events carry this record's id. */
  childLabels?: Record<string, string>;
  /** Whether the viewer reads the events of those tables. By default the entity's permission decides. */
  canReadChildRows?: (context: RequestContext, id: string) => Promise<boolean>;
}

function getAuditedCompany({ actor, company }: RequestContext, companyId: string): Company {
  requirePermission(actor, 'audit.read');
  if (companyId !== company.id) {
    throw createNotFoundError();
  }
  return company;
}

export const ENTITY_REGISTRY: Record<AuditEntity, EntityDefinition> = {
  companies: { getRecord: getAuditedCompany, nameColumn: 'name' },
  branches: { getRecord: getBranch, nameColumn: 'name' },
  departments: { getRecord: (context, id) => getStaffGroup(context, 'departments', id), nameColumn: 'name' },
  positions: { getRecord: (context, id) => getStaffGroup(context, 'positions', id), nameColumn: 'name' },
  members: { getRecord: getMember, nameColumn: 'name' },
  performance_reviews: { getRecord: getPerformanceReview },
  shifts: { getRecord: getShift },
  comp_entries: { getRecord: getCompEntry },
  contacts: { getRecord: getContact, nameColumn: 'name' },
  contact_notes: {},
  assets: {
    getRecord: getAsset,
    nameColumn: 'name',
    childLabels: { asset_usages: 'Usage' },
    canReadChildRows: async (context, id) => isAssetInScope(context.actor, await getAsset(context, id)),
  },
  documents: { getRecord: getDocument, nameColumn: 'title', childLabels: { signatures: 'Signer' } },
  products: { getRecord: getProduct, nameColumn: 'name', childLabels: { bom_lines: 'Component' } },
  price_rules: { getRecord: getPriceRule },
  warehouses: { getRecord: getWarehouse, nameColumn: 'name' },
  pos_units: { getRecord: getPosUnit, nameColumn: 'name', childLabels: { pos_assignments: 'Seller' } },
  stock_docs: { getRecord: getStockDoc, nameColumn: 'number', childLabels: { stock_doc_lines: 'Line' } },
  payments: { getRecord: getPayment },
  balance_adjustments: { getRecord: getBalanceAdjustment },
  accounts: { getRecord: getAccount, nameColumn: 'name' },
  journal_entries: { getRecord: getJournalEntry, nameColumn: 'memo' },
  imports: { getRecord: getImport, nameColumn: 'fileName' },
};

/** Returns the tables whose events belong to the history of `entity`. */
export function listEntityTables(entity: AuditEntity): string[] {
  return [entity, ...Object.keys(ENTITY_REGISTRY[entity].childLabels ?? {})];
}
