import { createTestContext } from '../../__tests__/support/createTestContext';
import {
  GOAL_DETAILS,
  seedGoal,
  seedHolding,
} from '../../__tests__/support/goalFixtures';
import { listGoals } from '../db/goalRepository';
import { listHoldings } from '../db/holdingRepository';
import {
  addGoal,
  deleteGoal,
  setGoalAmounts,
  updateGoal,
} from './goalOperations';
import { closeHolding } from './holdingOperations';

const HOUSE_DETAILS = { ...GOAL_DETAILS, name: 'Flat', type: 'house' };

let context;
let goal;

const readGoals = () => context.database.read(listGoals);
const readHoldings = () => context.database.read(listHoldings);

async function insertHolding(category) {
  const wrapper = category === 'pension' ? 'sipp' : 'none';
  await seedHolding(context, goal, { category, wrapper });
  const [holding] = await readHoldings();
  return holding;
}

beforeEach(async () => {
  context = await createTestContext();
  goal = await seedGoal(context);
});

describe('addGoal', () => {
  test('stores the details', async () => {
    expect(await readGoals()).toMatchObject([GOAL_DETAILS]);
  });

  test.each([
    { targetPence: 99 },
    { targetPence: 10_000_000_001 },
    { targetDate: '2027-01-31' },
    { targetDate: '2097-02-01' },
    { growthRatePct: 20.1 },
    { name: ' ' },
  ])('rejects %j', async overrides => {
    const details = { ...GOAL_DETAILS, ...overrides };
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
  const updateDetails = overrides =>
    updateGoal(context, {
      goalId: goal.id,
      details: { ...GOAL_DETAILS, ...overrides },
    });

  test('accepts a past date that is unchanged', async () => {
    context.clock.setNow('2040-01-01T12:00:00Z');
    await updateDetails({ name: 'Renamed' });
    expect(await readGoals()).toMatchObject([{ name: 'Renamed' }]);
  });

  test('rejects a date changed to the current month', async () => {
    await expect(updateDetails({ targetDate: '2027-01-20' })).rejects.toThrow(
      'targetDate must be 1 to 840 months after 2027-01-11',
    );
  });

  test('stops counting a pension when the type becomes house', async () => {
    await insertHolding('pension');
    await updateDetails({ type: 'house' });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: false }]);
  });

  test('counts a pension again when the type changes back', async () => {
    await insertHolding('pension');
    await updateDetails({ type: 'house' });
    await updateDetails({ type: 'retirement' });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: true }]);
  });

  test('keeps the choice to count a property when the type changes', async () => {
    await insertHolding('property');
    await updateDetails({ type: 'house' });
    expect(await readHoldings()).toMatchObject([{ countsTowardGoal: true }]);
  });
});

describe('deleteGoal', () => {
  async function deleteIntoNewGoal() {
    context.clock.setNow('2027-01-12T09:41:00Z');
    const destination = await addGoal(context, { details: HOUSE_DETAILS });
    const { undo } = await deleteGoal(context, {
      goalId: goal.id,
      destinationGoalId: destination.id,
    });
    return { destination, undo };
  }

  test('moves closed holdings to the destination too', async () => {
    const { id } = await insertHolding('cash');
    await closeHolding(context, { holdingId: id });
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
