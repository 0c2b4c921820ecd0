import { parseConfig } from '#platform/config.ts';
import { expect, test } from 'vitest';
import { TEST_ENVIRONMENT } from '../support/environment.ts';

test.each(Object.keys(TEST_ENVIRONMENT))('names a missing %s', (variableName) => {
  expect(() => parseConfig({ ...TEST_ENVIRONMENT, [variableName]: '' })).toThrow(`${variableName} is required`);
});

test.each([
  ['JWT_SECRET', 'short'],
  ['DATABASE_URL', 'mysql://localhost/app'],
  ['PORT', '70000'],
  ['COMPANY_CREATOR_EMAILS', 'everyone'],
])('names an invalid %s', (variableName, value) => {
  expect(() => parseConfig({ ...TEST_ENVIRONMENT, [variableName]: value })).toThrow(`${variableName} must`);
});
