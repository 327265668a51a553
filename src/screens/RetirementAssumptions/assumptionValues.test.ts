import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import {
  assumptionsSchema,
  createInitialText,
  splitAssumptions,
} from './assumptionValues';

const TODAY = '2027-01-11';
const PLAN = {
  goalPlan: { goal: { annualSpendPence: 30_000_00 } },
  monthlyAmounts: {
    savingsPence: 647_83,
    pensionPence: 500_00,
    recurringPensionPence: 500_00,
  },
};

function submitChanges(changes) {
  const text = createInitialText(PLAN, DEFAULT_SETTINGS, TODAY);
  return splitAssumptions(
    assumptionsSchema.parse({ ...text, ...changes }),
    PLAN,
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

test('a pension amount equal to the recurring contributions is stored as null', () => {
  expect(submitChanges({}).settingChanges.monthlyPensionPence).toBeNull();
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
