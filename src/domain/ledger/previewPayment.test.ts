import { createLedgerFixture } from '../../../__tests__/support/ledgerFixture';
import { previewPaymentValuePence } from './previewPayment';

test.each([
  ['a contribution', {}, 1_100_00],
  ['a withdrawal', { type: 'withdrawal' }, 900_00],
  ['a payment already in the balance', { isAlreadyInBalance: true }, 1_000_00],
  ['a payment before the latest value', { date: '2027-01-01' }, 1_000_00],
  ['a refused payment', { type: 'withdrawal', amountPence: 1_000_01 }, null],
])('previews %s', async (_, fields, expected) => {
  const ledger = await createLedgerFixture('2027-01-11');
  const holdingId = await ledger.addCash(1_000_00);

  const valuePence = previewPaymentValuePence(
    await ledger.getHolding(holdingId),
    await ledger.getEntries(holdingId),
    {
      type: 'contribution',
      amountPence: 100_00,
      date: '2027-01-11',
      ...fields,
    },
  );

  expect(valuePence).toBe(expected);
});
