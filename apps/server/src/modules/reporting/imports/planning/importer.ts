import type { PostingContext } from '#modules/core/organisation';
import type { RequestContext } from '#platform/context.ts';
import type { ColumnSet, RowValues } from '../columns/column.ts';

export interface RowChange<Write> {
  outcome: 'created' | 'updated';
  write: Write;
  /** Only rows with equal keys share a transaction. Lower keys are written first. */
  batchKey?: string;
}

/** Returns null for a row that equals its stored record. Throws an `ApiError` for a row that must be skipped. */
type RowPlanner<Values, Write> = {
  planRow(values: Values, rowNumber: number): RowChange<Write> | null;
};

export interface Importer<Columns extends ColumnSet = ColumnSet, Write = UseCaseCall> {
  columns: Columns;
  /** Rows per transaction. A sale waits for at most one batch's locks. */
  batchSize: number;
  /** Loads the records that `rows` refer to. It writes nothing, because the preview runs it too. */
  createPlanner(context: RequestContext, rows: RowValues<Columns>[]): Promise<RowPlanner<RowValues<Columns>, Write>>;
  writeBatch(context: PostingContext, writes: Write[]): Promise<void>;
}

/** Writes one row through the use cases that its form calls. */
export type UseCaseCall = (context: PostingContext) => Promise<unknown>;

/** Spread into an importer whose writes are `UseCaseCall`s. */
export const ROW_BY_ROW_WRITER = {
  batchSize: 50,
  async writeBatch(context: PostingContext, calls: UseCaseCall[]): Promise<void> {
    for (const callUseCase of calls) {
      await callUseCase(context);
    }
  },
};
