import { matchMemberScope, resolveBranchFilter } from '#modules/core/organisation';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds, matchValues } from '#platform/database/conditions.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  AUDIT_ENTITIES,
  AUDIT_ENTITY_NAMES,
  listAuditLogEntities,
  type AuditEntity,
  type AuditEvent,
  type AuditQuery,
  type ListQuery,
  type Page,
} from '@company-manager/contract';
import { addDays, hasPermission } from '@company-manager/domain';
import { sql, type InferResult, type SqlBool } from 'kysely';
import { ENTITY_REGISTRY, listEntityTables } from './entity-registry.ts';
import { buildFieldChanges, listReferences, type ColumnValues } from './field-changes.ts';
import { attachJournalLines } from './journal-line-changes.ts';
import { fetchRecordNames } from './record-names.ts';

function selectEvents({ transaction, actor }: RequestContext, tables: string[]) {
  return transaction
    .selectFrom('auditEvents')
    .leftJoin('members', 'members.id', 'auditEvents.actorId')
    .select(['auditEvents.id', 'at', 'action', 'entity as table', 'entityId', 'actorId'])
    .select([
      'members.name as actorName',
      'members.kind as actorKind',
      sql<boolean>`coalesce(${matchMemberScope(actor)}, false)`.as('isActorReadable'),
      sql<ColumnValues | null>`before`.as('before'),
      sql<ColumnValues | null>`after`.as('after'),
    ])
    .where('entity', 'in', tables);
}

type EventRows = InferResult<ReturnType<typeof selectEvents>>;

function getTableEntity(table: string): AuditEntity {
  const entity = AUDIT_ENTITY_NAMES.find((candidate) => listEntityTables(candidate).includes(table));
  if (!entity) {
    throw new RangeError(`table must be in ENTITY_REGISTRY, received ${table}`);
  }
  return entity;
}

async function buildEvents(context: RequestContext, rows: EventRows): Promise<AuditEvent[]> {
  const entityRows = rows.map((row) => ({ ...row, entity: getTableEntity(row.table) }));
  const findName = await fetchRecordNames(
    context,
    entityRows.flatMap(({ entity, entityId, before, after }) => [
      { entity, id: entityId },
      ...listReferences(before),
      ...listReferences(after),
    ]),
  );
  const events = entityRows.map((row) => ({
    ...row,
    recordName: findName({ entity: row.entity, id: row.entityId }),
    childLabel: ENTITY_REGISTRY[row.entity].childLabels?.[row.table] ?? null,
    changes: buildFieldChanges(row, findName),
  }));
  return attachJournalLines(context, events);
}

async function listReadableTables(context: RequestContext, entity: AuditEntity, id: string): Promise<string[]> {
  const { canReadChildRows } = ENTITY_REGISTRY[entity];
  const isAllowed = canReadChildRows
    ? await canReadChildRows(context, id)
    : hasPermission(context.actor, AUDIT_ENTITIES[entity].permission);
  return isAllowed ? listEntityTables(entity) : [entity];
}

export async function listRecordHistory(
  context: RequestContext,
  { entity, id }: { entity: AuditEntity; id: string },
  query: ListQuery,
): Promise<Page<AuditEvent>> {
  const record = await ENTITY_REGISTRY[entity].getRecord?.(context, id);
  if (!record) {
    throw createNotFoundError();
  }
  const readableFields = Object.entries(record).flatMap(([field, value]) => (value === undefined ? [] : field));
  const rows = selectEvents(context, await listReadableTables(context, entity, id)).where('entityId', '=', id);
  const page = await fetchPage(rows, query, { columns: ['auditEvents.id'], direction: 'desc' });

  const events = (await buildEvents(context, page.items)).map((event) => ({
    ...event,
    changes: event.changes.filter(
      ({ field, before, after }) => event.childLabel !== null || (readableFields.includes(field) && before !== after),
    ),
  }));
  return { ...page, items: events.filter((event) => event.action !== 'update' || event.changes.length > 0) };
}

export async function listAuditEvents(context: RequestContext, query: AuditQuery): Promise<Page<AuditEvent>> {
  const { actor, company } = context;
  requirePermission(actor, 'audit.read');
  const entities = listAuditLogEntities(actor, company).filter((entity) => !query.entity || entity === query.entity);
  if (entities.length === 0) {
    return { items: [], nextCursor: null };
  }

  const selectDayStart = (date: string) => sql<string>`${date}::timestamp at time zone ${company.timeZone}`;
  let rows = selectEvents(context, entities.flatMap(listEntityTables)).where(matchValues({ actorId: query.actorId }));
  if (query.from) {
    rows = rows.where('at', '>=', selectDayStart(query.from));
  }
  if (query.to) {
    rows = rows.where('at', '<', selectDayStart(addDays(query.to, 1)));
  }
  if (query.branch) {
    const branchIds = (await resolveBranchFilter(context, query.branch)) ?? [];
    // The first condition selects an index, and the second is exact.
    rows = rows
      .where(matchIds('branchKey', [...branchIds, company.id]))
      .where(sql<SqlBool>`audit_events.branch_ids && ${branchIds}`);
  }
  const page = await fetchPage(rows, query, { columns: ['at', 'auditEvents.id'], direction: 'desc' });
  return { ...page, items: await buildEvents(context, page.items) };
}
