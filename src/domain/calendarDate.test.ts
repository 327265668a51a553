import {
  addMonths,
  calculateAge,
  countCalendarMonthsBetween,
  countDaysBetween,
  isCalendarDate,
} from './calendarDate';

test('countDaysBetween counts the short day of a clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('countCalendarMonthsBetween ignores the day of the month', () => {
  expect(countCalendarMonthsBetween('2027-01-31', '2037-01-01')).toBe(120);
});

test.each([
  ['2027-01-10', 39],
  ['2027-01-11', 40],
])(
  'calculateAge on %s is %i for a birth date of 1987-01-11',
  (date, expectedAge) => {
    expect(calculateAge('1987-01-11', date)).toBe(expectedAge);
  },
);

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-01-00',
  '2027-13-01',
  '11/01/2027',
  '',
])('isCalendarDate rejects %j', text => {
  expect(isCalendarDate(text)).toBe(false);
});
