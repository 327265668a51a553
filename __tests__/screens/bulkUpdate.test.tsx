import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { DAY_MS } from '../../dev/durations';
import { seedGoalWithHoldings } from '../support/goalFixtures';
import { renderApp } from '../support/renderApp';
import { fillFields, openTab, pressButton } from '../support/screenSteps';

const SAVINGS = { name: 'Savings', balancePence: 1_000_00 };
const LOAN = { name: 'Loan', category: 'loan', balancePence: 400_00 };
const SIPP = { name: 'SIPP', category: 'pension', wrapper: 'sipp' };

function createHoldingInputs(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Account ${index + 1}`,
    balancePence: 100_00,
  }));
}

function renderWithHoldings(holdings, options = {}) {
  return renderApp({
    seed: context => seedGoalWithHoldings(context, holdings),
    ...options,
  });
}

async function openBulkUpdate(holdings, options = {}) {
  const app = await renderWithHoldings(holdings, options);
  await openTab('Holdings');
  await pressButton('Update all');
  await screen.findByTestId('new-net-worth');
  return app;
}

async function expectHomeNetWorth(text) {
  await waitFor(() =>
    expect(
      screen.getByTestId('net-worth', { includeHiddenElements: true }),
    ).toHaveTextContent(text),
  );
}

test('twelve holdings take 14 taps from the Holdings tab or fewer', async () => {
  const focusMock = jest.mocked(TextInput.prototype.focus);
  await openBulkUpdate(createHoldingInputs(12));
  let tapCount = 1;
  let input = screen
    .getAllByPlaceholderText('New value')
    .find(field => field.props.autoFocus);

  fireEvent.changeText(input, '200');
  while (input.props.returnKeyType === 'next') {
    focusMock.mockClear();
    fireEvent(input, 'submitEditing');
    tapCount++;
    input = screen.getByLabelText(
      focusMock.mock.contexts[0].props['aria-label'],
    );
    fireEvent.changeText(input, '200');
  }
  await pressButton('Save');
  tapCount++;

  expect(await screen.findByText('12 holdings updated')).toBeOnTheScreen();
  expect(tapCount).toBeLessThanOrEqual(14);
});

test('a keystroke renders no other row', async () => {
  await openBulkUpdate(createHoldingInputs(3));
  const getOtherProps = () =>
    screen.getByLabelText('Account 2, New value').props;
  const initialProps = getOtherProps();

  await fillFields({ 'Account 1, New value': '1' });
  await screen.findByText('1 of 3');
  await fillFields({ 'Account 1, New value': '12' });
  await screen.findAllByText('−£88');

  expect(getOtherProps()).toBe(initialProps);
});

test('typing shows each change and the new net worth', async () => {
  await openBulkUpdate([SAVINGS, LOAN]);

  await fillFields({ 'Savings, New value': '1250' });
  await fillFields({ 'Loan, Owed now': '300' });

  expect(await screen.findByText('+£250')).toBeVisible();
  expect(screen.getByText('−£100')).toBeVisible();
  expect(screen.getByTestId('new-net-worth')).toHaveTextContent('£950');
});

test('Undo reverses the whole save', async () => {
  await openBulkUpdate([SAVINGS, LOAN]);
  await fillFields({ 'Savings, New value': '1250' });
  await fillFields({ 'Loan, Owed now': '300' });
  await pressButton('Save');
  await expectHomeNetWorth('£950');

  await pressButton('Undo');

  await expectHomeNetWorth('£600');
});

test('a SIPP payment shows its tax relief', async () => {
  await openBulkUpdate([SIPP]);
  await pressButton('SIPP, Add amount paid in');

  await fillFields({ 'SIPP, Paid in': '80' });

  expect(
    await screen.findByText('With £20 tax relief, £100 goes in.'),
  ).toBeVisible();
});

test('a repayment above the balance is refused beside its field', async () => {
  await openBulkUpdate([SAVINGS, LOAN]);
  await pressButton('Loan, Add amount repaid');
  await fillFields({ 'Loan, Repaid': '401' });

  await pressButton('Save');

  await screen.findByText('That’s more than the balance on that date');
  expect(screen.getByLabelText('Loan, Repaid')).toHaveProp(
    'accessibilityHint',
    'That’s more than the balance on that date',
  );
});

test('a failed save keeps what was typed', async () => {
  const { sqlDriver } = await openBulkUpdate([SAVINGS]);
  await fillFields({ 'Savings, New value': '1250' });
  sqlDriver.failingSqlPattern = /INSERT/;

  await pressButton('Save');

  expect(await screen.findByText(/That didn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Savings, New value')).toHaveDisplayValue(
    '1250',
  );
});

test('going back with input asks first', async () => {
  await openBulkUpdate([SAVINGS]);
  await fillFields({ 'Savings, New value': '1250' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('privacy mode shows no amount', async () => {
  await openBulkUpdate([SAVINGS], { settings: { privacyMode: true } });

  await pressButton('Savings, Same as before');

  expect(screen.queryByText(/£\d/)).toBeNull();
  expect(screen.getByLabelText('Savings, New value')).toHaveDisplayValue(
    '••••',
  );
});

test('marking a stale value unchanged clears the prompt on Home', async () => {
  const { runInBackground } = await renderWithHoldings([SAVINGS]);
  await runInBackground(40 * DAY_MS);
  await pressButton(/^Update your values/);

  await pressButton('Savings, Same as before');
  await pressButton('Save');

  await screen.findByText('1 holding updated');
  expect(
    screen.queryByText('Update your values', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a dismissed prompt stays away after a restart', async () => {
  const { runInBackground, restartApp } = await renderWithHoldings([SAVINGS]);
  await runInBackground(40 * DAY_MS);
  await pressButton('Dismiss for a month');

  await restartApp();

  await expectHomeNetWorth('£1,000');
  expect(screen.queryByText('Update your values')).toBeNull();
});
