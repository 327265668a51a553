import { screen } from '@testing-library/react-native';

import { renderHoldingDetail } from '../support/holdingSteps';
import {
  fillFields,
  openTab,
  pressButton,
  submitForm,
} from '../support/screenSteps';

test('acceptance check 7: £100 paid into £1,000 and a value of £1,150 is £50 of growth', async () => {
  await renderHoldingDetail([{ name: 'Savings', balancePence: 1_000_00 }], {
    isPro: true,
  });
  await pressButton('Pay in or out');
  await fillFields({ Amount: '100' });
  await submitForm();
  await pressButton('Update value');
  await fillFields({ Value: '1150' });
  await submitForm();

  await pressButton('Back');
  await openTab('Home');
  await pressButton('Past month');

  await screen.findByText('Contributions');
  // The first amount after each title is that line's value.
  expect(screen.root).toHaveTextContent(/Contributions[^£]*\+£100\D/);
  expect(screen.root).toHaveTextContent(/Market growth[^£]*\+£50\D/);
});
