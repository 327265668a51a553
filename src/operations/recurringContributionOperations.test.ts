import { createRecurringFixture } from '../../__tests__/support/recurringFixture';
import { closeHolding, reopenHolding } from './holdingOperations';
import { deleteRecurringContribution } from './recurringContributionOperations';

let fixture;
let holdingId;

beforeEach(async () => {
  fixture = await createRecurringFixture();
  holdingId = await fixture.addCash(1_000_00);
  await fixture.addRecurring(holdingId);
});

describe('confirming', () => {
  test('a due payment changes nothing until it is confirmed', async () => {
    await fixture.setToday('2027-03-25');

    expect(await fixture.getValuePence(holdingId)).toBe(1_000_00);
  });

  test('missed months are recorded with their own dates and tax years', async () => {
    await fixture.setToday('2027-04-25');

    await fixture.confirmDuePayments();

    const [, ...payments] = await fixture.getEntries(holdingId);
    expect(payments.map(entry => [entry.date, entry.taxYear])).toEqual([
      ['2027-01-20', '2026/27'],
      ['2027-02-20', '2026/27'],
      ['2027-03-20', '2026/27'],
      ['2027-04-20', '2027/28'],
    ]);
  });

  test('skipping records nothing and leaves the later months due', async () => {
    await fixture.setToday('2027-02-25');
    const [january] = await fixture.getDuePayments();

    await fixture.resolvePayments([january], false);

    expect(await fixture.getValuePence(holdingId)).toBe(1_000_00);
    expect(await fixture.getDueFields('dueDate')).toEqual(['2027-02-20']);
  });

  test('two simultaneous confirmations record one payment', async () => {
    await fixture.setToday('2027-02-25');
    const [january] = await fixture.getDuePayments();

    await Promise.allSettled([
      fixture.resolvePayments([january], true),
      fixture.resolvePayments([january], true),
    ]);

    expect(await fixture.getValuePence(holdingId)).toBe(1_100_00);
  });

  test.each(['2027-01-20', '2027-01-25'])(
    'a value stated on %s is not added to',
    async date => {
      await fixture.setToday('2027-01-25');
      await fixture.recordValuation(holdingId, 1_150_00, date);

      await fixture.confirmDuePayments();

      expect(await fixture.getChanges(holdingId)).toEqual([
        ['added', 1_000_00],
        ['contribution', 100_00],
        ['valuation', 50_00],
      ]);
    },
  );

  test('a pension payment from a bank account gains tax relief', async () => {
    const pensionId = await fixture.addHolding({
      category: 'pension',
      wrapper: 'sipp',
      balancePence: 0,
    });
    await fixture.addRecurring(pensionId, { paymentSource: 'bank' });
    await fixture.setToday('2027-01-20');

    await fixture.confirmDuePayments();

    expect(await fixture.getValuePence(pensionId)).toBe(125_00);
  });

  test('a priced holding buys units at the price recorded for the due date', async () => {
    const sharesId = await fixture.addShares('100');
    await fixture.fetchPrice('2');
    await fixture.addRecurring(sharesId);
    await fixture.setToday('2027-01-25');
    await fixture.fetchPrice('4');

    await fixture.confirmDuePayments();

    expect((await fixture.getHolding(sharesId)).quantity).toBe('150');
  });

  test('one refused payment saves none of the others', async () => {
    await fixture.addRecurring(await fixture.addShares('100'));
    await fixture.setToday('2027-01-25');
    const expectedRows = await fixture.readAllRows();

    await expect(fixture.confirmDuePayments()).rejects.toMatchObject({
      code: 'quantityRequired',
    });

    expect(await fixture.readAllRows()).toEqual(expectedRows);
  });
});

describe('undo', () => {
  beforeEach(() => fixture.setToday('2027-02-25'));

  test('restores the database after a confirmation', async () => {
    const expectedRows = await fixture.readAllRows();
    const { undo } = await fixture.confirmDuePayments();

    await undo(fixture.context);

    expect(await fixture.readAllRows()).toEqual(expectedRows);
  });

  test('is rejected once a later month has been confirmed', async () => {
    const [january, february] = await fixture.getDuePayments();
    const { undo } = await fixture.resolvePayments([january], true);
    await fixture.resolvePayments([february], true);

    await expect(undo(fixture.context)).rejects.toThrow('nextDueDate');

    expect(await fixture.getValuePence(holdingId)).toBe(1_200_00);
  });

  test('of an edit cannot make confirmed months due again', async () => {
    const { undo } = await fixture.editRecurring(holdingId, {
      amountPence: 5_00,
    });
    await fixture.confirmDuePayments();

    await expect(undo(fixture.context)).rejects.toThrow('nextDueDate');
  });

  test('of a deletion restores the due payments', async () => {
    const { id } = await fixture.getRecurring(holdingId);
    const { undo } = await deleteRecurringContribution(fixture.context, {
      recurringContributionId: id,
    });

    await undo(fixture.context);

    expect(await fixture.getDuePayments()).toHaveLength(2);
  });
});

describe('gaps', () => {
  test('the paused months are not due after resuming', async () => {
    await fixture.editRecurring(holdingId, { isPaused: true });
    await fixture.setToday('2027-04-01');
    await fixture.editRecurring(holdingId, { isPaused: false });

    await fixture.setToday('2027-04-25');

    expect(await fixture.getDueFields('dueDate')).toEqual(['2027-04-20']);
  });

  test('a closed holding has nothing due', async () => {
    await fixture.setToday('2027-01-25');

    await closeHolding(fixture.context, { holdingId });

    expect(await fixture.getDuePayments()).toEqual([]);
  });

  test('the closed months are not due after reopening', async () => {
    await closeHolding(fixture.context, { holdingId });
    await fixture.setToday('2027-03-01');
    await reopenHolding(fixture.context, { holdingId });

    await fixture.setToday('2027-03-25');

    expect(await fixture.getDueFields('dueDate')).toEqual(['2027-03-20']);
  });
});
