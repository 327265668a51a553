import fc from 'fast-check';

import { createRecurringFixture } from '../../__tests__/support/recurringFixture';
import { addDays } from './calendarDate';

let fixture;

beforeEach(async () => {
  fixture = await createRecurringFixture();
});

async function addLoanWithRepayments(balancePence) {
  const holdingId = await fixture.addHolding({
    category: 'loan',
    balancePence,
  });
  await fixture.addRecurring(holdingId);
  return holdingId;
}

describe('repayments', () => {
  test('stop at what is owed', async () => {
    await addLoanWithRepayments(150_00);

    await fixture.setToday('2027-04-25');

    expect(await fixture.getDueFields('amountPence')).toEqual([100_00, 50_00]);
  });

  test('leave enough for a later repayment', async () => {
    const holdingId = await addLoanWithRepayments(150_00);
    await fixture.setToday('2027-01-25');

    await fixture.recordContribution(holdingId, 120_00);

    expect(await fixture.getDueFields('amountPence')).toEqual([30_00]);
  });

  test('start again from a later balance', async () => {
    const holdingId = await addLoanWithRepayments(40_00);
    await fixture.setToday('2027-02-25');

    await fixture.recordValuation(holdingId, 900_00, '2027-02-01');

    expect(await fixture.getDueFields('amountPence')).toEqual([40_00, 100_00]);
  });

  test('can always be confirmed, whatever balances were stated', async () => {
    const valuation = fc.tuple(fc.nat(120), fc.nat(300_00));

    await fc.assert(
      fc.asyncProperty(
        fc.nat(500_00),
        fc.array(valuation, { maxLength: 4 }),
        async (openingPence, valuations) => {
          fixture = await createRecurringFixture();
          const holdingId = await addLoanWithRepayments(openingPence);
          await fixture.addRecurring(holdingId, { dayOfMonth: 11 });
          await fixture.setToday('2027-05-25');
          for (const [dayCount, valuePence] of valuations) {
            await fixture.recordValuation(
              holdingId,
              valuePence,
              addDays('2027-01-11', dayCount),
            );
          }

          await fixture.confirmDuePayments();

          expect(await fixture.getDuePayments()).toEqual([]);
        },
      ),
      { seed: 8, numRuns: 25 },
    );
  });
});

describe('possible duplicates', () => {
  let holdingId;

  beforeEach(async () => {
    holdingId = await fixture.addCash(1_000_00);
    await fixture.addRecurring(holdingId);
    await fixture.setToday('2027-03-25');
  });

  test.each([
    [10_00, [false, false, false]],
    [100_00, [false, false, true]],
    [300_00, [true, true, true]],
  ])('%i pence paid in today flags %j', async (amountPence, expected) => {
    await fixture.recordContribution(holdingId, amountPence);

    expect(await fixture.getDueFields('isPossibleDuplicate')).toEqual(expected);
  });

  test('an entry does not flag a payment that fell due after it', async () => {
    await fixture.recordContribution(holdingId, 500_00, { date: '2027-01-21' });

    expect(await fixture.getDueFields('isPossibleDuplicate')).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('another schedule’s confirmed payment flags nothing', async () => {
    await fixture.addRecurring(holdingId, { dayOfMonth: 25 });
    await fixture.resolvePayments(
      [(await fixture.getDuePayments()).pop()],
      true,
    );

    expect(await fixture.getDueFields('isPossibleDuplicate')).toEqual([
      false,
      false,
      false,
    ]);
  });

  test('a raised quantity flags the payment that may have bought it', async () => {
    const sharesId = await fixture.addShares('100');
    await fixture.fetchPrice('2');
    await fixture.addRecurring(sharesId, { dayOfMonth: 26 });
    await fixture.setToday('2027-03-27');

    await fixture.updateHolding(sharesId, { quantity: '150' });

    expect((await fixture.getDuePayments()).pop().isPossibleDuplicate).toBe(
      true,
    );
  });
});
