import type { AgeBalances } from '../../domain/retirement';
import type { RetirementInputs } from '../../domain/retirementYear';

export interface Milestone {
  kind: 'stop' | 'pensionAccess' | 'lifetimeIsaAccess' | 'statePension';
  age: number;
  label: string;
}

/** Lists the events that affect the projection, in order of age. */
export function listMilestones(
  inputs: RetirementInputs,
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
  if (statePension) {
    laterEvents.push({
      kind: 'statePension',
      age: Math.floor(statePension.startAge),
      label: 'State Pension',
    });
  }
  const stop: Milestone = { kind: 'stop', age: stopAge, label: 'Stop work' };
  return [stop, ...laterEvents.filter(({ age }) => age > currentAge)].sort(
    (first, second) => first.age - second.age,
  );
}
