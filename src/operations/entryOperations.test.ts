import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { deleteEntry, updateEntry } from './entryOperations';

let ledger;
let cashId;
beforeEach(async () => {
  ledger = await createLedgerFixture('2026-12-01');
  cashId = await ledger.addCash(1_000_00);
  await ledger.setToday('2027-01-11');
});

const updateFirstEntry = async (type, changes, holdingId = cashId) => {
  const { id } = await ledger.getEntry(holdingId, type);
  return updateEntry(ledger.context, { entryId: id, ...changes });
};
const deleteFirstEntry = async type => {
  const { id } = await ledger.getEntry(cashId, type);
  return deleteEntry(ledger.context, { entryId: id });
};

describe('payments', () => {
  test('£100 paid in and a £1,150 valuation on one day give £1,150', async () => {
    await ledger.recordContribution(cashId, 100_00);
    await ledger.recordValuation(cashId, 1_150_00);

    expect(await ledger.getValuePence(cashId)).toBe(1_150_00);
  });

  test('a card can be paid down to £0', async () => {
    const cardId = await ledger.addHolding({
      category: 'credit_card',
      balancePence: 450_00,
    });

    await ledger.recordContribution(cardId, 450_00);

    expect(await ledger.getValuePence(cardId)).toBe(0);
  });

  test('a withdrawal from a loan raises the debt', async () => {
    const loanId = await ledger.addHolding({
      category: 'loan',
      balancePence: 450_00,
    });

    await ledger.recordWithdrawal(loanId, 50_00);

    expect(await ledger.getValuePence(loanId)).toBe(500_00);
  });

  test('£8,000 from a bank account is £10,000 in a SIPP', async () => {
    const sippId = await ledger.addHolding({
      wrapper: 'sipp',
      balancePence: 0,
    });

    await ledger.recordContribution(sippId, 8_000_00, {
      paymentSource: 'bank',
    });

    expect(await ledger.getValuePence(sippId)).toBe(10_000_00);
  });

  test('no tax relief is added outside a pension', async () => {
    await ledger.recordContribution(cashId, 800_00, { paymentSource: 'bank' });

    expect(await ledger.getValuePence(cashId)).toBe(1_800_00);
  });

  test('an entry made at 00:30 BST on 6 April 2027 is in 2027/28', async () => {
    ledger.context.clock.setNow('2027-04-05T23:30:00Z');

    await ledger.recordContribution(cashId, 100_00);

    const entry = await ledger.getEntry(cashId, 'contribution');
    expect(entry.taxYear).toBe('2027/28');
  });

  test.each([
    ['insufficientBalance', 1_000_01, {}],
    ['zeroAmount', 0, {}],
    ['invalidAmount', 1.5, {}],
    ['futureDate', 1_00, { date: '2027-01-12' }],
    ['invalidDate', 1_00, { date: '2026-02-30' }],
    ['beforeOpening', 1_00, { date: '2026-11-30' }],
    ['noteTooLong', 1_00, { note: 'x'.repeat(501) }],
  ])('a withdrawal is refused with %s', async (code, amountPence, fields) => {
    await expect(
      ledger.recordWithdrawal(cashId, amountPence, fields),
    ).rejects.toMatchObject({ code });
  });

  test('a balance cannot pass £1 billion', async () => {
    await expect(
      ledger.recordContribution(cashId, 1_000_000_000_00),
    ).rejects.toMatchObject({
      code: 'balanceTooLarge',
    });
  });
});

describe('"Already in the balance"', () => {
  const inBalance = { isAlreadyInBalance: true };

  test('orders the payment before that day’s valuation', async () => {
    await ledger.recordValuation(cashId, 1_150_00);

    await ledger.recordContribution(cashId, 100_00, inBalance);

    expect(await ledger.getChanges(cashId)).toEqual([
      ['added', 1_000_00],
      ['contribution', 100_00],
      ['valuation', 50_00],
    ]);
  });

  test('keeps the value when the latest valuation is older', async () => {
    await ledger.recordContribution(cashId, 100_00, inBalance);

    expect(await ledger.getValuePence(cashId)).toBe(1_000_00);
  });

  test('accepts a repayment on the day that a debt was added', async () => {
    const loanId = await ledger.addHolding({
      category: 'loan',
      balancePence: 450_00,
    });

    await ledger.recordContribution(loanId, 50_00, inBalance);

    expect(await ledger.getValuePence(loanId)).toBe(450_00);
  });
});

describe('backdating', () => {
  test('£100 raises the chart from its day until the next valuation', async () => {
    await ledger.setToday('2026-12-20');
    await ledger.setToday('2027-01-11');
    await ledger.recordValuation(cashId, 1_300_00);

    await ledger.recordContribution(cashId, 100_00, { date: '2026-12-11' });

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2026-12-11': 1_100_00,
      '2026-12-20': 1_100_00,
      '2027-01-11': 1_300_00,
    });
  });

  test('a new snapshot has the other holdings’ values on its date', async () => {
    const otherId = await ledger.addCash(700_00);
    await ledger.recordValuation(otherId, 500_00, '2026-12-05');

    await ledger.recordContribution(cashId, 100_00, { date: '2026-12-11' });

    expect(await ledger.getSnapshots()).toContainEqual({
      date: '2026-12-11',
      netWorthPence: 1_600_00,
      perHolding: { [cashId]: 1_100_00, [otherId]: 500_00 },
    });
  });

  test('a value from before the opening becomes the opening', async () => {
    await ledger.recordValuation(cashId, 800_00, '2025-06-01');

    expect(await ledger.getChanges(cashId)).toEqual([
      ['added', 800_00],
      ['valuation', 200_00],
    ]);
  });

  test('a payment from before the opening is not counted twice', async () => {
    await ledger.recordContribution(cashId, 100_00, { date: '2026-11-01' });

    expect(await ledger.getChanges(cashId)).toEqual([
      ['contribution', 100_00],
      ['added', 900_00],
    ]);
  });

  test('a withdrawal that overdraws a later date is refused', async () => {
    await ledger.recordWithdrawal(cashId, 900_00);

    await expect(
      ledger.recordWithdrawal(cashId, 200_00, { date: '2026-12-11' }),
    ).rejects.toMatchObject({ code: 'negativeLaterBalance' });
  });
});

describe('editing and deleting', () => {
  test('correcting a mistyped year removes it from the chart', async () => {
    await ledger.recordContribution(cashId, 100_00, { date: '2007-01-05' });

    await updateFirstEntry('contribution', { date: '2027-01-05' });

    expect(await ledger.getNetWorthByDate()).toEqual({
      '2026-12-01': 1_000_00,
      '2027-01-05': 1_100_00,
      '2027-01-11': 1_100_00,
    });
  });

  test('a new date moves the entry to its tax year', async () => {
    await ledger.recordContribution(cashId, 100_00);

    await updateFirstEntry('contribution', { date: '2026-04-05' });

    const entry = await ledger.getEntry(cashId, 'contribution');
    expect(entry.taxYear).toBe('2025/26');
  });

  test('editing a note does not add tax relief again', async () => {
    const sippId = await ledger.addHolding({
      wrapper: 'sipp',
      balancePence: 0,
    });
    await ledger.recordContribution(sippId, 80_01, { paymentSource: 'bank' });

    await updateFirstEntry('contribution', { note: 'January' }, sippId);

    expect(await ledger.getValuePence(sippId)).toBe(100_01);
  });

  test('deleting money that was later withdrawn is refused', async () => {
    await ledger.recordContribution(cashId, 500_00);
    await ledger.recordWithdrawal(cashId, 1_200_00);

    await expect(deleteFirstEntry('contribution')).rejects.toMatchObject({
      code: 'negativeLaterBalance',
    });
  });

  test('undoing a deletion restores the order within the day', async () => {
    await ledger.recordContribution(cashId, 100_00);
    await ledger.recordValuation(cashId, 1_150_00);
    const expectedRows = await ledger.readAllRows();

    await (await deleteFirstEntry('contribution')).undo(ledger.context);

    expect(await ledger.readAllRows()).toEqual(expectedRows);
  });

  test('an undo keeps an entry made since', async () => {
    const { undo } = await ledger.recordContribution(cashId, 100_00);
    await ledger.recordContribution(cashId, 30_00);

    await undo(ledger.context);

    expect(await ledger.getValuePence(cashId)).toBe(1_030_00);
  });

  test('an entry stays editable after the clock moves back', async () => {
    await ledger.recordContribution(cashId, 100_00);
    await ledger.setToday('2027-01-10');

    await updateFirstEntry('contribution', {
      amountPence: 200_00,
      date: '2027-01-11',
    });

    expect(await ledger.getValuePence(cashId)).toBe(1_200_00);
  });
});
