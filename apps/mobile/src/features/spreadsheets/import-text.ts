import type { ImportEntity, ImportSummary, RowOutcome } from '@company-manager/contract';
import type { Status } from '../../components/status-chip';

export const IMPORT_GUIDES: Record<ImportEntity, { requiredColumns: string; matchingRule: string }> = {
  branches: { requiredColumns: 'Name', matchingRule: 'A row with the name of an existing branch updates it.' },
  people: {
    requiredColumns: 'Name, Email',
    matchingRule: 'A known email address updates that person. Everyone else gets an invitation by email.',
  },
  pos_units: {
    requiredColumns: 'Name, Branch',
    matchingRule: 'A row with the same name and branch updates that point of sale.',
  },
  customers: { requiredColumns: 'Name', matchingRule: 'A row with a known tax ID updates that customer.' },
  suppliers: { requiredColumns: 'Name', matchingRule: 'A row with a known tax ID updates that supplier.' },
  products: { requiredColumns: 'SKU, Name, Base price', matchingRule: 'A row with a known SKU updates that product.' },
  price_rules: {
    requiredColumns: 'SKU, Customer or Agent, Price',
    matchingRule: 'A row with the same product, customer or agent, and start date updates that price.',
  },
  bom_lines: {
    requiredColumns: 'Product SKU, Component SKU, Quantity',
    matchingRule: 'A row adds a component or changes its quantity. Other components stay.',
  },
  opening_stock: {
    requiredColumns: 'SKU, Warehouse, Quantity',
    matchingRule: 'A product gets opening stock only once in each warehouse.',
  },
  comp_entries: {
    requiredColumns: 'Person, Kind, Amount, Date',
    matchingRule: 'A row that equals a saved entry is not added again.',
  },
  assets: {
    requiredColumns: 'Tag, Name, Category, Purchase cost, Purchase date',
    matchingRule: 'A row with a known tag updates that asset.',
  },
  accounts: { requiredColumns: 'Code, Name, Type', matchingRule: 'A row with a known code updates that account.' },
};

export const PLANNED_OUTCOME_STATUSES: Record<RowOutcome, Status> = {
  created: { label: 'New', tone: 'success' },
  updated: { label: 'Update', tone: 'info' },
  unchanged: { label: 'No change', tone: 'neutral' },
  skipped: { label: 'Error', tone: 'error' },
};

export function isImportRunning({ status }: ImportSummary): boolean {
  return status === 'queued' || status === 'validating';
}

export function getImportStatus({ status, skippedCount }: ImportSummary): Status {
  switch (status) {
    case 'queued':
      return { label: 'Waiting', tone: 'neutral' };
    case 'validating':
      return { label: 'Importing', tone: 'info' };
    case 'failed':
      return { label: 'Stopped', tone: 'error' };
    case 'done':
      return skippedCount > 0
        ? { label: `${skippedCount} skipped`, tone: 'warning' }
        : { label: 'Done', tone: 'success' };
  }
}
