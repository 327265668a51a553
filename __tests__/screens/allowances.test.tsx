import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { seedGoal } from '../support/goalFixtures';
import {
  renderAllowances,
  typeContribution,
} from '../support/renderAllowances';
import { pressButton } from '../support/screenSteps';
import { createAllowanceSeed } from '../support/seedAllowanceHoldings';

test('a free user sees the paywall card and no figures', async () => {
  await renderAllowances({ isPro: false });

  expect(screen.getByRole('button', { name: 'Unlock with Pro' })).toBeEnabled();
  expect(screen.queryByText(/£20,000/)).toBeNull();
});

test('without an ISA or pension the empty state offers to add one', async () => {
  await renderAllowances({ seed: seedGoal });

  expect(screen.getByText('Add an ISA or pension')).toBeOnTheScreen();
});

test('4 April shows 1 day', async () => {
  await renderAllowances({ now: '2027-04-04T12:00:00Z' });

  expect(screen.getByText('day')).toBeOnTheScreen();
  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('contributions above the limit show a warning', async () => {
  await renderAllowances({
    seed: createAllowanceSeed(({ isaId }) => [
      { holdingId: isaId, amountPence: 20_500_00 },
    ]),
  });

  expect(screen.getByText('£500 over your ISA allowance')).toBeOnTheScreen();
});

test('the amount left is rounded down to the pound', async () => {
  await renderAllowances({
    seed: createAllowanceSeed(({ isaId }) => [
      { holdingId: isaId, amountPence: 100_01 },
    ]),
  });

  expect(screen.getByTestId('isa-remaining')).toHaveTextContent('£19,899');
});

test('a SIPP payment from a bank account lists its tax relief', async () => {
  await renderAllowances({
    seed: createAllowanceSeed(({ sippId }) => [
      { holdingId: sippId, amountPence: 320_00, paymentSource: 'bank' },
    ]),
  });

  expect(
    await screen.findByText('11 Jan · £320 + £80 tax relief'),
  ).toBeOnTheScreen();
});

test('an earlier tax year shows its own figures', async () => {
  await renderAllowances({
    seed: createAllowanceSeed(({ isaId }) => [
      { holdingId: isaId, amountPence: 5_000_00, date: '2026-04-05' },
    ]),
  });

  await pressButton('Tax year 2026/27');
  await userEvent.press(await screen.findByText('2025/26'));

  await screen.findByText('Paid in 2025/26');
  expect(screen.getByTestId('isa-remaining')).toHaveTextContent('£15,000');
});

test('privacy mode hides every amount', async () => {
  await renderAllowances({
    settings: { privacyMode: true },
    seed: createAllowanceSeed(({ sippId }) => [
      { holdingId: sippId, amountPence: 80_000_00, paymentSource: 'bank' },
    ]),
  });

  await screen.findByText(/\+ •••• tax relief/);
  expect(screen.queryByText(/£/)).toBeNull();
  expect(screen.queryByLabelText(/£/)).toBeNull();
});

test('privacy mode empties the bars', async () => {
  await renderAllowances({
    settings: { privacyMode: true },
    seed: createAllowanceSeed(({ isaId }) => [
      { holdingId: isaId, amountPence: 10_000_00 },
    ]),
  });

  expect(
    screen.getByRole('progressbar', { name: 'ISA allowance hidden' }),
  ).toHaveAccessibilityValue({ now: 0 });
});

describe('the contribution form', () => {
  test('warns before the ISA limit is passed', async () => {
    await renderAllowances();

    await typeContribution('Global tracker', '20,000.01');

    expect(
      await screen.findByText(
        'This would put you £0.01 over your ISA allowance for 2026/27.',
      ),
    ).toBeOnTheScreen();
  });

  test('counts tax relief toward the pension limit', async () => {
    await renderAllowances();

    await typeContribution('Old pots', '50k');

    expect(
      await screen.findByText(/£2,500 over your pension allowance/),
    ).toBeOnTheScreen();
  });
});

describe('carry forward', () => {
  const seed = createAllowanceSeed(({ sippId }) => [
    { holdingId: sippId, amountPence: 5_000_00, date: '2025-06-01' },
  ]);

  async function saveTotal(taxYear: string, text: string) {
    await pressButton(/^Carry forward/);
    const field = await screen.findByLabelText(`Paid in during ${taxYear}`);
    await userEvent.paste(field, text);
    await pressButton('Save');
  }

  function waitForPensionRemaining(expectedText: string) {
    return waitFor(() =>
      expect(screen.getByTestId('pension-remaining')).toHaveTextContent(
        expectedText,
      ),
    );
  }

  test('a confirmed year adds its unused allowance', async () => {
    await renderAllowances({ seed });

    await saveTotal('2025/26', '20k');

    await waitForPensionRemaining('£100,000');
  });

  test('clearing a total takes its year out again', async () => {
    await renderAllowances({
      seed,
      settings: {
        confirmedPensionTotals: { '2024/25': 0, '2025/26': 20_000_00 },
      },
    });

    await saveTotal('2025/26', '');

    await waitForPensionRemaining('£120,000');
  });

  test('a total below the recorded payments is refused', async () => {
    await renderAllowances({ seed });

    await saveTotal('2025/26', '4999');

    expect(
      await screen.findByText('That’s less than you’ve recorded for this year'),
    ).toBeOnTheScreen();
  });

  test('a failed save keeps the typed total', async () => {
    const { keyValueStorage } = await renderAllowances({ seed });
    keyValueStorage.isWriteFailing = true;

    await saveTotal('2025/26', '20k');

    await screen.findByText(/That didn’t save/);
    expect(screen.getByDisplayValue('£20,000')).toBeOnTheScreen();
  });
});
