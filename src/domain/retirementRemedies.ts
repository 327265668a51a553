/** The changes, in whole pounds, that would fund a given stop age. */
import { MAX_BALANCE_PENCE } from './limits';
import { isStopAgeFunded } from './retirement';
import type { RetirementInputs } from './retirementYear';

const MAX_POUNDS = MAX_BALANCE_PENCE / 100;

/** `predicate` must be monotonic. Returns null when no amount satisfies it. */
function findLeastPence(predicate: (pence: number) => boolean): number | null {
  let lowerPounds = 0;
  let upperPounds = MAX_POUNDS + 1;
  while (lowerPounds < upperPounds) {
    const pounds = Math.floor((lowerPounds + upperPounds) / 2);
    if (predicate(pounds * 100)) {
      upperPounds = pounds;
    } else {
      lowerPounds = pounds + 1;
    }
  }
  return upperPounds > MAX_POUNDS ? null : upperPounds * 100;
}

/** Returns null when no amount helps, as when `stopAge` is the current age. */
export function findRequiredMonthlySavingsPence(
  inputs: RetirementInputs,
  stopAge: number,
): number | null {
  return findLeastPence(monthlySavingsPence =>
    isStopAgeFunded({ ...inputs, monthlySavingsPence }, stopAge),
  );
}

/** Returns null when not even £1 a year is funded. */
export function findAffordableAnnualSpendPence(
  inputs: RetirementInputs,
  stopAge: number,
): number | null {
  const unaffordablePence = findLeastPence(
    annualSpendPence =>
      !isStopAgeFunded({ ...inputs, annualSpendPence }, stopAge),
  );
  const affordablePence = (unaffordablePence ?? MAX_BALANCE_PENCE + 100) - 100;
  return affordablePence > 0 ? affordablePence : null;
}
