import { recordPayment } from '../../src/operations/entryOperations';
import { seedGoal, seedHolding } from './goalFixtures';

const ISA = { category: 'isa_fund', wrapper: 'isa', isaType: 'standard' };

/** Adds a goal and one holding per kind of allowance, each worth £50,000. */
export async function seedAllowanceHoldings(context) {
  const goal = await seedGoal(context);

  async function addHolding(name, fields = {}) {
    const input = { name, balancePence: 50_000_00, ...fields };
    return (await seedHolding(context, goal, input)).holdingId;
  }

  return {
    cashId: await addHolding('Savings'),
    isaId: await addHolding('Global tracker', ISA),
    flexibleIsaId: await addHolding('Cash ISA', {
      ...ISA,
      isaType: 'flexible',
    }),
    sippId: await addHolding('Old pots', {
      category: 'pension',
      wrapper: 'sipp',
    }),
  };
}

/**
 * Returns a `seed` for `renderApp` that adds those holdings and then the
 * payments of `listPayments`, by default contributions on 11 January 2027.
 */
export function createAllowanceSeed(listPayments = _holdingIds => []) {
  return async context => {
    for (const payment of listPayments(await seedAllowanceHoldings(context))) {
      await recordPayment(context, {
        type: 'contribution',
        date: '2027-01-11',
        ...payment,
      });
    }
  };
}
