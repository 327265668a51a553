import { suggestCategory, suggestWrapper } from './suggestCategory';

const createReadings = (valuePence: number) => [
  {
    date: '2025-01-31',
    valuePence,
    cell: { text: '', rowIndex: 1, columnIndex: 1 },
  },
];

test.each([
  ['Joint account', 'cash'],
  ['House deposit', 'cash'],
  ['Emergency fund', 'cash'],
  ['Cash ISA', 'isa_fund'],
  ['Global index fund', 'isa_fund'],
  ['Old SIPP', 'pension'],
  ['Company shares', 'isa_fund'],
  ['Bitcoin', 'isa_fund'],
  ['Flat', 'property'],
  ['Car', 'vehicle'],
  ['Car loan', 'loan'],
  ['Current mortgage', 'mortgage'],
  ['Mortgage offset savings', 'cash'],
  ['Credit union loan', 'loan'],
  ['Credit union', 'cash'],
  ['Visa', 'credit_card'],
])('suggestCategory takes %s for %s', (name, expectedCategory) => {
  expect(suggestCategory(name, createReadings(100))).toBe(expectedCategory);
});

test('suggestCategory takes negative values for a debt', () => {
  expect(suggestCategory('Car', createReadings(-100))).toBe('loan');
});

test.each([
  ['Cash ISA', 'cash', 'isa', 'standard'],
  ['Stocks LISA', 'isa_fund', 'isa', 'lifetime'],
  ['Lisa’s shares', 'isa_fund', 'none', null],
  ['Old SIPP', 'pension', 'sipp', null],
  ['Work', 'pension', 'workplace', null],
  ['ISA loan', 'loan', 'none', null],
] as const)(
  'suggestWrapper gives %s (%s) the wrapper %s',
  (name, category, wrapper, isaType) => {
    expect(suggestWrapper(name, category)).toEqual({ wrapper, isaType });
  },
);
