// Each file in expectations/ has two exports:
//
// - `createFixtures(scenario)` returns the area's records by name. A record is private to `scenario.branch` unless it is
//   under the key `shared`, whose records only other companies must not see.
// - `expectations` maps a route name to:
//   - `buildInput(fixtures)`: the request, from the scenario and the records. Omit it if the route takes no input.
//   - `otherOwner`, `otherManager` and `employee`: the expected statuses. `accountant` is optional.
//   - `owner`: 200 by default, which proves that the input is valid. The Owner's requests run last, in the order of the
//     file, so a route that deletes a record goes after the routes that need it.
//   - `extraCases`: further `{ name, caller, buildInput, status }`, for ids inside a body or a query.
import { routes } from '@company-manager/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server.ts';
import { createScenario, listHiddenValues } from './scenario.ts';

const REQUIRED_CALLERS = ['otherOwner', 'otherManager', 'employee'];

const server = setUpTestServer();
const areaByPath = import.meta.glob('./expectations/*.ts', { eager: true });

function listRestrictedCases([routeName, { buildInput, extraCases = [], ...statusByCaller }]) {
  const callers = 'accountant' in statusByCaller ? [...REQUIRED_CALLERS, 'accountant'] : REQUIRED_CALLERS;
  const anonymousStatus = routes[routeName]?.access === 'public' ? statusByCaller.otherOwner : 401;
  return [
    { name: 'anonymous', caller: 'anonymous', status: anonymousStatus },
    ...callers.map((caller) => ({ name: caller, caller, status: statusByCaller[caller] })),
    ...extraCases,
  ].map((accessCase) => ({ routeName, buildInput, ...accessCase }));
}

function buildOwnerCase([routeName, { buildInput, owner = 200 }]) {
  return { routeName, buildInput, name: 'owner', caller: 'owner', status: owner };
}

test('every route has exactly one access expectation', () => {
  const coveredRouteNames = Object.values(areaByPath).flatMap((area) => Object.keys(area.expectations));

  expect(coveredRouteNames.toSorted()).toEqual(Object.keys(routes).toSorted());
});

describe.each(Object.entries(areaByPath))('%s', (_path, { createFixtures, expectations }) => {
  const entries = Object.entries(expectations);
  let scenario;
  let records;

  beforeAll(async () => {
    scenario = await createScenario(server);
    records = await createFixtures(scenario);
  });

  test.each([...entries.flatMap(listRestrictedCases), ...entries.map(buildOwnerCase)])(
    '$routeName responds $status: $name',
    async ({ routeName, buildInput, caller, status }) => {
      const fixtures = { ...scenario, ...records, ...records.shared };

      const response = await fixtures[caller].sendRequest(routeName, await buildInput?.(fixtures));

      const responseText = JSON.stringify(response.body);
      const leakedValues = listHiddenValues(caller, scenario, records).filter((value) => responseText.includes(value));
      expect({ status: response.status, leakedValues }, responseText).toEqual({ status, leakedValues: [] });
    },
  );
});
