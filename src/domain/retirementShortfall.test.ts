import { createInputs } from '../../__tests__/support/retirementFixtures';
import { projectRetirement } from './retirement';
import { summariseShortfalls } from './retirementShortfall';

function summariseStopAt55(overrides) {
  const inputs = createInputs({
    currentAge: 55,
    growthRatePct: 0,
    ...overrides,
  });
  return summariseShortfalls(inputs, projectRetirement(inputs, 55).rows);
}

test('a funded plan has no shortfall', () => {
  expect(summariseStopAt55({ savingsPence: 1e9 })).toEqual({
    whileLocked: null,
    depletionAge: null,
  });
});

test('totals the years before a pension is accessible', () => {
  expect(summariseStopAt55({ pensionPence: 1e9 }).whileLocked).toEqual({
    firstAge: 55,
    totalPence: 60_000_00,
    lockedBalance: 'pension',
    accessAge: 57,
  });
});

test('names the Lifetime ISA when it ends the shortfall', () => {
  const lifetimeIsa = { balancePence: 1e9, accessAge: 60 };

  expect(
    summariseStopAt55({ pensionPence: 30_000_00, lifetimeIsa }).whileLocked,
  ).toMatchObject({ lockedBalance: 'lifetimeIsa', accessAge: 60 });
});

test('reports the age at which an unlocked pension runs out', () => {
  expect(summariseStopAt55({ pensionPence: 300_000_00 }).depletionAge).toBe(67);
});
