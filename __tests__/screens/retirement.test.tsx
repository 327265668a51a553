import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderSaverOnPlan } from '../support/retirementSteps';
import {
  openTab,
  pickDate,
  pressButton,
  toggleSwitch,
} from '../support/screenSteps';

const SPENDING_LABEL = 'Spending a year in retirement';
const LOCKED_PENSION_SAVER = {
  birthDate: '1981-06-15',
  savingsPence: 50_000_00,
  pensionPence: 900_000_00,
  monthlyPence: 0,
};

async function renderRetirement(saver?) {
  const app = await renderSaverOnPlan(saver);
  await pressButton(/^When could I retire/);
  return app;
}

async function expectStopAge(text) {
  await waitFor(() =>
    expect(screen.getByTestId('stop-age')).toHaveTextContent(text),
  );
}

async function saveAssumption(label, text) {
  await pressButton('Assumptions');
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
}

describe('the projection', () => {
  test('Plan shows the earliest age', async () => {
    await renderSaverOnPlan();

    expect(await screen.findByText('At this pace, from age 49')).toBeVisible();
  });

  test('the headline shows the earliest age and when it is funded', async () => {
    await renderRetirement();

    await expectStopAge('49');
    expect(screen.getByText('in January 2036')).toBeVisible();
  });

  test('a tap on a year shows its figures to the penny', async () => {
    await renderRetirement();

    await pressButton(/^Age 49\./);

    expect(screen.getByText('£290,457.19')).toBeVisible();
    expect(screen.getByText('£310,265.64')).toBeVisible();
  });

  test('a saver who already has enough could stop now', async () => {
    await renderRetirement({ savingsPence: 1_000_000_00 });

    await expectStopAge('Now');
  });

  test('when no age works it shows what would help', async () => {
    await renderRetirement({
      savingsPence: 0,
      pensionPence: 0,
      monthlyPence: 0,
    });

    await expectStopAge('No age works yet');
    // £30,000 for 32 years needs £497,784.32 at 68, saved over 336 months.
    expect(screen.getByText('Save £695 a month')).toBeVisible();
  });

  test('an earlier age shows savings running out before pensions unlock', async () => {
    await renderRetirement(LOCKED_PENSION_SAVER);

    await pressButton('Stop a year earlier');

    expect(screen.getByText('Savings run out at 56')).toBeVisible();
    expect(
      screen.getByText(
        'You’d be £9,058 short before your pensions unlock at 57.',
      ),
    ).toBeVisible();
  });

  test('Reset returns to the earliest age', async () => {
    await renderRetirement();
    await pressButton('Stop a year later');

    await pressButton('Reset the age');

    await expectStopAge('49');
  });

  test('privacy mode leaves no amount in any text or label', async () => {
    await renderRetirement({ ...LOCKED_PENSION_SAVER, privacyMode: true });
    await pressButton('Stop a year earlier');
    await pressButton(/^Age 54\./);

    expect(screen.queryByText(/£\d/)).toBeNull();
    expect(screen.queryByLabelText(/£\d/)).toBeNull();
  });
});

describe('the monthly amounts', () => {
  test('a chosen amount is shown beside the projection', async () => {
    await renderRetirement();

    expect(
      await screen.findByText('£1,000 to savings, £0 to pensions'),
    ).toBeVisible();
  });

  test('an amount that the user has not chosen is flagged', async () => {
    await renderRetirement({ monthlyPence: null });

    expect(await screen.findByText('If you save £1,693 a month')).toBeVisible();
  });

  test('a recurring pension payment goes into pensions', async () => {
    await renderRetirement({ recurringPensionPence: 1_000_00 });

    await expectStopAge('48');
  });

  test('Plan compares recurring payments with the required amount', async () => {
    await renderSaverOnPlan({ recurringPensionPence: 1_000_00 });

    expect(
      await screen.findByText('£693 a month less than needed'),
    ).toBeVisible();
  });
});

describe('the switches', () => {
  test('a switch shows the age that it would give', async () => {
    await renderRetirement();

    expect(
      await screen.findByRole('switch', {
        name: /^Rising prices, Age 57 with this/,
      }),
    ).not.toBeChecked();
  });

  test('rising prices and the State Pension combine', async () => {
    await renderRetirement();

    await toggleSwitch(/^Rising prices/);
    await toggleSwitch(/^State Pension/);

    await expectStopAge('53');
  });

  test('a switch is remembered after a restart', async () => {
    const { restartApp } = await renderRetirement();
    await toggleSwitch(/^Rising prices/);

    await restartApp();
    await openTab('Plan');

    expect(await screen.findByText('At this pace, from age 57')).toBeVisible();
  });
});

describe('missing inputs', () => {
  test('asks for the birth date in place', async () => {
    await renderRetirement({ birthDate: null });

    await pressButton(/^Date of birth/);
    await pickDate('1986-06-15');
    await pressButton('Show my age');

    await expectStopAge('49');
  });

  test('refuses to continue without a birth date', async () => {
    await renderRetirement({ birthDate: null });

    await pressButton('Show my age');

    expect(await screen.findByText('Choose your date of birth')).toBeVisible();
  });

  test('suggests the target divided by 25 as annual spending', async () => {
    await renderRetirement({ annualSpendPence: null });

    expect(await screen.findByLabelText(SPENDING_LABEL)).toHaveDisplayValue(
      '£30,000',
    );
  });

  test('shows the age once spending is entered', async () => {
    await renderRetirement({ annualSpendPence: null });

    await pressButton('Show my age');

    await expectStopAge('49');
  });
});

describe('the assumptions sheet', () => {
  test('lower spending brings the age forward', async () => {
    await renderRetirement();

    await saveAssumption(SPENDING_LABEL, '4k');

    await expectStopAge('Now');
  });

  test('an invalid amount is refused beside its field', async () => {
    await renderRetirement();

    await saveAssumption(SPENDING_LABEL, '0');

    expect(await screen.findByText('Enter more than 0')).toBeVisible();
  });

  test('an excluded holding leaves the projection', async () => {
    await renderRetirement();
    await pressButton('Assumptions');

    await toggleSwitch(/^Work pension/);
    await pressButton('Save');

    expect(
      await screen.findByLabelText(
        /^Savings and pensions by age: £100,000 at 40/,
      ),
    ).toBeVisible();
  });

  test('a failed save changes no setting', async () => {
    const { sqlDriver } = await renderRetirement();
    await pressButton('Assumptions');
    fireEvent.changeText(await screen.findByLabelText(SPENDING_LABEL), '20k');
    fireEvent.changeText(screen.getByLabelText('Price rises a year'), '4');
    sqlDriver.failingSqlPattern = /^update/i;

    await pressButton('Save');

    expect(await screen.findByText(/^That didn’t save/)).toBeVisible();
    expect(
      screen.getByText('2% a year', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
