import {
  createHoldingFormSchema,
  createNewHoldingValues,
  toHoldingFormValues,
} from './holdingForm';

const GOALS = [{ id: 'deposit', type: 'house' }];
const HOME = {
  name: 'Home',
  category: 'property',
  wrapper: 'none',
  isaType: null,
  ticker: null,
  quantity: null,
  manualValuePence: 275_000_50,
  goalId: 'deposit',
  countsTowardGoal: false,
  archivedAt: null,
};

function parseNewHolding(category, values) {
  return createHoldingFormSchema(GOALS, null).safeParse({
    ...createNewHoldingValues(category, 'deposit'),
    name: 'Savings',
    ...values,
  });
}

function listInvalidFields(result) {
  return result.error?.issues.map(issue => issue.path[0]) ?? [];
}

test('a manual holding parses its balance to pence', () => {
  const { data } = parseNewHolding('cash', { amount: '£1,234.50' });

  expect(data).toMatchObject({ balancePence: 123450, countsTowardGoal: true });
});

test('every invalid field is reported at once', () => {
  const result = parseNewHolding('stock', { name: '', quantity: '0' });

  expect(listInvalidFields(result)).toEqual(['name', 'ticker', 'quantity']);
});

test('text left in a hidden field is ignored', () => {
  const hiddenValues = { ticker: '?', quantity: '?', taxYearContribution: '?' };

  const result = parseNewHolding('cash', { amount: '1', ...hiddenValues });

  expect(listInvalidFields(result)).toEqual([]);
});

test('a fund is priced when its valuationMethod is ticker', () => {
  const { data } = parseNewHolding('isa_fund', {
    valuationMethod: 'ticker',
    ticker: 'vwrp',
    quantity: '10',
  });

  expect(data).toMatchObject({ ticker: 'VWRP', quantity: '10' });
});

test('a pension under a house deposit goal needs an answer', () => {
  const result = parseNewHolding('pension', { amount: '100' });

  expect(listInvalidFields(result)).toEqual(['goalInclusionAnswer']);
});

test('an unedited holding parses to the same values', () => {
  const values = toHoldingFormValues(HOME, GOALS);

  expect(createHoldingFormSchema(GOALS, HOME).parse(values)).toMatchObject({
    name: 'Home',
    balancePence: 275_000_50,
    countsTowardGoal: false,
  });
});

test.each([
  ['sold', null],
  ['closed', '2027-01-01T00:00:00Z'],
])('a %s stock is valid with its quantity of 0', (_, archivedAt) => {
  const holding = {
    ...HOME,
    category: 'stock',
    ticker: 'VOD',
    quantity: '0',
    archivedAt,
  };

  const result = createHoldingFormSchema(GOALS, holding).safeParse(
    toHoldingFormValues(holding, GOALS),
  );

  expect(listInvalidFields(result)).toEqual([]);
});
