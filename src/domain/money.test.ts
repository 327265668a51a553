import fc from 'fast-check';

import { formatMoneyInput } from './formatter';
import { MAX_BALANCE_PENCE } from './limits';
import {
  calculateChangePct,
  calculateMarketValuePence,
  parseMoneyInput,
} from './money';

test.each([
  ['1234.5', 1_234_50],
  ['£1,234.50', 1_234_50],
  [' 1 234.50 ', 1_234_50],
  ['1\u00a0234,50', 1_234_50],
  ['12k', 12_000_00],
  ['1.2M', 1_200_000_00],
  ['1.234m', 1_234_000_00],
  ['12,34', 12_34],
  ['1,234', 1_234_00],
  ['.5', 50],
  ['5.', 5_00],
  ['0', 0],
  ['1000m', MAX_BALANCE_PENCE],
])('parseMoneyInput reads %j as %i pence', (text, pence) => {
  expect(parseMoneyInput(text)).toEqual({ ok: true, pence });
});

test.each([
  ['', 'empty'],
  [' £ ', 'empty'],
  ['abc', 'malformed'],
  ['1e3', 'malformed'],
  ['$5', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1,23,456', 'malformed'],
  ['1.234,56', 'malformed'],
  ['0,123', 'malformed'],
  ['12 34', 'malformed'],
  ['9'.repeat(1000), 'malformed'],
  ['-5', 'negative'],
  ['−£5', 'negative'],
  ['£-5', 'negative'],
  ['1.234', 'tooManyDecimalPlaces'],
  ['1.230', 'tooManyDecimalPlaces'],
  ['1.234567k', 'tooManyDecimalPlaces'],
  ['1000000000.01', 'tooLarge'],
])('parseMoneyInput refuses %j as %s', (text, error) => {
  expect(parseMoneyInput(text)).toEqual({ ok: false, error });
});

test('parseMoneyInput reads back every formatted amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_BALANCE_PENCE }), pence => {
      expect(parseMoneyInput(formatMoneyInput(pence))).toEqual({
        ok: true,
        pence,
      });
    }),
    { seed: 1 },
  );
});

test('parseMoneyInput returns an error or whole pence for any keypad input', () => {
  const keypadText = fc.string({ unit: fc.constantFrom(...'0159.,£ km-') });
  fc.assert(
    fc.property(keypadText, text => {
      const result = parseMoneyInput(text);
      expect(!result.ok || Number.isSafeInteger(result.pence)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['10000000', '0.0000126', 126_00],
  ['1000', '2.4308', 2_430_80],
  ['1', '1.005', 1_01],
])(
  'calculateMarketValuePence values %s units at £%s',
  (quantity, priceGbp, expectedPence) => {
    expect(calculateMarketValuePence(quantity, priceGbp)).toBe(expectedPence);
  },
);

test('calculateChangePct treats a smaller debt as a gain', () => {
  expect(calculateChangePct(-1_000_00, -500_00)).toBe(50);
});

test('calculateChangePct returns null for a change from 0', () => {
  expect(calculateChangePct(0, 500_00)).toBeNull();
});
