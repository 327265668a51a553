import { createTestContext } from '../../__tests__/support/createTestContext';
import { seedAllowanceHoldings } from '../../__tests__/support/seedAllowanceHoldings';
import { calculateUsedPence } from '../domain/allowances/allowanceUsage';
import { recordPayment, recordTransfer } from '../operations/entryOperations';
import { closeHolding, deleteHolding } from '../operations/holdingOperations';
import {
  listAllowanceEntries,
  listAllowanceFlows,
} from './allowanceRepository';

async function createFixture() {
  const context = await createTestContext();
  return {
    context,
    ...(await seedAllowanceHoldings(context)),
    recordContribution: (
      holdingId: string,
      amountPence: number,
      date = '2027-01-11',
    ) =>
      recordPayment(context, {
        type: 'contribution',
        holdingId,
        amountPence,
        date,
      }),
    listEntries: () =>
      context.database.read(executor =>
        listAllowanceEntries(executor, '2026/27'),
      ),
    async getIsaUsedPence(excludedEntryId?: string) {
      const flows = await context.database.read(executor =>
        listAllowanceFlows(executor, excludedEntryId),
      );
      return calculateUsedPence(flows, 'isa', '2026/27');
    },
  };
}

test('opening balances use no allowance', async () => {
  const { getIsaUsedPence } = await createFixture();

  expect(await getIsaUsedPence()).toBe(0);
});

test('a closed holding keeps the allowance that it used', async () => {
  const { context, isaId, recordContribution, getIsaUsedPence } =
    await createFixture();
  await recordContribution(isaId, 4_000_00);

  await closeHolding(context, { holdingId: isaId });

  expect(await getIsaUsedPence()).toBe(4_000_00);
});

test('an ISA transfer uses no allowance after its source is deleted', async () => {
  const { context, isaId, flexibleIsaId, getIsaUsedPence } =
    await createFixture();
  await recordTransfer(context, {
    fromHoldingId: flexibleIsaId,
    toHoldingId: isaId,
    amountPence: 30_000_00,
    date: '2027-01-11',
  });

  await deleteHolding(context, { holdingId: flexibleIsaId });

  expect(await getIsaUsedPence()).toBe(0);
});

test('an excluded entry is left out of the totals', async () => {
  const { isaId, recordContribution, listEntries, getIsaUsedPence } =
    await createFixture();
  await recordContribution(isaId, 100_00);
  await recordContribution(isaId, 4_000_00);

  const [latestEntry] = await listEntries();

  expect(await getIsaUsedPence(latestEntry?.id)).toBe(100_00);
});

test('the entries are those of the tax year, newest first', async () => {
  const { isaId, recordContribution, listEntries } = await createFixture();
  await recordContribution(isaId, 100_00, '2026-12-01');
  await recordContribution(isaId, 100_00, '2026-04-06');
  await recordContribution(isaId, 100_00, '2026-04-05');

  const entries = await listEntries();

  expect(entries.map(entry => entry.date)).toEqual([
    '2026-12-01',
    '2026-04-06',
  ]);
});

test('the entries leave out holdings without a wrapper', async () => {
  const { cashId, recordContribution, listEntries } = await createFixture();

  await recordContribution(cashId, 100_00);

  expect(await listEntries()).toEqual([]);
});
