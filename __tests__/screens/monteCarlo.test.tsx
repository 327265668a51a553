import { screen, waitFor } from '@testing-library/react-native';

import { renderSaverOnPlan } from '../support/retirementSteps';
import { chooseRadio, openTab, pressButton } from '../support/screenSteps';

const SIMULATION_WAIT_OPTIONS = { timeout: 20_000 };

async function findChanceText() {
  const figure = await screen.findByTestId(
    'success-chance',
    {},
    SIMULATION_WAIT_OPTIONS,
  );
  return figure.props.children;
}

async function renderMonteCarlo(saver?) {
  const app = await renderSaverOnPlan(saver);
  await pressButton(/^If markets disappoint/);
  return app;
}

async function expectChance(pattern) {
  await waitFor(
    () =>
      expect(screen.getByTestId('success-chance')).toHaveTextContent(pattern),
    SIMULATION_WAIT_OPTIONS,
  );
}

test('the required monthly amount reaches the goal about half the time', async () => {
  await renderMonteCarlo({ monthlyPence: null });

  await expectChance(/^(4[7-9]|5[0-4])%$/);
});

test('the chance is the same after a restart', async () => {
  const { restartApp } = await renderMonteCarlo();
  const firstChance = await findChanceText();

  await restartApp();
  await openTab('Plan');
  await pressButton(/^If markets disappoint/);

  expect(await findChanceText()).toBe(firstChance);
});

test('using the suggested monthly amount makes it 9 in 10', async () => {
  await renderMonteCarlo();
  await findChanceText();

  await pressButton('Use this monthly amount');

  await expectChance('90%');
});

test('Undo restores the previous monthly amount', async () => {
  await renderMonteCarlo();
  await findChanceText();
  await pressButton('Use this monthly amount');

  await pressButton('Undo');

  expect(await screen.findByText(/^Saving £1,000 a month/)).toBeVisible();
});

test('cautious investing lowers the chance of a goal that needs luck', async () => {
  await renderMonteCarlo();
  const balancedPct = parseInt(await findChanceText(), 10);

  await chooseRadio('Cautious');

  await waitFor(
    async () =>
      expect(parseInt(await findChanceText(), 10)).toBeLessThan(balancedPct),
    SIMULATION_WAIT_OPTIONS,
  );
});

test('retirement is simulated at the earliest stop age', async () => {
  await renderMonteCarlo();

  await chooseRadio('Retirement');

  expect(
    await screen.findByText(
      'If you stop working at 49, your money lasts to 100 in about 5 in 10 markets.',
      {},
      SIMULATION_WAIT_OPTIONS,
    ),
  ).toBeVisible();
});

test('retirement without a birth date leads to the Retirement screen', async () => {
  await renderMonteCarlo({ birthDate: null });
  await chooseRadio('Retirement');

  await pressButton('Set up retirement');

  expect(await screen.findByText('When could you stop working?')).toBeVisible();
});

test('privacy mode leaves no amount in any text or label', async () => {
  await renderMonteCarlo({ privacyMode: true });
  await findChanceText();

  expect(screen.queryByText(/£\d/)).toBeNull();
  expect(screen.queryByLabelText(/£\d/)).toBeNull();
});
