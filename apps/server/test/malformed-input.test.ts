// Takes each route's valid input from the access tests, and replaces one value in it. SEED and RUNS_PER_FIELD extend it.
import { encodeCursor } from '#platform/database/pagination.ts';
import { routes } from '@company-manager/contract';
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createScenario } from './access/scenario.ts';
import { setUpTestServer } from './support/test-server.ts';

const SEED = Number(process.env.SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 4);

const EXTREME_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%_\\',
  "'; --",
  '{}',
  '__proto__',
  '💥',
  'ﷺ'.repeat(200),
  'x'.repeat(5000),
];
const EXTREME_NUMBERS = [0, -1, 0.0001, 0.5, 1e-7, 1e9, 2 ** 31, 1e13, -1e13, 2 ** 53, 1e308];
const EXTREME_DATES = ['2026-02-30', '0000-01-01', '1900-01-01', '2999-12-31', '9999-99-99'];
const EXTREME_INSTANTS = [
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '2026-02-30T12:00:00Z',
  '2026-03-01 12:00:00 +01',
];
const EXTREME_CURSORS = [1, 2, 3, 4].flatMap((length) =>
  ['x', '\0', '1e99'].map((text) => encodeCursor(Array(length).fill(text))),
);
const EXTREME_VALUES = [
  ...EXTREME_TEXTS,
  ...EXTREME_NUMBERS,
  ...EXTREME_DATES,
  ...EXTREME_INSTANTS,
  ...[undefined, null, true, [], [null], {}, '00000000-0000-4000-8000-000000000000'],
];

const server = setUpTestServer();
const areaByPath = import.meta.glob('./access/expectations/*.ts', { eager: true });

/** Lists the path of every field that `schema` allows, including the optional ones. */
function listFieldPaths(schema, path) {
  if (schema.wrapped) {
    return listFieldPaths(schema.wrapped, path);
  }
  if (schema.type === 'variant') {
    return schema.options.flatMap((option) => listFieldPaths(option, path));
  }
  const children = schema.item ? [[0, schema.item]] : Object.entries(schema.entries ?? {});
  return children.flatMap(([key, child]) => [[...path, key], ...listFieldPaths(child, [...path, key])]);
}

function listRouteFieldPaths(route) {
  return ['params', 'query', 'body'].flatMap((part) => (route[part] ? listFieldPaths(route[part], [part]) : []));
}

function replaceValue(container, [key, ...remainingPath], value) {
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceValue(copy[key], remainingPath, value) : value;
  return copy;
}

function createValueArbitrary(path, recordIds) {
  if (path.at(-1) === 'cursor') {
    return fc.constantFrom(...EXTREME_CURSORS, ...EXTREME_TEXTS);
  }
  const extremeValues = fc.constantFrom(...EXTREME_VALUES);
  // An existing id of the wrong kind passes validation.
  return /(^id|Id)$/.test(path.at(-1)) ? fc.oneof(extremeValues, fc.constantFrom(...recordIds)) : extremeValues;
}

describe.each(Object.entries(areaByPath))('%s', (_path, { createFixtures, expectations }) => {
  const routeNames = Object.keys(expectations).filter((routeName) => listRouteFieldPaths(routes[routeName]).length > 0);
  let fixtures;

  beforeAll(async () => {
    const scenario = await createScenario(server);
    const records = await createFixtures(scenario);
    fixtures = { ...scenario, ...records, ...records.shared };
  });

  test.each(routeNames)('%s has no server error for a malformed or extreme value', async (routeName) => {
    const paths = listRouteFieldPaths(routes[routeName]);
    const recordIds = [...Object.values(fixtures), ...Object.values(fixtures.members)].flatMap(
      (record) => record?.id ?? [],
    );
    const replacements = fc
      .constantFrom(...paths)
      .chain((path) => fc.record({ path: fc.constant(path), value: createValueArbitrary(path, recordIds) }));

    await fc.assert(
      fc.asyncProperty(fc.noBias(replacements), async ({ path, value }) => {
        // A URL cannot encode an unpaired surrogate.
        const sendableValue = typeof value === 'string' && path[0] !== 'body' ? value.toWellFormed() : value;
        const input = replaceValue(await expectations[routeName].buildInput?.(fixtures), path, sendableValue);

        expect((await fixtures.owner.sendRequest(routeName, input)).status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: paths.length * RUNS_PER_FIELD, endOnFailure: true },
    );
  });
});
