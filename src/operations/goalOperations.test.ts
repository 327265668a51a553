import { randomUUID } from 'node:crypto';

import { createBetterSqliteDriver } from '../../dev/betterSqliteDriver';
import { insertRows } from '../db/bulkRows';
import { openDatabase } from '../db/database';
import { listGoals } from '../db/goalRepository';
import { listHoldings } from '../db/holdingRepository';
import { holdings } from '../db/schema';
import {
  addGoal,
  deleteGoal,
  setGoalAmounts,
  updateGoal,
} from './goalOperations';

const DETAILS = {
  name: 'Retire early',
  type: 'retirement',
  targetPence: 10_000_000,
  targetDate: '2037-01-11',
  annualSpendPence: null,
  growthRatePct: null,
};
const HOUSE_DETAILS = { ...DETAILS, name: 'Flat', type: 'house' };

let context;
let now;
let goal;

const readGoals = () => context.database.read(listGoals);
const readHoldings = () => context.database.read(listHoldings);

async function insertHolding(category, overrides = {}) {
  const holding = {
    id: randomUUID(),
    name: category,
    category,
    wrapper: 'none',
    isaType: null,
    ticker: null,
    quantity: null,
    manualValuePence: 100,
    goalId: goal.id,
    countsTowardGoal: true,
    createdAt: now.toISOString(),
    archivedAt: null,
    ...overrides,
  };
  await context.database.transaction(executor =>
    insertRows(executor, holdings, [holding]),
  );
  return holding;
}

beforeEach(async () => {
  now = new Date('2027-01-11T09:41:00Z');
  context = {
    database: await openDatabase(createBetterSqliteDriver()),
    clock: { now: () => now },
    generateId: randomUUID,
  };
  goal = await addGoal(context, { details: DETAILS });
});

describe('addGoal', () => {
  test('stores the details', async () => {
    expect(await readGoals()).toMatchObject([DETAILS]);
  });

  test.each([
    { targetPence: 99 },
    { targetPence: 10_000_000_001 },
    { targetDate: '2027-01-31' },
    { targetDate: '2097-02-01' },
    { growthRatePct: 20.1 },
    { name: ' ' },
  ])('rejects %j', async overrides => {
    const details = { ...DETAILS, ...overrides };
    await expect(addGoal(context, { details })).rejects.toThrow(
      Object.keys(overrides)[0],
    );
  });

  test('moves the given holdings to the new goal', async () => {
    const { id } = await insertHolding('cash');
    const newGoal = await addGoal(context, {
      details: HOUSE_DETAILS,
      holdingIds: [id],
    });
    expect(await readHoldings()).toMatchObject([
      { goalId: newGoal.id, countsTowardGoal: true },
    ]);
  });

  test('does not count a pension moved to a house deposit goal', async () => {
    const { id } = await insertHolding('pension');
    await addGoal(context, { details: HOUSE_DETAILS, holdingIds: [id] });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: false }]);
  });
});

describe('updateGoal', () => {
  const update = overrides =>
    updateGoal(context, {
      goalId: goal.id,
      details: { ...DETAILS, ...overrides },
    });

  test('accepts a past date that is unchanged', async () => {
    now = new Date('2040-01-01T12:00:00Z');
    await update({ name: 'Renamed' });
    expect(await readGoals()).toMatchObject([{ name: 'Renamed' }]);
  });

  test('rejects a date changed to the current month', async () => {
    await expect(update({ targetDate: '2027-01-20' })).rejects.toThrow(
      'targetDate must be 1 to 840 months after 2027-01-11',
    );
  });

  test('stops counting a pension when the type becomes house', async () => {
    await insertHolding('pension');
    await update({ type: 'house' });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: false }]);
  });

  test('counts a pension again when the type changes back', async () => {
    await insertHolding('pension');
    await update({ type: 'house' });
    await update({ type: 'retirement' });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: true }]);
  });

  test('keeps the choice to count a property when the type changes', async () => {
    await insertHolding('property');
    await update({ type: 'house' });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: true }]);
  });
});

describe('deleteGoal', () => {
  async function deleteIntoNewGoal() {
    now = new Date('2027-01-12T09:41:00Z');
    const destination = await addGoal(context, { details: HOUSE_DETAILS });
    const { undo } = await deleteGoal(context, {
      goalId: goal.id,
      destinationGoalId: destination.id,
    });
    return { destination, undo };
  }

  test('moves closed holdings to the destination too', async () => {
    await insertHolding('cash', { archivedAt: now.toISOString() });
    const { destination } = await deleteIntoNewGoal();
    expect(await readHoldings()).toMatchObject([{ goalId: destination.id }]);
  });

  test('refuses to delete the last goal', async () => {
    await expect(
      deleteGoal(context, { goalId: goal.id, destinationGoalId: goal.id }),
    ).rejects.toThrow('destinationGoalId must differ');
  });

  test('undo restores the goal as the oldest', async () => {
    const { destination, undo } = await deleteIntoNewGoal();
    await undo(context);
    expect(await readGoals()).toEqual([goal, destination]);
  });

  test('undo restores the holdings’ goal and inclusion', async () => {
    const holding = await insertHolding('pension');
    const { undo } = await deleteIntoNewGoal();
    await undo(context);
    expect(await readHoldings()).toEqual([holding]);
  });
});

test('setGoalAmounts leaves an omitted amount unchanged', async () => {
  await setGoalAmounts(context, { goalId: goal.id, annualSpendPence: 100 });
  await setGoalAmounts(context, { goalId: goal.id, chosenMonthlyPence: 200 });
  expect(await readGoals()).toMatchObject([
    { annualSpendPence: 100, chosenMonthlyPence: 200 },
  ]);
});
