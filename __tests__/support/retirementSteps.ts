import { setGoalAmounts } from '../../src/operations/goalOperations';
import { seedGoal, seedHolding } from './goalFixtures';
import { seedRecurring } from './recurringFixture';
import { renderApp } from './renderApp';
import { openTab } from './screenSteps';

/** Age 40, £100,000 of savings plus £1,000 a month and a £200,000 pension. */
const DEFAULT_SAVER = {
  birthDate: '1986-06-15' as string | null,
  savingsPence: 100_000_00,
  pensionPence: 200_000_00,
  monthlyPence: 1_000_00 as number | null,
  recurringPensionPence: null as number | null,
  annualSpendPence: 30_000_00 as number | null,
  privacyMode: false,
};

export async function renderSaverOnPlan(
  overrides: Partial<typeof DEFAULT_SAVER> = {},
) {
  const saver = { ...DEFAULT_SAVER, ...overrides };
  const app = await renderApp({
    settings: { birthDate: saver.birthDate, privacyMode: saver.privacyMode },
    async seed(context) {
      const goal = await seedGoal(context, {
        targetPence: 750_000_00,
        annualSpendPence: saver.annualSpendPence,
      });
      await setGoalAmounts(context, {
        goalId: goal.id,
        chosenMonthlyPence: saver.monthlyPence,
      });
      await seedHolding(context, goal, { balancePence: saver.savingsPence });
      const { holdingId } = await seedHolding(context, goal, {
        name: 'Work pension',
        category: 'pension',
        wrapper: 'workplace',
        balancePence: saver.pensionPence,
      });
      if (saver.recurringPensionPence !== null) {
        await seedRecurring(context, holdingId, {
          amountPence: saver.recurringPensionPence,
          paymentSource: 'salary',
        });
      }
    },
  });
  await openTab('Plan');
  return app;
}
