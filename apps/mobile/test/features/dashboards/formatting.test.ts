import { abbreviateNumber, calculateValueAxis } from '../../../src/features/dashboards/charts/axes';
import { describeChange } from '../../../src/features/dashboards/metric-change';

test.each([
  { values: [], expectedTicks: [0, 1] },
  { values: [2], expectedTicks: [0, 1, 2] },
  { values: [120, 730], expectedTicks: [0, 200, 400, 600, 800] },
  { values: [-30, 110], expectedTicks: [-50, 0, 50, 100, 150] },
  { values: [-15], expectedTicks: [-15, -10, -5, 0] },
])('the axis of $values has the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(calculateValueAxis(values).ticks).toEqual(expectedTicks);
});

test.each([
  [500, '500'],
  [-1500, '-1.5k'],
  [2_000_000, '2M'],
])('%d is abbreviated as %s', (value, expectedText) => {
  expect(abbreviateNumber(value, String)).toBe(expectedText);
});

test.each([
  { previousValue: 200, value: 150, valueType: 'money', expectedText: 'Down 25 percent' },
  { previousValue: 0, value: 150, valueType: 'money', expectedText: 'Up 150 money' },
  { previousValue: -50, value: 150, valueType: 'money', expectedText: 'Up 200 money' },
  { previousValue: 40, value: 50, valueType: 'percent', expectedText: 'Up 10 number pt' },
  { previousValue: 0, value: 0, valueType: 'money', expectedText: 'No change' },
  { previousValue: null, value: 5, valueType: 'number', expectedText: undefined },
])('a change from $previousValue to $value reads "$expectedText"', ({ expectedText, ...metric }) => {
  expect(describeChange(metric, (value, valueType) => `${value} ${valueType}`)?.text).toBe(expectedText);
});
