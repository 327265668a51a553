import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenSteps';

function expectAnnouncement(message: unknown) {
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(message, { queue: true });
}

test('an onboarding step announces its title', async () => {
  await renderApp();

  await screen.findByText('What are you saving for?');

  expectAnnouncement('What are you saving for?');
});

test('a field announces its error', async () => {
  await renderApp();

  await pressButton('Continue');
  await act(async () => {});

  expectAnnouncement(expect.stringMatching(/^Target: ./));
});

test('a dial button announces the new date', async () => {
  await renderApp({ now: '2027-01-11T09:00:00Z' });

  await pressButton('One month later');

  expectAnnouncement(expect.stringMatching(/^February \d{4}$/));
});
