import type { Page } from '@playwright/test';

import { dragPointer } from './dragPointer';
import { pressButton } from './screenSteps';

const DIAL_POINTS_PER_TURN = 12;
const DIAL_TRACK_RADIUS = 0.44;

export async function completeGoalStep(page: Page) {
  await page.getByLabel('Target', { exact: true }).fill('100000');
  await pressButton(page, 'Continue');
  await page.getByText('A little about you').waitFor();
}

/** A turn is 15 years. A negative `turnCount` turns anticlockwise. */
export function turnDial(page: Page, turnCount: number) {
  const segmentCount = Math.ceil(Math.abs(turnCount) * DIAL_POINTS_PER_TURN);
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const radians = (2 * Math.PI * turnCount * index) / segmentCount;
    return {
      x: 0.5 + DIAL_TRACK_RADIUS * Math.sin(radians),
      y: 0.5 - DIAL_TRACK_RADIUS * Math.cos(radians),
    };
  });
  return dragPointer(
    page.getByRole('slider', { name: 'Target date' }),
    points,
    {
      stepCount: 2,
    },
  );
}

/** `x` is a fraction of the slider's width. */
export function dragSlider(page: Page, x: number) {
  return dragPointer(page.getByRole('slider', { name: 'Monthly amount' }), [
    { x: 0.6, y: 0.5 },
    { x, y: 0.5 },
  ]);
}
