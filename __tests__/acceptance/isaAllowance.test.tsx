import { screen } from '@testing-library/react-native';

import {
  renderAllowances,
  typeContribution,
} from '../support/renderAllowances';
import { pressButton } from '../support/screenSteps';

test('acceptance check 4: a £4,000 ISA contribution leaves £16,000', async () => {
  await renderAllowances();

  await typeContribution('Global tracker', '4000');
  await pressButton('Save');

  await screen.findByText('£4,000 of £20,000');
  expect(screen.getByTestId('isa-remaining')).toHaveTextContent('£16,000');
});
