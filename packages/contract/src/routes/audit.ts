import { hasPermission, type Permission, type Role } from '@company-manager/domain';
import * as v from 'valibot';
import { createPageSchema, idSchema, pageQuerySchema, reportQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';

/** The tables whose records have a history. A role with `permission` may read every field of the table. */
export const AUDIT_ENTITIES = {
  companies: { label: 'Company', permission: 'audit.read' },
  branches: { label: 'Branch', permission: 'people.readNames' },
  departments: { label: 'Department', permission: 'people.readNames' },
  positions: { label: 'Position', permission: 'people.readNames' },
  members: { label: 'Member', permission: 'people.manage' },
  performance_reviews: { label: 'Performance review', permission: 'people.manage' },
  shifts: { label: 'Shift', permission: 'people.manage' },
  comp_entries: { label: 'Compensation entry', permission: 'compensation.manage' },
  contacts: { label: 'Contact', permission: 'contacts.read' },
  contact_notes: { label: 'Contact note', permission: 'contacts.read' },
  assets: { label: 'Asset', permission: 'assets.read' },
  documents: { label: 'Document', permission: 'documents.manage' },
  products: { label: 'Product', permission: 'catalogue.read' },
  price_rules: { label: 'Price rule', permission: 'catalogue.read' },
  warehouses: { label: 'Warehouse', permission: 'stock.read' },
  pos_units: { label: 'Point of sale', permission: 'stock.read' },
  stock_docs: { label: 'Sale or stock operation', permission: 'stock.read' },
  payments: { label: 'Payment', permission: 'payments.manage' },
  balance_adjustments: { label: 'Balance adjustment', permission: 'payments.manage' },
  accounts: { label: 'Account', permission: 'ledger.manage' },
  journal_entries: { label: 'Journal entry', permission: 'ledger.manage' },
  imports: { label: 'Import', permission: 'company.manage' },
} satisfies Record<string, { label: string; permission: Permission }>;
export type AuditEntity = keyof typeof AUDIT_ENTITIES;

export const AUDIT_ENTITY_NAMES = Object.keys(AUDIT_ENTITIES) as AuditEntity[];

/** Returns the entities that `member` sees in the audit log. Operational mode hides the ledger. */
export function listAuditLogEntities(member: { role: Role }, company: { financialMode: boolean }): AuditEntity[] {
  return AUDIT_ENTITY_NAMES.filter((entity) => {
    const { permission } = AUDIT_ENTITIES[entity];
    return hasPermission(member, permission) && (company.financialMode || permission !== 'ledger.manage');
  });
}

const auditEntitySchema = v.picklist(AUDIT_ENTITY_NAMES);
const fieldValueSchema = v.nullable(v.union([v.string(), v.number()]));

const fieldChangeSchema = v.object({
  field: v.string(),
  label: v.string(),
  type: v.picklist(['text', 'money', 'number', 'percent', 'date', 'instant']),
  before: fieldValueSchema,
  after: fieldValueSchema,
});
export type FieldChange = v.InferOutput<typeof fieldChangeSchema>;

const auditEventSchema = v.object({
  id: v.number(),
  at: v.string(),
  action: v.picklist(['create', 'update', 'delete']),
  actorId: v.pipe(v.nullable(v.string()), v.description('Null for a change made by a scheduled job')),
  actorName: v.nullable(v.string()),
  actorKind: v.nullable(v.picklist(['person', 'api_key'])),
  isActorReadable: v.pipe(v.boolean(), v.description("Whether the caller may read the actor's profile")),
  entity: auditEntitySchema,
  entityId: v.string(),
  recordName: v.pipe(v.nullable(v.string()), v.description('Null for a record that has no name')),
  childLabel: v.pipe(v.nullable(v.string()), v.description('Set if a child row changed, such as a document line')),
  changes: v.array(fieldChangeSchema),
});
export type AuditEvent = v.InferOutput<typeof auditEventSchema>;

const auditQuerySchema = v.object({
  ...pageQuerySchema.entries,
  ...reportQuerySchema.entries,
  actorId: v.optional(idSchema),
  entity: v.optional(auditEntitySchema),
});
export type AuditQuery = v.InferOutput<typeof auditQuerySchema>;

export const auditRoutes = {
  listAuditEvents: {
    method: 'GET',
    path: '/audit-events',
    summary: 'List the audit log, newest first',
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
  listRecordHistory: {
    method: 'GET',
    path: '/history/:entity/:id',
    summary: "List one record's changes, newest first",
    params: v.object({ entity: auditEntitySchema, id: idSchema }),
    query: pageQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
} satisfies RouteTable;
