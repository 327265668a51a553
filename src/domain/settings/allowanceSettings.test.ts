import {
  createAllowanceLimitChange,
  getAllowanceLimitPence,
} from './allowanceSettings';
import { DEFAULT_SETTINGS, type Settings } from './settings';

function setPensionLimit(settings: Settings, taxYear: string, pence: number) {
  return {
    ...settings,
    ...createAllowanceLimitChange(settings, 'pension', taxYear, pence),
  };
}

const taperedSettings = setPensionLimit(DEFAULT_SETTINGS, '2026/27', 10_000_00);

test.each([
  ['the same year', '2026/27', 10_000_00],
  ['later years', '2030/31', 10_000_00],
  ['no earlier year', '2025/26', 60_000_00],
])('a changed limit applies to %s', (_, taxYear, expectedPence) => {
  expect(getAllowanceLimitPence(taperedSettings, 'pension', taxYear)).toBe(
    expectedPence,
  );
});

test('a changed pension limit leaves the ISA limit alone', () => {
  expect(getAllowanceLimitPence(taperedSettings, 'isa', '2026/27')).toBe(
    20_000_00,
  );
});

test('a second change keeps the limit of the years before it', () => {
  const settings = setPensionLimit(taperedSettings, '2028/29', 30_000_00);

  expect(getAllowanceLimitPence(settings, 'pension', '2027/28')).toBe(
    10_000_00,
  );
});

test('a limit of £0 is kept', () => {
  const settings = setPensionLimit(DEFAULT_SETTINGS, '2026/27', 0);

  expect(getAllowanceLimitPence(settings, 'pension', '2026/27')).toBe(0);
});

test('a limit set to the statutory one follows later statutory changes', () => {
  const settings = setPensionLimit(DEFAULT_SETTINGS, '2022/23', 40_000_00);

  expect(getAllowanceLimitPence(settings, 'pension', '2023/24')).toBe(
    60_000_00,
  );
});
