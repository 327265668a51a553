import { describeChance, describeFrequency } from './describeChance';

test.each([
  [0, 'Under 1%'],
  [0.57, '57%'],
  [0.896, '89%'],
  [1, 'Over 99%'],
])('describeChance shows %f as "%s"', (successRate, expectedText) => {
  expect(describeChance(successRate)).toBe(expectedText);
});

test.each([
  [0.04, 'in hardly any markets'],
  [0.1, 'in about 1 in 10 markets'],
  [0.88, 'in nearly 9 in 10 markets'],
  [0.9, 'in about 9 in 10 markets'],
  [0.97, 'in almost every market'],
])('describeFrequency shows %f as "%s"', (successRate, expectedText) => {
  expect(describeFrequency(successRate)).toBe(expectedText);
});
