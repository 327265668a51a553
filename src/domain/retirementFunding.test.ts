import { createInputs } from '../../__tests__/support/retirementFixtures';
import {
  findAffordableAnnualSpendPence,
  findRequiredMonthlySavingsPence,
} from './retirementFunding';

const ZERO_GROWTH_INPUTS = createInputs({ growthRatePct: 0 });

test('the required monthly amount spreads retired spending over the working months', () => {
  expect(findRequiredMonthlySavingsPence(ZERO_GROWTH_INPUTS, 70)).toBe(
    7_500_00,
  );
});

test('no monthly amount funds stopping at the current age', () => {
  expect(findRequiredMonthlySavingsPence(ZERO_GROWTH_INPUTS, 60)).toBeNull();
});

test('the affordable spending spreads the savings over the retired years', () => {
  const inputs = { ...ZERO_GROWTH_INPUTS, savingsPence: 300_000_00 };

  expect(findAffordableAnnualSpendPence(inputs, 70)).toBe(10_000_00);
});

test('no spending is affordable without savings', () => {
  expect(findAffordableAnnualSpendPence(ZERO_GROWTH_INPUTS, 70)).toBeNull();
});
