import { createLedgerFixture } from '../../__tests__/support/ledgerFixture';
import { deleteEntry, recordTransfer, updateEntry } from './entryOperations';
import { closeHolding, deleteHolding } from './holdingOperations';

let ledger;
let fromId;
let toId;
beforeEach(async () => {
  ledger = await createLedgerFixture('2026-12-01');
  fromId = await ledger.addHolding({ wrapper: 'isa', balancePence: 10_000_00 });
  toId = await ledger.addCash(0);
  await ledger.setToday('2027-01-11');
});

const transferPence = (amountPence, fields) =>
  recordTransfer(ledger.context, {
    fromHoldingId: fromId,
    toHoldingId: toId,
    amountPence,
    date: '2027-01-11',
    ...fields,
  });
const getValues = async () => [
  await ledger.getValuePence(fromId),
  await ledger.getValuePence(toId),
];

test('moving £10,000 and closing the source leaves history unchanged', async () => {
  await transferPence(10_000_00);
  await closeHolding(ledger.context, { holdingId: fromId });

  expect(await ledger.getNetWorthByDate()).toEqual({
    '2026-12-01': 10_000_00,
    '2027-01-11': 10_000_00,
  });
});

test('a transfer to a debt repays it', async () => {
  toId = await ledger.addHolding({ category: 'loan', balancePence: 3_000_00 });

  await transferPence(1_000_00);

  expect(await getValues()).toEqual([9_000_00, 2_000_00]);
});

test('a transfer from a bank account to a SIPP gains tax relief', async () => {
  toId = await ledger.addHolding({ wrapper: 'sipp', balancePence: 0 });

  await transferPence(800_00, { paymentSource: 'bank' });

  expect(await getValues()).toEqual([9_200_00, 1_000_00]);
});

test('a transfer between pensions gains no tax relief', async () => {
  fromId = await ledger.addHolding({
    wrapper: 'workplace',
    balancePence: 800_00,
  });
  toId = await ledger.addHolding({ wrapper: 'sipp', balancePence: 0 });

  await transferPence(800_00, { paymentSource: 'bank' });

  expect(await getValues()).toEqual([0, 800_00]);
});

test('a transfer to the same holding is refused', async () => {
  await expect(
    transferPence(1_00, { toHoldingId: fromId }),
  ).rejects.toMatchObject({
    code: 'sameHolding',
  });
});

test('editing one entry of a transfer edits both', async () => {
  await transferPence(1_000_00);
  const { id } = await ledger.getEntry(toId, 'contribution');

  await updateEntry(ledger.context, { entryId: id, amountPence: 4_000_00 });

  expect(await getValues()).toEqual([6_000_00, 4_000_00]);
});

test('deleting one entry of a transfer deletes both', async () => {
  await transferPence(1_000_00);
  const { id } = await ledger.getEntry(fromId, 'withdrawal');

  await deleteEntry(ledger.context, { entryId: id });

  expect(await getValues()).toEqual([10_000_00, 0]);
});

test('deleting the source keeps the other entry and its tax treatment', async () => {
  await transferPence(1_000_00);

  await deleteHolding(ledger.context, { holdingId: fromId });

  expect(await ledger.getEntry(toId, 'contribution')).toMatchObject({
    amountPence: 1_000_00,
    transferId: null,
    counterpartTaxTreatment: 'isa',
  });
});

test('correcting the source’s wrapper updates the other entry', async () => {
  await transferPence(1_000_00);

  await ledger.updateHolding(fromId, { wrapper: 'none' });

  const entry = await ledger.getEntry(toId, 'contribution');
  expect(entry.counterpartTaxTreatment).toBe('taxable');
});
