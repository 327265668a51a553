import { fireEvent, screen } from '@testing-library/react-native';

import { dragSlider, SLIDER_POSITIONS } from '../support/goalGestures';
import { renderApp } from '../support/renderApp';
import { renderPlan } from '../support/renderPlan';

test('acceptance check 1: £100,000 in ten years needs £648 a month', async () => {
  await renderApp();

  fireEvent.changeText(await screen.findByLabelText('Target'), '100000');
  expect(screen.getByText('in 10 years')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('A little about you');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Skip for now' }));

  expect(await screen.findByText('£648 a month')).toBeOnTheScreen();
  expect(screen.getByTestId('net-worth')).toHaveTextContent('£0');
});

test('acceptance check 3: £500 leaves a gap that the required amount closes', async () => {
  await renderPlan();

  await dragSlider(SLIDER_POSITIONS.pounds500);
  expect(screen.getByText('£22,819 short')).toBeOnTheScreen();

  await dragSlider(SLIDER_POSITIONS.required);
  expect(screen.queryByText(/ short$/)).not.toBeOnTheScreen();
  expect(screen.getByText('On track')).toBeOnTheScreen();
});

test('acceptance check 8: "Add goal" on the free tier opens the paywall', async () => {
  await renderPlan();

  fireEvent.press(await screen.findByRole('button', { name: /^Add goal/ }));

  expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
});
