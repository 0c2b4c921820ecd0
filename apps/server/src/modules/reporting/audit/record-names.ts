import { matchMemberScope } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { AUDIT_ENTITY_NAMES, type AuditEntity } from '@company-manager/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { ENTITY_REGISTRY } from './entity-registry.ts';
import type { NameById } from './field-changes.ts';

function matchNameScope(actor: Actor, entity: AuditEntity): Expression<SqlBool> {
  if (entity === 'members' && actor.scopeBranchIds !== null) {
    return matchMemberScope(actor);
  }
  return matchBranches('id', entity === 'branches' ? actor.scopeBranchIds : null);
}

/**
 * Looks `ids` up in every table that has a name column, so a reference needs no declared target. Branches and people
 * outside the viewer's scope are omitted.
 */
export async function fetchRecordNames({ transaction, actor }: RequestContext, ids: string[]): Promise<NameById> {
  const tableQueries = AUDIT_ENTITY_NAMES.flatMap((entity, index) => {
    const nameColumn = ENTITY_REGISTRY[entity].nameColumn;
    if (!nameColumn) {
      return [];
    }
    return sql`
      select id, ${sql.ref(nameColumn)}::text collate "C" as name, ${sql.lit(index)} as table_index from ${sql.table(entity)}
      where id = any((select ids from input)::uuid[]) and ${matchNameScope(actor, entity)}`;
  });
  // A client-chosen id can repeat an id of another table. The earlier table, whose ids the server generates, then wins.
  const { rows } = await sql<{ id: string; name: string }>`
    with input as (select ${[...new Set(ids)]}::uuid[] as ids)
    select id, name from (${sql.join(tableQueries, sql` union all `)}) as records
    where name is not null order by table_index desc
  `.execute(transaction);
  return new Map(rows.map(({ id, name }) => [id, name]));
}
