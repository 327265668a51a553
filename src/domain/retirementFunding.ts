/** The changes, in whole pounds, that would fund a given stop age. */
import { findLeastInteger } from '../utils/findLeastInteger';
import { MAX_BALANCE_PENCE } from './limits';
import { isStopAgeFunded } from './retirement';
import type { RetirementInputs } from './retirementYear';

const MAX_POUNDS = MAX_BALANCE_PENCE / 100;

/** `predicate` must be monotonic. Returns null when no amount satisfies it. */
function findLeastPence(predicate: (pence: number) => boolean): number | null {
  const leastPounds = findLeastInteger(MAX_POUNDS, pounds =>
    predicate(pounds * 100),
  );
  return leastPounds === null ? null : leastPounds * 100;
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
