import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import {
  getPointAtAngle,
  getTrackRadius,
} from '../../src/components/DateDial/dialGeometry';
import { THUMB_SIZE } from '../../src/screens/Plan/Slider/sliderScale';

const DIAL_SIZE = 270;
const DIAL_EVENTS_PER_TURN = 20;
const SLIDER_TRAVEL_WIDTH = 1000;

export function fireLayout(element, width: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });
}

/** Drags through `points` and returns a function that ends the drag. */
export async function startDrag(testId: string, [start, ...points]) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin(start);
    gesture.activate(start);
  });
  for (const point of points) {
    await act(async () => gesture.update(point));
  }
  return () => act(async () => gesture.end());
}

/** A turn is 15 years. A negative `turnCount` turns anticlockwise. */
export async function turnDial(turnCount: number) {
  fireLayout(screen.getByLabelText('Target date'), DIAL_SIZE);
  const eventCount = Math.ceil(Math.abs(turnCount) * DIAL_EVENTS_PER_TURN);
  const points = Array.from({ length: eventCount + 1 }, (_, index) =>
    getPointAtAngle(
      (turnCount * index) / eventCount,
      getTrackRadius(DIAL_SIZE),
      DIAL_SIZE,
    ),
  );
  const endDrag = await startDrag('date-dial-pan', points);
  await endDrag();
}

/** `positions` run from 0 to 1. Returns a function that releases the thumb. */
export async function startSliderDrag(...positions: number[]) {
  fireLayout(
    await screen.findByLabelText('Monthly amount'),
    SLIDER_TRAVEL_WIDTH + THUMB_SIZE,
  );
  const points = [positions[0], ...positions].map(position => ({
    x: THUMB_SIZE / 2 + position * SLIDER_TRAVEL_WIDTH,
  }));
  return startDrag('slider-pan', points);
}

export async function dragSlider(position: number) {
  const release = await startSliderDrag(position);
  await release();
}

/** Slider positions on the default goal, whose range is £0 to £1,950. */
export const SLIDER_POSITIONS = { pounds500: 0.246, required: 0.34, max: 1 };
