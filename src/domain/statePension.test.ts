import {
  calculateFullStatePensionPence,
  calculateStatePensionAge,
  getStatePensionDate,
} from './statePension';
import { getUkFigures } from './ukFigures';

test.each([
  ['1960-04-05', '2026-04-05', 'the last birth date with age 66'],
  ['1960-04-06', '2026-05-06', 'the first band of the rise to 67'],
  ['1960-07-31', '2026-11-30', 'a date clamped to the month end'],
  ['1961-03-05', '2028-02-05', 'the last band of the rise to 67'],
  ['1961-03-06', '2028-03-06', 'the first birth date with age 67'],
  ['1964-02-29', '2031-03-01', 'a leap day birthday'],
  ['1977-04-05', '2044-04-05', 'the last birth date with age 67'],
  ['1977-04-06', '2044-05-06', 'the first band of the rise to 68'],
  ['1977-05-06', '2044-07-06', 'the second band of the rise to 68'],
  ['1978-04-05', '2046-03-06', 'the last band of the rise to 68'],
  ['1978-04-06', '2046-04-06', 'the first birth date with age 68'],
])('getStatePensionDate maps %s to %s: %s', (birthDate, expectedDate) => {
  expect(getStatePensionDate(birthDate)).toBe(expectedDate);
});

test('calculateStatePensionAge is whole when the pension starts on a birthday', () => {
  expect(calculateStatePensionAge('1990-06-15')).toBe(68);
});

test('calculateStatePensionAge adds the share of the year since the birthday', () => {
  expect(calculateStatePensionAge('1960-07-31')).toBeCloseTo(66 + 122 / 365);
});

test('the full State Pension is £12,547.60 a year in 2026/27', () => {
  expect(calculateFullStatePensionPence(getUkFigures('2026/27'))).toBe(
    12_547_60,
  );
});
