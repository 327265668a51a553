import type { AgeBalances } from '../../domain/retirement';
import { calculateStatePensionAge } from '../../domain/statePension';
import type { RetirementOutlook } from '../../hooks/useRetirementPlan';

export interface Milestone {
  kind: 'stop' | 'pensionAccess' | 'lifetimeIsaAccess' | 'statePension';
  age: number;
  label: string;
}

/** Lists the stop age and the events still to come, in order of age. */
export function listMilestones(
  { inputs, sources }: RetirementOutlook,
  stopAge: number,
  balances: readonly AgeBalances[],
): Milestone[] {
  const { currentAge, lifetimeIsa, pensionAccessAge, statePension } = inputs;
  const laterEvents: Milestone[] = [];
  if (balances.some(({ pensionPence }) => pensionPence > 0)) {
    laterEvents.push({
      kind: 'pensionAccess',
      age: pensionAccessAge,
      label: 'Pensions unlock',
    });
  }
  if (lifetimeIsa && lifetimeIsa.balancePence > 0) {
    laterEvents.push({
      kind: 'lifetimeIsaAccess',
      age: lifetimeIsa.accessAge,
      label: 'Lifetime ISA unlocks',
    });
  }
  laterEvents.push({
    kind: 'statePension',
    age: Math.floor(calculateStatePensionAge(sources.birthDate)),
    label: statePension ? 'State Pension' : 'State Pension age',
  });
  const stop: Milestone = { kind: 'stop', age: stopAge, label: 'Stop work' };
  return [stop, ...laterEvents.filter(({ age }) => age > currentAge)].sort(
    (first, second) => first.age - second.age,
  );
}
