import fc from 'fast-check';

import { calculateMarketValuePence } from '../money';
import {
  calculateDefaultQuantity,
  calculateGrossPence,
  getDefaultPaymentSource,
  getPaidPence,
} from './payments';

const pence = fc.integer({ min: 1, max: 1_000_000_000 });

test.each([
  ['sipp', 'bank'],
  ['workplace', 'salary'],
  ['isa', null],
])('the default payment source of a %s is %s', (wrapper, expected) => {
  const holding = { category: 'cash', wrapper, isaType: null };

  expect(getDefaultPaymentSource(holding)).toBe(expected);
});

test('getPaidPence reverses tax relief to the penny', () => {
  fc.assert(
    fc.property(pence, paidPence => {
      const amountPence = calculateGrossPence(paidPence, 'bank');
      const entry = { amountPence, paymentSource: 'bank' };
      expect(getPaidPence(entry)).toBe(paidPence);
    }),
    { seed: 1 },
  );
});

test('the default quantity is worth exactly the amount', () => {
  const prices = fc.constantFrom('0.0000126', '2.4308', '68250.17');
  fc.assert(
    fc.property(pence, prices, (amountPence, priceGbp) => {
      const quantity = calculateDefaultQuantity(amountPence, priceGbp);
      expect(calculateMarketValuePence(quantity, priceGbp)).toBe(amountPence);
    }),
    { seed: 1 },
  );
});
