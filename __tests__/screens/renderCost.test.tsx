import { screen } from '@testing-library/react-native';

import { seedGoal, seedHolding } from '../support/goalFixtures';
import {
  fireLayout,
  startSliderDrag,
  startDrag,
  turnDial,
} from '../support/goalGestures';
import {
  expectHoldingValue,
  renderHoldingDetail,
} from '../support/holdingSteps';
import { renderApp } from '../support/renderApp';
import { renderPlan } from '../support/renderPlan';
import {
  expectText,
  fillFields,
  openTab,
  pressButton,
  submitForm,
  toggleSwitch,
} from '../support/screenSteps';

const CHART_WIDTH = 390;
const MAX_RENDERED_VIEW_COUNT = 60;

function listViewProps() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string').map(
    view => view.props,
  );
}

/** A native view that renders again receives a new props object. */
async function countRenderedViews(performGesture) {
  const propsBefore = new Set(listViewProps());
  await performGesture();
  return listViewProps().filter(props => !propsBefore.has(props)).length;
}

/** Each `prepare…` function opens a screen and returns its gesture. */
async function prepareScrub(chartLabel: RegExp, testId: string) {
  fireLayout(await screen.findByLabelText(chartLabel), CHART_WIDTH);
  return () => startDrag(testId, [{ x: 50 }, { x: 150 }, { x: 250 }]);
}

function prepareNetWorthScrub() {
  return prepareScrub(/^Net worth chart/, 'history-chart-drag');
}

async function prepareHoldingScrub() {
  await openTab('Holdings');
  await pressButton(/^Easy access saver/);
  return prepareScrub(/^Easy access saver chart/, 'history-chart-drag');
}

async function prepareBalanceScrub() {
  await openTab('Plan');
  await pressButton(/^When could I retire/);
  return prepareScrub(/^Savings and pensions by age/, 'balance-chart-drag');
}

async function prepareOutcomeScrub() {
  await openTab('Plan');
  await pressButton(/^If markets disappoint/);
  await screen.findByText(/^To make it 9 in 10|^That holds/);
  return prepareScrub(/^Range of outcomes/, 'fan-chart-drag');
}

async function prepareSlide() {
  await openTab('Plan');
  await startSliderDrag(0.1);
  return () => startSliderDrag(0.2, 0.5, 0.9);
}

async function prepareDial() {
  await openTab('Plan');
  await pressButton('Edit goal');
  await screen.findByLabelText('Target date');
  await turnDial(0.1);
  return () => turnDial(0.5);
}

describe.each([
  ['scrubbing the net worth chart', prepareNetWorthScrub],
  ['scrubbing a holding’s chart', prepareHoldingScrub],
  ['scrubbing the retirement chart', prepareBalanceScrub],
  ['scrubbing the range of outcomes', prepareOutcomeScrub],
  ['dragging the slider', prepareSlide],
  ['turning the dial', prepareDial],
])('%s', (_name, prepareGesture) => {
  async function launchOnScreen() {
    const { sqlDriver } = await renderApp({
      scenario: 'pro',
      overrides: { priceSource: null },
    });
    await screen.findByLabelText(/^What moved in the past month/);
    return { sqlDriver, performGesture: await prepareGesture() };
  }

  test('runs no SQL', async () => {
    const { sqlDriver, performGesture } = await launchOnScreen();
    const statementCountBefore = sqlDriver.statementCount;

    await performGesture();

    expect(sqlDriver.statementCount).toBe(statementCountBefore);
  });

  test('renders only the views that show its value', async () => {
    const { performGesture } = await launchOnScreen();

    const viewCount = await countRenderedViews(performGesture);

    expect(viewCount).toBeGreaterThan(0);
    expect(viewCount).toBeLessThanOrEqual(MAX_RENDERED_VIEW_COUNT);
  });
});

async function recordPayment(amount: string) {
  await pressButton('Pay in or out');
  await fillFields({ Amount: amount });
  await submitForm();
}

test('a payment renders no earlier entry', async () => {
  await renderHoldingDetail([{ name: 'Savings', balancePence: 1_000_00 }]);
  const getOpeningProps = () => screen.getByText('Starting value').props;
  // The newest row has the card's corners, so the opening must not be it.
  await recordPayment('10');
  const propsBefore = getOpeningProps();

  await recordPayment('20');

  await expectHoldingValue('£1,030');
  expect(getOpeningProps()).toBe(propsBefore);
});

describe('Plan with 20 holdings', () => {
  beforeEach(() =>
    renderPlan({
      async seed(context) {
        const goal = await seedGoal(context);
        for (let number = 1; number <= 20; number++) {
          await seedHolding(context, goal, { name: `Pot ${number}` });
        }
      },
    }),
  );

  test('lists all of them', async () => {
    await expectText('Pot 20');
  });

  test('renders no other row when one is switched off', async () => {
    const getOtherProps = () => screen.getByText('Pot 1').props;
    const propsBefore = getOtherProps();

    await toggleSwitch(/^Pot 3,/);

    await expectText('Not counted');
    expect(getOtherProps()).toBe(propsBefore);
  });
});
