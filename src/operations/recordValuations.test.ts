import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { recordValuations } from './recordValuations';

let fixture;
let cashId;
let loanId;

function recordUpdates(...updates) {
  const defaults = {
    valuePence: null,
    contributionPence: null,
    paymentSource: null,
  };
  return recordValuations(
    fixture.context,
    updates.map(update => ({ ...defaults, ...update })),
  );
}

beforeEach(async () => {
  fixture = await createLedgerFixture();
  cashId = await fixture.addCash(1_000_00);
  loanId = await fixture.addHolding({ category: 'loan', balancePence: 500_00 });
  await fixture.setToday('2027-02-15');
});

test('a contribution is part of the new value, and the rest is growth', async () => {
  await recordUpdates({
    holdingId: cashId,
    valuePence: 1_150_00,
    contributionPence: 100_00,
  });

  expect(await fixture.getChanges(cashId)).toEqual([
    ['added', 1_000_00],
    ['contribution', 100_00],
    ['valuation', 50_00],
  ]);
});

test('a repayment without a new value lowers the debt', async () => {
  await recordUpdates({ holdingId: loanId, contributionPence: 100_00 });

  expect(await fixture.getValuePence(loanId)).toBe(400_00);
});

test('an unchanged value is dated today', async () => {
  await recordUpdates({ holdingId: cashId, valuePence: 1_000_00 });

  expect((await fixture.getHolding(cashId)).lastValuedOn).toBe('2027-02-15');
});

test('one refusal saves nothing and names its holding', async () => {
  const expectedRows = await fixture.readAllRows();

  await expect(
    recordUpdates(
      { holdingId: cashId, valuePence: 1 },
      { holdingId: loanId, contributionPence: 500_01 },
    ),
  ).rejects.toMatchObject({ code: 'insufficientBalance', holdingId: loanId });

  expect(await fixture.readAllRows()).toEqual(expectedRows);
});

test('undo restores the database', async () => {
  const expectedRows = await fixture.readAllRows();
  const { undo } = await recordUpdates(
    { holdingId: cashId, valuePence: 1, contributionPence: 2 },
    { holdingId: loanId, valuePence: 3 },
  );

  await undo(fixture.context);

  expect(await fixture.readAllRows()).toEqual(expectedRows);
});
