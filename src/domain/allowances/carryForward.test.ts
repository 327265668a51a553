import fc from 'fast-check';

import { createFlow, SIPP } from '../../../__tests__/support/allowanceFixtures';
import { DEFAULT_SETTINGS } from '../settings/settings';
import type { AllowanceFlow } from './allowanceUsage';
import { listCarryForwardYears } from './carryForward';

function listUnusedPence(
  confirmedPensionTotals: Record<string, number>,
  flows: AllowanceFlow[] = [],
) {
  const settings = { ...DEFAULT_SETTINGS, confirmedPensionTotals };
  return listCarryForwardYears(flows, settings, '2026/27').map(
    year => year.unusedPence,
  );
}

test('the previous three tax years are listed, oldest first', () => {
  const years = listCarryForwardYears([], DEFAULT_SETTINGS, '2026/27');

  expect(years.map(year => year.taxYear)).toEqual([
    '2023/24',
    '2024/25',
    '2025/26',
  ]);
});

test('an unconfirmed year carries nothing forward', () => {
  expect(listUnusedPence({ '2024/25': 0 })).toEqual([0, 60_000_00, 0]);
});

test('a year above its limit has used the oldest year first', () => {
  const unusedPence = listUnusedPence({
    '2023/24': 50_000_00,
    '2024/25': 40_000_00,
    '2025/26': 75_000_00,
  });

  expect(unusedPence).toEqual([0, 15_000_00, 0]);
});

test('a year above its limit has used a year that has since expired', () => {
  const unusedPence = listUnusedPence({
    '2022/23': 30_000_00,
    '2023/24': 50_000_00,
    '2025/26': 72_000_00,
  });

  expect(unusedPence).toEqual([8_000_00, 0, 0]);
});

test('the recorded excess of an unconfirmed year uses earlier years', () => {
  const flows = [createFlow(SIPP, 70_000_00, { taxYear: '2025/26' })];

  expect(listUnusedPence({ '2024/25': 0 }, flows)).toEqual([0, 50_000_00, 0]);
});

test('entries above the confirmed total replace it', () => {
  const flows = [createFlow(SIPP, 25_000_00, { taxYear: '2025/26' })];

  expect(listUnusedPence({ '2025/26': 10_000_00 }, flows)).toEqual([
    0, 0, 35_000_00,
  ]);
});

test('a past year uses the limit that the user had set for it', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    pensionLimitOverrides: { '2025/26': 10_000_00, '2026/27': null },
    confirmedPensionTotals: { '2025/26': 4_000_00 },
  };

  const years = listCarryForwardYears([], settings, '2026/27');

  expect(years[2]?.unusedPence).toBe(6_000_00);
});

test('a higher past total never raises what any year carries forward', () => {
  const totalArbitrary = fc.nat(150_000_00);
  const totalsArbitrary = fc.record({
    '2022/23': totalArbitrary,
    '2023/24': totalArbitrary,
    '2024/25': totalArbitrary,
    '2025/26': totalArbitrary,
  });

  fc.assert(
    fc.property(totalsArbitrary, totalArbitrary, (totals, increasePence) => {
      const unusedBeforePence = listUnusedPence(totals);

      const unusedAfterPence = listUnusedPence({
        ...totals,
        '2024/25': totals['2024/25'] + increasePence,
      });

      unusedAfterPence.forEach((pence, index) => {
        expect(pence).toBeLessThanOrEqual(unusedBeforePence[index] ?? 0);
      });
    }),
    { seed: 1 },
  );
});
