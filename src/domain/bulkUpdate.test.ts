import {
  bulkUpdateSchema,
  isStalePromptDismissed,
  listStaleHoldings,
  previewBulkUpdate,
} from './bulkUpdate';

const BLANK_ROW = { value: '', contribution: '', paymentSource: null };

function createHolding(overrides) {
  return {
    id: 'a',
    category: 'cash',
    wrapper: 'none',
    ticker: null,
    archivedAt: null,
    valuePence: 1_000_00,
    lastValuedOn: '2020-01-01',
    ...overrides,
  };
}

test('a blank row gives no update, and a value of £0 does', () => {
  const rows = { a: BLANK_ROW, b: { ...BLANK_ROW, value: '0' } };

  expect(bulkUpdateSchema.parse({ rows })).toMatchObject([
    { holdingId: 'b', valuePence: 0 },
  ]);
});

test.each([
  ['a higher asset', {}, { value: '1.2k' }, 200_00],
  ['a lower debt', { category: 'loan' }, { value: '900' }, 100_00],
  [
    'a value with a contribution',
    {},
    { value: '1200', contribution: '50' },
    200_00,
  ],
  ['a repayment alone', { category: 'loan' }, { contribution: '50' }, 50_00],
  [
    'tax relief',
    { category: 'pension' },
    { contribution: '80', paymentSource: 'bank' },
    100_00,
  ],
  ['an invalid value', {}, { value: '1.234' }, 0],
])('previewBulkUpdate handles %s', (_, holding, row, expectedPence) => {
  const preview = previewBulkUpdate([createHolding(holding)], {
    a: { ...BLANK_ROW, ...row },
  });

  expect(preview.netWorthChangePence).toBe(expectedPence);
});

test.each([
  [{ lastValuedOn: '2026-12-11' }, 0],
  [{ lastValuedOn: '2026-12-10' }, 1],
  [{ category: 'property', lastValuedOn: '2026-01-11' }, 0],
  [{ category: 'vehicle', lastValuedOn: '2026-01-10' }, 1],
  [{ ticker: 'VOD' }, 0],
  [{ archivedAt: '2020-01-01T12:00:00Z' }, 0],
])(
  'on 11 January 2027, %j gives %i stale holdings',
  (holding, expectedCount) => {
    expect(
      listStaleHoldings([createHolding(holding)], '2027-01-11'),
    ).toHaveLength(expectedCount);
  },
);

test.each([
  ['2027-02-10', true],
  ['2027-02-11', false],
])('on %s, a dismissal from 11 January is active: %s', (today, expected) => {
  expect(isStalePromptDismissed('2027-01-11', today)).toBe(expected);
});
