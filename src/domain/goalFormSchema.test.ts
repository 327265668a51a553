import {
  convertAmountText,
  createGoalFormValues,
  goalFormSchema,
  toGoalFormValues,
} from './goalFormSchema';

const FIRE_DETAILS = {
  name: 'Financial independence',
  type: 'fire',
  targetPence: 750_000_00,
  targetDate: '2044-06-11',
  annualSpendPence: 30_000_00,
  growthRatePct: null,
};

function parseValues(overrides) {
  return goalFormSchema.safeParse({
    ...createGoalFormValues('2027-01-11'),
    ...overrides,
  });
}

test('annual spending sets the target to 25 times it', () => {
  const { data } = parseValues({ amount: '30k', isAnnualSpend: true });
  expect(data.details.targetPence).toBe(750_000_00);
});

test('annual spending is refused when its target exceeds £100 million', () => {
  const { error } = parseValues({ amount: '4,000,001', isAnnualSpend: true });
  expect(error.issues).toMatchObject([{ path: ['amount'] }]);
});

test('a blank name becomes the default name of the type', () => {
  const { data } = parseValues({ amount: '1', type: 'house', name: ' ' });
  expect(data.details.name).toBe('House deposit');
});

test.each([
  FIRE_DETAILS,
  { ...FIRE_DETAILS, targetPence: 600_000_50 },
  { ...FIRE_DETAILS, type: 'retirement', name: 'Mine', growthRatePct: -1.5 },
  { ...FIRE_DETAILS, annualSpendPence: null, growthRatePct: 0 },
])('an unedited form outputs the stored details %j', details => {
  expect(goalFormSchema.parse(toGoalFormValues(details)).details).toEqual(
    details,
  );
});

test.each([
  ['750k', true, '£30,000'],
  ['£30,000', false, '£750,000'],
  ['', true, ''],
])('convertAmountText(%j, %s) is %j', (text, toAnnualSpend, expected) => {
  expect(convertAmountText(text, toAnnualSpend)).toBe(expected);
});
