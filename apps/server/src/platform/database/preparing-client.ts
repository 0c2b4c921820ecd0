import pg from 'pg';

// A statement with more parameters is a multi-row insert, whose text varies with its row count.
const MAX_PARAMETER_COUNT = 64;

const nameByStatement = new Map<string, string>();

function getStatementName(statement: string): string {
  const name = nameByStatement.get(statement) ?? `statement_${nameByStatement.size}`;
  nameByStatement.set(statement, name);
  return name;
}

/** Names Kysely's statements, so that PostgreSQL parses and plans each once per connection. */
export class PreparingClient extends pg.Client {
  // `never` is the only return type that satisfies every overload of the base method.
  override query(statement: unknown, values?: unknown): never {
    const isPreparable = typeof statement === 'string' && Array.isArray(values) && values.length <= MAX_PARAMETER_COUNT;
    const query = isPreparable ? { name: getStatementName(statement), text: statement } : statement;
    return super.query(query as pg.QueryConfig, values as unknown[]) as never;
  }
}
