import { screen } from '@testing-library/react-native';

import { seedGoal } from '../support/goalFixtures';
import {
  chooseMenuAction,
  expectHoldingValue,
  renderHoldingDetail,
  renderHoldingsTab,
  VODAFONE,
} from '../support/holdingSteps';
import {
  chooseRadio,
  expectLabel,
  expectText,
  fillFields,
  pressButton,
  submitForm,
} from '../support/screenSteps';

async function renderHoldingForm(categoryLabel, options?) {
  const app = await renderHoldingsTab([], options);
  await pressButton('Add a holding');
  await chooseRadio(categoryLabel);
  return app;
}

test('a negative balance is refused with a hint about "I owe"', async () => {
  await renderHoldingForm('Cash');

  await fillFields({ Name: 'Current account', Balance: '-250' });
  await pressButton('Add holding');

  await expectText(/add it under “I owe”/);
});

test.each([
  ['Cash', 'Cash ISA', 'ISA'],
  ['ISA or fund', 'Moneybox LISA', 'Lifetime'],
  ['ISA or fund', 'Vanguard SIPP', 'SIPP'],
  ['Pension', 'My SIPP', 'SIPP'],
])('%s named "%s" selects %s', async (categoryLabel, name, expectedLabel) => {
  await renderHoldingForm(categoryLabel);

  await fillFields({ Name: name });

  expect(
    await screen.findByRole('radio', { name: expectedLabel }),
  ).toBeChecked();
});

test('a name does not override the wrapper that the user picked', async () => {
  await renderHoldingForm('ISA or fund');
  await chooseRadio('None');

  await fillFields({ Name: 'Next year’s ISA' });

  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('editing an ISA offers "Paid in since 6 April"', async () => {
  await renderHoldingDetail([{ wrapper: 'isa' }]);
  await chooseMenuAction('Edit holding');

  await fillFields({ 'Paid in since 6 April': '4k' });
  await submitForm();

  await expectLabel(/^Paid in since 6 April, .*£4,000$/);
});

test('a property is not saved until the goal question is answered', async () => {
  await renderHoldingForm('Property');

  await fillFields({ Name: 'Flat', Value: '250k' });
  await pressButton('Add holding');

  await expectText('Choose whether to count it');
});

test('closing a form with typed text asks before discarding it', async () => {
  await renderHoldingForm('Cash');

  await fillFields({ Name: 'Savings' });
  await pressButton('Close');

  await expectText('Discard your changes?');
});

test('a typed ticker shows its price', async () => {
  await renderHoldingForm('Stock');

  await fillFields({ Ticker: ' vod' });

  await expectText('72p a share');
});

test('an unknown ticker is rejected on save', async () => {
  await renderHoldingForm('Stock');

  await fillFields({ Name: 'Mystery', Ticker: 'NOPE', Quantity: '10' });
  await pressButton('Add holding');

  await expectText('We can’t find that ticker');
});

test('a ticker that cannot be checked saves with "No price yet"', async () => {
  await renderHoldingForm('Stock', {
    beforeLaunch: ({ priceSource }) => (priceSource.mode = 'refusing'),
  });

  await fillFields({ Name: 'Vodafone', Ticker: 'VOD', Quantity: '10' });
  await submitForm('Add holding');

  await expectLabel('Vodafone, 10 VOD · No price yet, £0');
  await expectText('Vodafone counts as £0 until it has a price.');
});

test('1,000 shares at a typed price of 243.08p are worth £2,430.80', async () => {
  await renderHoldingForm('Stock', { overrides: { priceSource: null } });

  await fillFields({
    Name: 'Insurer',
    Ticker: 'LGEN',
    Quantity: '1,000',
    Price: '243.08',
  });
  await chooseRadio('Pence');
  await submitForm('Add holding');
  await pressButton(/^Insurer,/);

  await expectText('£2,430.80');
});

test('crypto BNB does not take the price of the share BNB', async () => {
  const quote = { ...VODAFONE.quote, ticker: 'BNB', priceGbp: '12.4' };
  await renderHoldingsTab([
    { ...VODAFONE, name: 'Share', ticker: 'BNB', quantity: '10', quote },
  ]);

  await pressButton('Add a holding');
  await chooseRadio('Crypto');
  await fillFields({ Name: 'Coin', Ticker: 'BNB', Quantity: '10' });
  await submitForm('Add holding');

  await expectLabel(/^Coin, .*, £5,123$/);
  await expectLabel(/^Share, .*, £124$/);
});

test('"Paid in since 6 April" is recorded without changing the value', async () => {
  await renderHoldingForm('ISA or fund');

  await fillFields({
    Name: 'Tracker',
    Value: '10000',
    'Paid in since 6 April': '4000',
  });
  await submitForm('Add holding');
  await pressButton(/^Tracker,/);

  await expectLabel('Paid in since 6 April, Today · Allowance only, £4,000');
  await expectHoldingValue('£10,000');
});

test('a holding whose ticker has been delisted can be renamed', async () => {
  const quote = { ...VODAFONE.quote, ticker: 'GONE' };
  await renderHoldingDetail([{ ...VODAFONE, ticker: 'GONE', quote }]);

  await chooseMenuAction('Edit holding');
  await fillFields({ Name: 'Old shares' });
  await submitForm();

  expect(screen.getByRole('heading', { name: 'Old shares' })).toBeOnTheScreen();
});

test('privacy mode masks the quantity and price in the form', async () => {
  await renderHoldingDetail([VODAFONE], { settings: { privacyMode: true } });

  await chooseMenuAction('Edit holding');

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('••••');
  expect(screen.queryByText(/72p|8,640|12,000/)).toBeNull();
});

test('Pro with two goals can move a holding to the other goal', async () => {
  await renderHoldingDetail([{ name: 'Savings' }], {
    isPro: true,
    seed: context => seedGoal(context, { name: 'Year off' }),
  });
  await chooseMenuAction('Edit holding');

  await pressButton(/^Goal,/);
  await pressButton('Year off');
  await submitForm();

  await chooseMenuAction('Edit holding');
  await expectLabel('Goal, Year off');
});
