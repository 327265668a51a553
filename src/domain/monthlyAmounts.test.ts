import {
  calculateMonthlyBonusPence,
  resolveRetirementMonthlyAmounts,
  sumRecurringPence,
} from './monthlyAmounts';

const ISA = { id: 'isa', category: 'isa_fund', wrapper: 'isa' };
const LIFETIME_ISA = { ...ISA, isaType: 'lifetime' };
const SIPP = { id: 'sipp', category: 'pension', wrapper: 'sipp' };
const LOAN = { id: 'loan', category: 'loan', wrapper: 'none' };

function createRecurring(holdingId, overrides = {}) {
  return {
    holdingId,
    amountPence: 400_00,
    paymentSource: null,
    endDate: null,
    isPaused: false,
    ...overrides,
  };
}

describe('sumRecurringPence', () => {
  test.each([
    ['an ISA payment as paid', createRecurring('isa'), 400_00],
    [
      'a SIPP payment with tax relief',
      createRecurring('sipp', { paymentSource: 'bank' }),
      500_00,
    ],
    ['a paused payment as 0', createRecurring('isa', { isPaused: true }), 0],
    [
      'a payment with an end date as 0',
      createRecurring('isa', { endDate: '2027-06-01' }),
      0,
    ],
    ['a repayment as 0', createRecurring('loan'), 0],
    ['a payment into another holding as 0', createRecurring('other'), 0],
  ])('counts %s', (_description, recurring, expectedPence) => {
    expect(sumRecurringPence([recurring], [ISA, SIPP, LOAN])).toBe(
      expectedPence,
    );
  });
});

describe('resolveRetirementMonthlyAmounts', () => {
  function resolveAmounts({
    chosenMonthlyPence = null,
    monthlyPensionPence = null,
    isPensionIncluded = true,
    recurringContributions = [
      createRecurring('isa'),
      createRecurring('sipp', { paymentSource: 'bank' }),
    ],
  } = {}) {
    return resolveRetirementMonthlyAmounts({
      goalPlan: {
        goal: { chosenMonthlyPence },
        monthlyPence: chosenMonthlyPence ?? 1_000_91,
      },
      holdings: [
        { holding: ISA, balance: 'savings', isIncluded: true },
        { holding: SIPP, balance: 'pension', isIncluded: isPensionIncluded },
      ],
      recurringContributions,
      monthlyPensionPence,
    });
  }

  test('defaults to the required amount and no pension payment', () => {
    expect(resolveAmounts({ recurringContributions: [] })).toMatchObject({
      savingsPence: 1_000_91,
      savingsSource: 'required',
      pensionPence: 0,
    });
  });

  test('recurring contributions replace the required amount', () => {
    expect(resolveAmounts()).toMatchObject({
      savingsPence: 400_00,
      savingsSource: 'recurring',
      pensionPence: 500_00,
    });
  });

  test('a chosen amount replaces only the recurring savings', () => {
    expect(resolveAmounts({ chosenMonthlyPence: 250_00 })).toMatchObject({
      savingsPence: 250_00,
      pensionPence: 500_00,
    });
  });

  test('a typed pension amount of 0 replaces the recurring one', () => {
    expect(resolveAmounts({ monthlyPensionPence: 0 }).pensionPence).toBe(0);
  });

  test('a payment into an excluded pension is left out', () => {
    expect(resolveAmounts({ isPensionIncluded: false }).pensionPence).toBe(0);
  });
});

describe('calculateMonthlyBonusPence', () => {
  test.each([
    ['a fifth of the required amount', 'house', LIFETIME_ISA, 300_00, 60_00],
    ['capped at £1,000 a year', 'house', LIFETIME_ISA, 900_00, 83_33],
    ['0 without a Lifetime ISA', 'house', ISA, 300_00, 0],
    ['0 for another type of goal', 'custom', LIFETIME_ISA, 300_00, 0],
  ])(
    'is %s',
    (_description, type, holding, requiredMonthlyPence, expectedPence) => {
      const plan = {
        goal: { type },
        countedHoldings: [holding],
        requiredMonthlyPence,
      };

      expect(calculateMonthlyBonusPence(plan, '2027-01-11')).toBe(
        expectedPence,
      );
    },
  );
});
