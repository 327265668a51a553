import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  chooseMenuAction,
  expectHoldingValue,
  renderHoldingDetail,
  VODAFONE,
} from '../support/holdingSteps';
import {
  chooseRadio,
  expectLabel,
  expectText,
  fillFields,
  pickDate,
  pressButton,
  submitForm,
} from '../support/screenSteps';

const SAVINGS = { name: 'Savings', balancePence: 1_000_00 };
const CARD = { name: 'Card', category: 'credit_card', balancePence: 250_00 };
const SIPP = {
  name: 'SIPP',
  category: 'pension',
  wrapper: 'sipp',
  balancePence: 0,
};
const ISA = {
  name: 'Tracker',
  category: 'isa_fund',
  wrapper: 'isa',
  balancePence: 0,
};

async function fillPaymentForm(amount) {
  await pressButton(/^(Pay in or out|Repay or borrow)$/);
  await fillFields({ Amount: amount });
}

async function recordPayment(amount) {
  await fillPaymentForm(amount);
  await submitForm();
}

describe('a payment', () => {
  test('previews the new value', async () => {
    await renderHoldingDetail([SAVINGS]);

    await fillPaymentForm('100.50');

    await expectText('£1,100.50');
  });

  test('is written once after a double tap on Save', async () => {
    await renderHoldingDetail([SAVINGS]);
    await fillPaymentForm('100');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitFor(() => expect(saveButton).not.toBeOnTheScreen());

    expect(await screen.findAllByText('Paid in')).toHaveLength(1);
    await expectHoldingValue('£1,100');
  });

  test('that fails to write shows an error and keeps the input', async () => {
    const { sqlDriver } = await renderHoldingDetail([SAVINGS]);
    await fillPaymentForm('100');

    sqlDriver.failingSqlPattern = /^\s*insert/i;
    await pressButton('Save');

    await expectText(/That didn’t save/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('is reversed by Undo', async () => {
    await renderHoldingDetail([SAVINGS]);
    await recordPayment('100');
    await expectHoldingValue('£1,100');

    await pressButton('Undo');

    await expectHoldingValue('£1,000');
  });

  test('that is already in the balance leaves the value as it is', async () => {
    await renderHoldingDetail([SAVINGS]);
    await fillPaymentForm('100');

    fireEvent.press(
      screen.getByRole('switch', { name: /^Already in the balance/ }),
    );
    await submitForm();

    await expectLabel(/^Paid in, Today/);
    await expectHoldingValue('£1,000');
  });

  test('out of more than the balance is refused', async () => {
    await renderHoldingDetail([SAVINGS]);
    await fillPaymentForm('1000.01');

    await chooseRadio('Take out');
    await pressButton('Save');

    await expectText('That’s more than the balance on that date');
  });

  test('can take a card down to £0', async () => {
    await renderHoldingDetail([CARD]);

    await recordPayment('250');

    await expectLabel('Repayment, Today, −£250');
    await expectHoldingValue('£0');
  });

  test('from a bank account into a SIPP is recorded with tax relief', async () => {
    await renderHoldingDetail([SIPP]);

    await fillPaymentForm('800');
    await expectText('With £200 tax relief, £1,000 goes in.');
    await submitForm();

    await expectHoldingValue('£1,000');
  });

  test('into a stock buys amount ÷ price shares', async () => {
    await renderHoldingDetail([VODAFONE]);

    await recordPayment('72');

    await expectText('12,100 VOD');
  });
});

describe('a valuation', () => {
  test('of £1,150 after £100 paid in on the same day gives £1,150', async () => {
    await renderHoldingDetail([SAVINGS]);
    await recordPayment('100');

    await pressButton('Update value');
    await fillFields({ Value: '1150' });
    await submitForm();

    await expectHoldingValue('£1,150');
  });

  test('dated before the first snapshot extends the chart', async () => {
    await renderHoldingDetail([SAVINGS]);

    await pressButton('Update value');
    await fillFields({ Value: '800' });
    await pressButton('Date, Today');
    await pickDate('2026-12-11');
    await submitForm();

    await expectLabel(
      'Savings chart: £800 on 11 December 2026 to £1,000 on 11 January 2027',
    );
  });
});

describe('an entry', () => {
  test('can be edited', async () => {
    await renderHoldingDetail([SAVINGS]);
    await recordPayment('1000');

    await pressButton(/^Paid in,/);
    await fillFields({ Amount: '100', Note: 'Birthday' });
    await submitForm();

    await expectLabel('Paid in, Today · Birthday, +£100');
  });

  test('on a stock scales its quantity with a corrected amount', async () => {
    await renderHoldingDetail([VODAFONE]);
    await recordPayment('720');

    await pressButton(/^Paid in,/);
    await fillFields({ Amount: '72' });
    await submitForm();

    await expectLabel('Paid in, Today, +£72, 100 units');
  });

  test('can be deleted by an accessibility action', async () => {
    await renderHoldingDetail([SAVINGS]);
    await recordPayment('100');

    fireEvent(
      await screen.findByLabelText(/^Paid in,/),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'delete' },
      },
    );

    await expectText('Entry deleted');
    await expectHoldingValue('£1,000');
  });
});

describe('a transfer', () => {
  async function recordTransfer() {
    await renderHoldingDetail([SAVINGS, ISA]);
    await chooseMenuAction('Transfer');
    await pressButton(/^To,/);
    await pressButton(/^Tracker,/);
    await fillFields({ Amount: '400' });
    await submitForm();
  }

  test('moves the amount between both holdings', async () => {
    await recordTransfer();

    await pressButton('Back');

    await expectLabel(/^Savings, .*, £600$/);
    await expectLabel(/^Tracker, .*, £400$/);
  });

  test('is deleted from both holdings together', async () => {
    await recordTransfer();

    await pressButton(/^Transfer out,/);
    await submitForm('Delete transfer');
    await pressButton('Back');

    await expectLabel(/^Savings, .*, £1,000$/);
    await expectLabel(/^Tracker, .*, £0$/);
  });
});

describe('a holding', () => {
  test('is listed as closed after Close', async () => {
    await renderHoldingDetail([SAVINGS]);

    await chooseMenuAction('Close holding');
    await pressButton('Back');

    await expectLabel('Savings, Closed 11 Jan');
  });

  test('has its value again after Reopen', async () => {
    await renderHoldingDetail([SAVINGS]);
    await chooseMenuAction('Close holding');
    await expectHoldingValue('£0');

    await pressButton('Reopen holding');

    await expectHoldingValue('£1,000');
  });

  test('is deleted after a confirmation', async () => {
    await renderHoldingDetail([SAVINGS]);

    await chooseMenuAction('Delete holding');
    await pressButton('Delete');

    await expectText('Add what you own to see your net worth');
  });

  test('that used allowance says so before it is deleted', async () => {
    await renderHoldingDetail([{ ...ISA, taxYearContributionPence: 500_00 }]);

    await chooseMenuAction('Delete holding');

    await expectText(/no longer count toward this year’s allowance/);
  });
});
