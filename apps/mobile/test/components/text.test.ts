import { getMaxFontScale } from '../../src/components/text';

test('text without an amount has no font scale limit', () => {
  expect(getMaxFontScale('Willow Guest House')).toBeUndefined();
});

test('a short amount can double in size', () => {
  expect(getMaxFontScale('Balance €31,235.80')).toBeGreaterThan(2);
});

test('the longest amount, with its currency code, sets the font scale limit', () => {
  expect(getMaxFontScale('8 Jan 2027 · Balance KES\u00a01,284,444,428.68')).toBe(1.3);
});
