import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../dev/durations';
import { renderAllowances } from '../support/renderAllowances';
import { createAllowanceSeed } from '../support/seedAllowanceHoldings';

function renderWithContributionsOn(now: string, dates: string[]) {
  return renderAllowances({
    now,
    seed: createAllowanceSeed(({ isaId }) =>
      dates.map(date => ({ holdingId: isaId, amountPence: 4_000_00, date })),
    ),
  });
}

describe('acceptance check 5: tax year boundary', () => {
  test('5 April shows "Last day"', async () => {
    await renderWithContributionsOn('2027-04-05T22:30:00Z', []);

    expect(screen.getByText('Last day')).toBeOnTheScreen();
  });

  test('the allowance starts again on 6 April', async () => {
    const { runInBackground } = await renderWithContributionsOn(
      '2027-04-05T12:00:00Z',
      ['2027-04-05'],
    );
    expect(screen.getByTestId('isa-remaining')).toHaveTextContent('£16,000');

    await runInBackground(DAY_MS);

    await screen.findByText('2027/28');
    expect(screen.getByTestId('isa-remaining')).toHaveTextContent('£20,000');
  });

  test('the same contribution on 6 April counts toward the new year', async () => {
    await renderWithContributionsOn('2027-04-05T23:30:00Z', [
      '2027-04-05',
      '2027-04-06',
    ]);

    expect(screen.getByText('2027/28')).toBeOnTheScreen();
    expect(screen.getByTestId('isa-remaining')).toHaveTextContent('£16,000');
  });
});
