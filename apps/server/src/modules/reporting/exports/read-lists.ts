// An export pages through the function behind its screen, so both have the same filters and scope.
import type { RequestContext } from '#platform/context.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import type { ExportFilters, Page } from '@company-manager/contract';
import type * as v from 'valibot';

// Rows of a larger fetch would survive minor garbage collections, which makes V8 grow the heap.
export const FETCH_SIZE = 200;

export async function* readPages<Query, Item>(
  context: RequestContext,
  route: { query: v.GenericSchema<unknown, Query> },
  listItems: (context: RequestContext, query: NoInfer<Query>) => Promise<Page<Item>>,
  filters: ExportFilters,
): AsyncGenerator<Item[]> {
  const query = parseRequestValue(route.query, filters);
  let cursor: string | undefined;
  do {
    const page = await listItems(context, { ...query, cursor, limit: FETCH_SIZE });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function* readList<Query, Item>(...list: Parameters<typeof readPages<Query, Item>>): AsyncGenerator<Item> {
  for await (const items of readPages(...list)) {
    yield* items;
  }
}
