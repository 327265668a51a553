import { fireEvent, screen } from '@testing-library/react-native';

import { turnDial } from '../support/goalGestures';
import { renderApp } from '../support/renderApp';
import { fillFields, pickDate, pressButton } from '../support/screenSteps';

async function completeGoalStep() {
  await fillFields({ Target: '100000' });
  await pressButton('Continue');
  await screen.findByText('A little about you');
}

async function completeTwoSteps() {
  await completeGoalStep();
  await pressButton('Continue');
  await screen.findByText('Add your first holding');
}

describe('the goal step', () => {
  test.each([
    ['0.99', 'Enter a target between £1 and £100 million'],
    ['100000001', 'Enter a target between £1 and £100 million'],
  ])('refuses a target of %s', async (text, expectedMessage) => {
    await renderApp();
    await fillFields({ Target: text });
    await pressButton('Continue');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('sets a FIRE target to 25 times the yearly spending', async () => {
    await renderApp();
    fireEvent.press(await screen.findByRole('radio', { name: 'FIRE' }));
    await pressButton('Use my spending');
    await fillFields({ 'Yearly spending': '30k' });
    expect(screen.getByText(/target of £750,000/)).toBeOnTheScreen();
  });

  test('updates the monthly amount as the dial turns', async () => {
    await renderApp();
    await fillFields({ Target: '100000' });
    await turnDial(-1 / 3);
    expect(screen.getByText('£1,475 a month')).toBeOnTheScreen();
  });
});

describe('the dial', () => {
  const getDial = () => screen.getByLabelText('Target date');

  beforeEach(async () => {
    await renderApp();
    await screen.findByLabelText('Target date');
  });

  test.each([
    [2, 'January 2067, in 40 years'],
    [-2, 'February 2027, in 1 month'],
    [5, 'January 2097, in 70 years'],
  ])('after %i turns reads "%s"', async (turnCount, text) => {
    await turnDial(turnCount);
    expect(getDial()).toHaveAccessibilityValue({ text });
  });

  test('moves one month with the + button', async () => {
    await pressButton('One month later');
    expect(await screen.findByText('in 10 years 1 month')).toBeOnTheScreen();
  });

  test('moves one year with a screen reader action', async () => {
    fireEvent(getDial(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(await screen.findByText('in 9 years')).toBeOnTheScreen();
  });

  test('does not render the rest of the screen while it turns', async () => {
    const getProps = () => screen.getByText('What are you saving for?').props;
    const propsBefore = getProps();
    await turnDial(1);
    expect(getProps()).toBe(propsBefore);
  });
});

test('the dial triggers a haptic tick for each step', async () => {
  const { haptics } = await renderApp();
  await screen.findByLabelText('Target date');
  await turnDial(0.25);
  expect(haptics.triggeredIntents).toEqual(Array(5).fill('tick'));
});

test('Back keeps the input', async () => {
  await renderApp();
  await completeGoalStep();
  await pressButton('Back');
  expect(await screen.findByLabelText('Target')).toHaveDisplayValue(/100,?000/);
});

test('quitting at the last step stores no goal', async () => {
  const { restartApp } = await renderApp();
  await completeTwoSteps();
  await restartApp();
  expect(await screen.findByText('What are you saving for?')).toBeOnTheScreen();
});

test('finishing stores the date of birth and the growth rate', async () => {
  const { keyValueStorage } = await renderApp();
  await completeGoalStep();
  await pressButton(/^Date of birth/);
  await pickDate('1990-06-15');
  await fillFields({ 'Growth a year': '3.5' });
  await pressButton('Continue');
  await pressButton('Skip for now');
  await screen.findByText('gets you there on time');
  expect(JSON.parse(await keyValueStorage.getItem('settings'))).toMatchObject({
    birthDate: '1990-06-15',
    growthRatePct: 3.5,
  });
});

test('a double tap on Skip stores one goal', async () => {
  await renderApp();
  await completeTwoSteps();
  const button = screen.getByRole('button', { name: 'Skip for now' });
  fireEvent.press(button);
  fireEvent.press(button);
  expect(await screen.findAllByText('£648 a month')).toHaveLength(1);
});

test('a failed save can be retried with the same input', async () => {
  const { sqlDriver } = await renderApp();
  await completeTwoSteps();
  sqlDriver.failingSqlPattern = /insert into "goals"/i;
  await pressButton('Skip for now');
  await screen.findByText(/didn’t save/);
  sqlDriver.failingSqlPattern = null;
  await pressButton('Skip for now');
  expect(await screen.findByText('£648 a month')).toBeOnTheScreen();
});

test('choosing a category opens the holding form', async () => {
  await renderApp();
  await completeTwoSteps();
  fireEvent.press(screen.getByText('Pension'));
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
