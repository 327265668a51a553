import type { Holding } from '../../src/domain/holding';
import { addGoal } from '../../src/operations/goalOperations';
import { addHolding } from '../../src/operations/holdingOperations';
import type { OperationContext } from '../../src/operations/operation';

/** Adds a goal and one holding per kind of allowance, each worth £50,000. */
export async function seedAllowanceHoldings(context: OperationContext) {
  const goal = await addGoal(context, {
    details: {
      name: 'Retire early',
      type: 'retirement',
      targetPence: 500_000_00,
      targetDate: '2047-01-01',
      annualSpendPence: null,
      growthRatePct: null,
    },
  });

  async function addManualHolding(name: string, fields: Partial<Holding>) {
    const { category = 'isa_fund', wrapper = 'isa', isaType = null } = fields;
    const { holdingId } = await addHolding(context, {
      name,
      category,
      wrapper,
      isaType,
      goalId: goal.id,
      countsTowardGoal: true,
      balancePence: 50_000_00,
    });
    return holdingId;
  }

  return {
    cashId: await addManualHolding('Savings', {
      category: 'cash',
      wrapper: 'none',
    }),
    isaId: await addManualHolding('Global tracker', { isaType: 'standard' }),
    flexibleIsaId: await addManualHolding('Cash ISA', { isaType: 'flexible' }),
    sippId: await addManualHolding('Old pots', {
      category: 'pension',
      wrapper: 'sipp',
    }),
  };
}
