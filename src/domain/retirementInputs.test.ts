import {
  createRetirementInputs,
  listRetirementHoldings,
} from './retirementInputs';
import { DEFAULT_SETTINGS } from './settings/settings';

function createInputsFrom(
  holdingFields,
  { overrides = {}, settings = {} } = {},
) {
  const holding = {
    id: 'holding',
    category: 'cash',
    wrapper: 'none',
    isaType: null,
    goalId: 'goal',
    countsTowardGoal: true,
    archivedAt: null,
    valuePence: 100,
    ...holdingFields,
  };
  return createRetirementInputs(
    {
      holdings: listRetirementHoldings([holding], 'goal', overrides),
      birthDate: '1986-06-15',
      today: '2027-01-11',
      annualSpendPence: 30_000_00,
      monthlySavingsPence: 0,
      monthlyPensionPence: 0,
      growthRatePct: 5,
    },
    { ...DEFAULT_SETTINGS, ...settings },
  );
}

test.each([
  ['counted cash', {}, 100, 0],
  ['a counted loan', { category: 'loan' }, -100, 0],
  ['uncounted cash', { countsTowardGoal: false }, 0, 0],
  ['another goal’s cash', { goalId: 'other' }, 0, 0],
  ['a closed holding', { archivedAt: '2026-01-01T00:00:00Z' }, 0, 0],
  ['a property', { category: 'property' }, 0, 0],
  ['a mortgage', { category: 'mortgage' }, 0, 0],
  ['shares in a SIPP', { category: 'stock', wrapper: 'sipp' }, 0, 100],
  ['another goal’s pension', { category: 'pension', goalId: 'other' }, 0, 100],
])(
  'classifies %s',
  (_description, holdingFields, savingsPence, pensionPence) => {
    expect(createInputsFrom(holdingFields)).toMatchObject({
      savingsPence,
      pensionPence,
    });
  },
);

test('keeps a Lifetime ISA apart from accessible savings', () => {
  expect(
    createInputsFrom({ wrapper: 'isa', isaType: 'lifetime' }),
  ).toMatchObject({
    savingsPence: 0,
    lifetimeIsa: { balancePence: 100, accessAge: 60 },
  });
});

test('an override excludes a holding', () => {
  const overrides = { holding: false };

  expect(createInputsFrom({}, { overrides }).savingsPence).toBe(0);
});

test('leaves out inflation, the State Pension and tax by default', () => {
  expect(createInputsFrom({})).toMatchObject({
    inflationRatePct: undefined,
    statePension: undefined,
    taxRules: undefined,
  });
});

test('defaults an included State Pension to the full amount', () => {
  const settings = { isStatePensionIncluded: true };

  expect(createInputsFrom({}, { settings }).statePension).toEqual({
    annualPence: 12_547_60,
    startAge: 68,
  });
});
