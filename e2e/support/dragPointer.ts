import type { Locator } from '@playwright/test';

/** A position as fractions of an element's size: its centre is 0.5, 0.5. */
export interface RelativePoint {
  x: number;
  y: number;
}

/**
 * Presses at the first of `points` and moves through the others. With
 * `shouldRelease: false` the pointer stays down, as during a scrub.
 */
export async function dragPointer(
  locator: Locator,
  points: RelativePoint[],
  { shouldRelease = true, stepCount = 8 } = {},
) {
  // `hover` scrolls the element into view and waits until it stops moving.
  await locator.hover();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  const { mouse } = locator.page();
  const [start, ...waypoints] = points.map(({ x, y }) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));

  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of waypoints) {
    await mouse.move(x, y, { steps: stepCount });
  }
  if (shouldRelease) {
    await mouse.up();
  }
}
