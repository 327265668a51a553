import fc from 'fast-check';

import { addDays } from './calendarDate';
import {
  calculateNextDueDate,
  findUpcomingDate,
  getFollowingOccurrence,
  listDueDates,
} from './recurringSchedule';

function createSchedule(nextDueDate, overrides = {}) {
  const dayOfMonth = Number(nextDueDate.slice(8));
  return {
    nextDueDate,
    dayOfMonth,
    endDate: null,
    isPaused: false,
    ...overrides,
  };
}

describe('listDueDates', () => {
  test('is empty on the day before the payment', () => {
    expect(listDueDates(createSchedule('2027-01-12'), '2027-01-11')).toEqual(
      [],
    );
  });

  test('includes a payment on its own day', () => {
    expect(listDueDates(createSchedule('2027-01-11'), '2027-01-11')).toEqual([
      '2027-01-11',
    ]);
  });

  test('uses the last day of a short month, then returns to the 31st', () => {
    expect(listDueDates(createSchedule('2028-01-31'), '2028-04-30')).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });

  test('includes the end date and nothing after it', () => {
    const schedule = createSchedule('2027-01-04', { endDate: '2027-02-04' });

    expect(listDueDates(schedule, '2027-12-01')).toEqual([
      '2027-01-04',
      '2027-02-04',
    ]);
  });

  test('is empty while paused', () => {
    const schedule = createSchedule('2027-01-04', { isPaused: true });

    expect(listDueDates(schedule, '2027-12-01')).toEqual([]);
  });
});

describe('findUpcomingDate', () => {
  test('passes over the payments that are due', () => {
    expect(findUpcomingDate(createSchedule('2026-11-04'), '2027-01-11')).toBe(
      '2027-02-04',
    );
  });

  test('is null after the last payment', () => {
    const schedule = createSchedule('2027-02-04', { endDate: '2027-02-03' });

    expect(findUpcomingDate(schedule, '2027-01-11')).toBeNull();
  });
});

describe('calculateNextDueDate on 11 January 2027', () => {
  test.each([
    ['a new schedule starts today on today’s day', 11, null, '2027-01-11'],
    [
      'a new schedule starts next month if its day has passed',
      10,
      null,
      '2027-02-10',
    ],
    [
      'a later day does not repeat a resolved month',
      20,
      createSchedule('2027-02-04'),
      '2027-02-20',
    ],
    [
      'an earlier day that has passed starts next month',
      4,
      createSchedule('2027-01-20'),
      '2027-02-04',
    ],
    [
      'a new day keeps the months that are due',
      6,
      createSchedule('2026-11-04'),
      '2026-11-06',
    ],
    [
      'resuming does not back-fill the paused months',
      4,
      createSchedule('2026-06-04', { isPaused: true }),
      '2027-02-04',
    ],
    [
      'resuming does not repeat a resolved month',
      11,
      createSchedule('2027-02-11', { isPaused: true }),
      '2027-02-11',
    ],
    [
      'extending an ended schedule does not back-fill',
      20,
      createSchedule('2026-07-20', { endDate: '2026-06-30' }),
      '2027-01-20',
    ],
  ])('%s', (_, dayOfMonth, previous, expected) => {
    expect(calculateNextDueDate(dayOfMonth, previous, '2027-01-11')).toBe(
      expected,
    );
  });
});

test('no sequence of edits, pauses and waits makes a month due twice', () => {
  const day = fc.integer({ min: 1, max: 31 });
  const step = fc.record({
    elapsedDayCount: fc.integer({ min: 0, max: 70 }),
    resolvedCount: fc.integer({ min: 0, max: 3 }),
    edit: fc.option(fc.record({ dayOfMonth: day, isPaused: fc.boolean() })),
  });

  fc.assert(
    fc.property(day, fc.array(step, { maxLength: 20 }), (firstDay, steps) => {
      let today = '2027-01-11';
      let schedule = createSchedule(
        calculateNextDueDate(firstDay, null, today),
        { dayOfMonth: firstDay },
      );
      const months = [];
      for (const { elapsedDayCount, resolvedCount, edit } of steps) {
        today = addDays(today, elapsedDayCount);
        for (const date of listDueDates(schedule, today).slice(
          0,
          resolvedCount,
        )) {
          months.push(date.slice(0, 7));
          schedule.nextDueDate = getFollowingOccurrence(
            date,
            schedule.dayOfMonth,
          );
        }
        if (edit) {
          const nextDueDate = calculateNextDueDate(
            edit.dayOfMonth,
            schedule,
            today,
          );
          schedule = { ...schedule, ...edit, nextDueDate };
        }
      }
      expect(months).toEqual([...new Set(months)].sort());
    }),
    { seed: 8, numRuns: 200 },
  );
});
