import { matchMemberScope } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { AuditEntity } from '@company-manager/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ENTITY_REGISTRY } from './entity-registry.ts';
import type { FindRecordName, RecordReference } from './field-changes.ts';

function matchNameScope(actor: Actor, entity: AuditEntity): Expression<SqlBool> {
  if (actor.scopeBranchIds === null) {
    return sql`true`;
  }
  switch (entity) {
    case 'members':
      return matchMemberScope(actor);
    case 'branches':
      return matchBranches('id', actor.scopeBranchIds);
    case 'departments':
      return matchBranches('branchId', actor.scopeBranchIds);
    default:
      return sql`true`;
  }
}

/** Reads the names of `references` in one statement. Branches, departments and people outside the scope have none. */
export async function fetchRecordNames(
  { transaction, actor }: RequestContext,
  references: RecordReference[],
): Promise<FindRecordName> {
  const tableQueries = [...Map.groupBy(references, ({ entity }) => entity)].flatMap(([entity, tableReferences]) => {
    const { nameColumn } = ENTITY_REGISTRY[entity];
    if (!nameColumn) {
      return [];
    }
    const ids = tableReferences.map(({ id }) => id);
    return sql`
      select ${sql.lit(entity)} as entity, id, ${sql.ref(nameColumn)}::text collate "C" as name from ${sql.table(entity)}
      where ${matchIds('id', ids)} and ${matchNameScope(actor, entity)}`;
  });
  if (tableQueries.length === 0) {
    return () => null;
  }

  const { rows } = await sql<
    RecordReference & { name: string | null }
  >`${sql.join(tableQueries, sql` union all `)}`.execute(transaction);
  const nameByKey = new Map(rows.map(({ entity, id, name }) => [`${entity}:${id}`, name]));
  return ({ entity, id }) => nameByKey.get(`${entity}:${id}`) ?? null;
}
