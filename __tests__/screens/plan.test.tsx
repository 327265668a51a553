import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedGoal, seedHolding } from '../support/goalFixtures';
import {
  dragSlider,
  startSliderDrag,
  SLIDER_POSITIONS,
} from '../support/goalGestures';
import { renderPlan } from '../support/renderPlan';
import { pressButton } from '../support/screenSteps';

const getSlider = () => screen.getByLabelText('Monthly amount');

function renderWithHolding(holding, options = {}) {
  return renderPlan({
    seed: async context =>
      seedHolding(context, await seedGoal(context), holding),
    ...options,
  });
}

function renderAtTargetDate(balancePence) {
  return renderWithHolding(
    { balancePence },
    { beforeLaunch: ({ clock }) => clock.setNow('2037-01-11T09:41:00Z') },
  );
}

describe('the slider', () => {
  test('runs no SQL until it is released', async () => {
    const { sqlDriver } = await renderPlan();
    const statementCountBefore = sqlDriver.statementCount;
    await startSliderDrag(0.1, 0.2, 0.5, 0.9);
    expect(sqlDriver.statementCount).toBe(statementCountBefore);
  });

  test('does not render the header while it is dragged', async () => {
    await renderPlan();
    const getProps = () => screen.getByText('To get there on time').props;
    const propsBefore = getProps();
    await startSliderDrag(0.1, 0.2, 0.5, 0.9);
    expect(getProps()).toBe(propsBefore);
  });

  test('keeps its amount after a restart', async () => {
    const { restartApp } = await renderPlan();
    await dragSlider(SLIDER_POSITIONS.pounds500);
    await restartApp();
    expect(await screen.findByText('£22,819 short')).toBeOnTheScreen();
  });

  test('returns to the stored amount when the save fails', async () => {
    const { sqlDriver } = await renderPlan();
    sqlDriver.failingSqlPattern = /update "goals"/i;
    await dragSlider(SLIDER_POSITIONS.pounds500);
    expect(await screen.findByText('On track')).toBeOnTheScreen();
  });

  test('steps from the required amount to £640 for a screen reader', async () => {
    await renderPlan();
    await act(async () =>
      fireEvent(getSlider(), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );
    expect(getSlider()).toHaveAccessibilityValue({ text: '£640 a month' });
  });

  test('extends its range to a typed amount', async () => {
    await renderPlan();
    await pressButton(/^Type a monthly amount/);
    fireEvent.changeText(await screen.findByLabelText('Each month'), '2.5k');
    await pressButton('Save');
    expect(await screen.findByText('£2,500')).toBeOnTheScreen();
  });
});

test.each([
  [SLIDER_POSITIONS.pounds500, 'At this pace you’d get there in April 2039.'],
  [0, 'At this pace you wouldn’t get there within 70 years.'],
])('at slider position %d says "%s"', async (position, expectedText) => {
  await renderPlan();
  await dragSlider(position);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says "Already on track" when growth alone is enough', async () => {
  await renderWithHolding({ balancePence: 61_392_00 });
  expect(screen.getByText('Already on track')).toBeOnTheScreen();
});

test('says "Reached" at the date when the target is met', async () => {
  await renderAtTargetDate(100_000_00);
  expect(screen.getByText('Reached')).toBeOnTheScreen();
});

test('shows the shortfall at the date when the target is not met', async () => {
  await renderAtTargetDate(90_000_00);
  expect(screen.getByText('£10,000 short')).toBeOnTheScreen();
});

test('a new date after a missed one gives a monthly amount again', async () => {
  await renderAtTargetDate(90_000_00);
  await pressButton('Choose a new date');
  await pressButton('Save goal');
  expect(await screen.findByText('To get there on time')).toBeOnTheScreen();
});

test('switching a holding on lowers the required amount', async () => {
  await renderWithHolding({ countsTowardGoal: false });
  fireEvent.press(screen.getByRole('switch', { name: /Savings/ }));
  expect(await screen.findAllByText('£543 a month')).not.toHaveLength(0);
});

test('privacy mode masks every amount, spoken ones included', async () => {
  await renderWithHolding({}, { settings: { privacyMode: true } });
  expect(screen.queryAllByText(/£\d/)).toHaveLength(0);
  expect(screen.queryAllByLabelText(/£\d/)).toHaveLength(0);
  expect(getSlider()).toHaveAccessibilityValue({ text: '•••• a month' });
});
