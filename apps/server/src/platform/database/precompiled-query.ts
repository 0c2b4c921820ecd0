import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Transaction } from './connection.ts';

/** Returns a query parameter whose value is read from the input of each execution. */
export type BindParameter<Input> = <Value>(readValue: (input: Input) => Value) => RawBuilder<Value>;

/**
 * Builds and compiles a query once, for the large queries that every sale runs. `buildQuery` must pass each value that
 * can vary through `bindParameter`.
 */
export function precompileQuery<Input, Row>(
  buildQuery: (transaction: Transaction, bindParameter: BindParameter<Input>) => Compilable<Row>,
): (transaction: Transaction, input: Input) => Promise<Row[]> {
  const readerByPlaceholder = new Map<unknown, (input: Input) => unknown>();
  let compiledQuery: CompiledQuery<Row> | undefined;

  const bindParameter: BindParameter<Input> = (readValue) => {
    const placeholder = Symbol();
    readerByPlaceholder.set(placeholder, readValue);
    return sql`${placeholder}`;
  };

  return async (transaction, input) => {
    compiledQuery ??= buildQuery(transaction, bindParameter).compile();
    const parameters = compiledQuery.parameters.map((parameter) => {
      const readValue = readerByPlaceholder.get(parameter);
      return readValue ? readValue(input) : parameter;
    });
    return (await transaction.executeQuery<Row>({ ...compiledQuery, parameters })).rows;
  };
}
