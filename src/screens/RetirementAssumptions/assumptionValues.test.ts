import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import {
  assumptionsSchema,
  createInitialText,
  splitAssumptions,
} from './assumptionValues';

const TODAY = '2027-01-11';
const GOAL_PLAN = {
  goal: { annualSpendPence: 30_000_00 },
  monthlyPence: 647_83,
};

function submitChanges(changes) {
  const text = createInitialText(GOAL_PLAN, DEFAULT_SETTINGS, TODAY);
  return splitAssumptions(
    assumptionsSchema.parse({ ...text, ...changes }),
    GOAL_PLAN,
    TODAY,
  );
}

test('unchanged amounts are not written to the goal', () => {
  expect(submitChanges({}).goalAmounts).toEqual({});
});

test('a changed monthly amount becomes the goal’s chosen amount', () => {
  expect(submitChanges({ monthlySavingsPence: '700' }).goalAmounts).toEqual({
    chosenMonthlyPence: 700_00,
  });
});

test('the full State Pension is stored as null', () => {
  expect(submitChanges({}).settingChanges.annualStatePensionPence).toBeNull();
});

test('any other State Pension is stored as typed', () => {
  expect(
    submitChanges({ annualStatePensionPence: '9k' }).settingChanges
      .annualStatePensionPence,
  ).toBe(9_000_00);
});
