import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { addDays, toCalendarDate } from './calendarDate';
import {
  addTaxYears,
  calculateElapsedFraction,
  countDaysToTaxYearEnd,
  getTaxYear,
  getTaxYearEnd,
  getTaxYearStart,
} from './taxYear';

// Jest gives each test file a copy of `process.env`. Only an assignment to the
// real one changes the time zone of `Date`.
const realEnvironment: Record<string, string | undefined> =
  runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterAll(() => {
  realEnvironment.TZ = originalTimeZone;
});

describe.each([
  { timeZone: 'Europe/London', aprilUtcOffset: '+01:00' },
  { timeZone: 'America/Los_Angeles', aprilUtcOffset: '-07:00' },
  { timeZone: 'Pacific/Auckland', aprilUtcOffset: '+12:00' },
])('in $timeZone', ({ timeZone, aprilUtcOffset }) => {
  beforeAll(() => {
    realEnvironment.TZ = timeZone;
  });

  test('the process uses that time zone', () => {
    expect(new Date(`2027-04-06T00:30${aprilUtcOffset}`).getHours()).toBe(0);
  });

  test('23:30 on 5 April is in the old tax year', () => {
    const instant = new Date(`2027-04-05T23:30${aprilUtcOffset}`);

    expect(getTaxYear(toCalendarDate(instant))).toBe('2026/27');
  });

  test('00:30 on 6 April is in the new tax year', () => {
    const instant = new Date(`2027-04-06T00:30${aprilUtcOffset}`);

    expect(getTaxYear(toCalendarDate(instant))).toBe('2027/28');
  });

  test.each([
    ['2027-01-11', 84],
    ['2027-03-27', 9],
    ['2027-04-04', 1],
    ['2027-04-05', 0],
    ['2027-04-06', 365],
  ])('on %s, %i days are left', (date, expectedDayCount) => {
    expect(countDaysToTaxYearEnd(date)).toBe(expectedDayCount);
  });

  test('counting the days left from any date reaches its tax year end', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 30_000 }), dayOffset => {
        const date = addDays('2000-01-01', dayOffset);

        const lastDay = addDays(date, countDaysToTaxYearEnd(date));

        expect(lastDay).toBe(getTaxYearEnd(getTaxYear(date)));
      }),
      { seed: 1 },
    );
  });
});

test('a tax year runs from 6 April to 5 April', () => {
  expect([getTaxYearStart('2026/27'), getTaxYearEnd('2026/27')]).toEqual([
    '2026-04-06',
    '2027-04-05',
  ]);
});

test('addTaxYears crosses a century', () => {
  expect(addTaxYears('2098/99', 1)).toBe('2099/00');
});

test.each([
  ['2026-04-06', 0],
  ['2026-10-05', 0.5],
  ['2027-04-05', 1],
])('on %s the elapsed fraction is %d', (date, expectedFraction) => {
  expect(calculateElapsedFraction(date)).toBe(expectedFraction);
});
