import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedTwoGoals } from '../support/goalFixtures';
import { renderApp } from '../support/renderApp';
import { renderPlan } from '../support/renderPlan';
import { pressButton } from '../support/screenSteps';

const TWO_GOALS = { seed: seedTwoGoals, isPro: true };

async function selectGoal(name) {
  await pressButton(/^Switch goal/);
  await pressButton(new RegExp(`^${name}`));
}

test('Home shows the monthly amount of each goal', async () => {
  await renderApp(TWO_GOALS);
  expect(await screen.findByText('£543 a month')).toBeOnTheScreen();
  expect(screen.getByText('£500 a month')).toBeOnTheScreen();
});

test('a goal card opens that goal on Plan', async () => {
  await renderApp(TWO_GOALS);
  await pressButton(/^Flat/);
  expect(await screen.findByText(/^£0 of £24,000/)).toBeOnTheScreen();
});

test('a new goal takes the holdings selected for it', async () => {
  await renderPlan(TWO_GOALS);
  await pressButton(/^Add goal/);
  fireEvent.changeText(await screen.findByLabelText('Target'), '50k');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Savings/ }));
  await pressButton('Save goal');
  expect(await screen.findByText(/^£10,000 of £50,000/)).toBeOnTheScreen();
});

test('a goal’s own growth rate replaces the default', async () => {
  await renderPlan(TWO_GOALS);
  await pressButton('Edit goal');
  fireEvent.changeText(await screen.findByLabelText('Growth a year'), '0');
  await pressButton('Save goal');
  expect(await screen.findAllByText('£750 a month')).not.toHaveLength(0);
});

test('deleting a goal moves its holdings to the selected goal', async () => {
  await renderPlan(TWO_GOALS);
  await pressButton('Edit goal');
  await pressButton('Delete goal');
  await pressButton(/^Move to Flat/);
  expect(await screen.findByText(/^£10,000 of £24,000/)).toBeOnTheScreen();
});

test('the only goal cannot be deleted', async () => {
  await renderPlan({ isPro: true });
  await pressButton('Edit goal');
  await screen.findByLabelText('Target');
  expect(screen.queryByText('Delete goal')).not.toBeOnTheScreen();
});

describe('after a refund', () => {
  beforeEach(async () => {
    const { billing } = await renderPlan(TWO_GOALS);
    await act(async () => billing.refund());
  });

  test('the oldest goal stays editable', async () => {
    await pressButton('Edit goal');
    expect(await screen.findByLabelText('Target')).toBeOnTheScreen();
  });

  test('a newer goal is read-only', async () => {
    await selectGoal('Flat');
    await screen.findByText(/^£0 of £24,000/);
    expect(screen.queryByText('Edit goal')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Monthly amount')).toBeDisabled();
  });
});
