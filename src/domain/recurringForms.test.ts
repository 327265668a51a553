import { createRecurringFormSchema } from './recurringForms';

function parseNewForm(overrides) {
  return createRecurringFormSchema(null, '2027-01-11').safeParse({
    amount: '100',
    paymentSource: null,
    dayOfMonth: '4',
    endDate: null,
    isPaused: false,
    ...overrides,
  });
}

test.each(['', '0', '32', '1.5', '-1', '4th'])(
  'the day "%s" is refused',
  dayOfMonth => {
    expect(parseNewForm({ dayOfMonth }).error.issues).toMatchObject([
      { path: ['dayOfMonth'] },
    ]);
  },
);

test('a day may have a leading zero', () => {
  expect(parseNewForm({ dayOfMonth: '04' }).data.dayOfMonth).toBe(4);
});

test('an end date before the first payment is refused', () => {
  expect(parseNewForm({ endDate: '2027-02-03' }).error.issues).toMatchObject([
    { path: ['endDate'] },
  ]);
});

test('an end date may be the day of the first payment', () => {
  expect(parseNewForm({ endDate: '2027-02-04' }).success).toBe(true);
});
