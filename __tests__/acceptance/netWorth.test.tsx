import { screen, waitFor } from '@testing-library/react-native';

import { renderHoldingsTab } from '../support/holdingSteps';
import {
  chooseRadio,
  fillFields,
  openTab,
  pressButton,
  submitForm,
} from '../support/screenSteps';

test('acceptance check 2: £5,000 of cash and a £2,000 credit card make a net worth of £3,000', async () => {
  await renderHoldingsTab();

  await pressButton('Add a holding');
  await fillFields({ Name: 'Savings', Balance: '5000' });
  await submitForm('Add holding');
  await pressButton('Add a holding');
  await chooseRadio('I owe');
  await chooseRadio('Credit card');
  await fillFields({ Name: 'Card', 'Amount owed': '2000' });
  await submitForm('Add holding');
  await openTab('Home');

  await waitFor(() =>
    expect(screen.getByTestId('net-worth')).toHaveTextContent('£3,000'),
  );
});
