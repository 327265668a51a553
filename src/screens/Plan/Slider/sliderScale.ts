/**
 * Maps values to positions from 0 to 1 along the track. The detent has a
 * section of the track to itself, so it is easy to select and hides none of
 * the steps beside it.
 */
export interface SliderScale {
  /** A multiple of `step`. The minimum is 0. */
  max: number;
  step: number;
  /** One extra stop, which need not be a multiple of `step`. 0 means none. */
  detent: number;
}

export const THUMB_SIZE = 28;
const DETENT_WIDTH = 0.04;

function getDetentWidth(scale: SliderScale): number {
  'worklet';
  return scale.detent > 0 ? DETENT_WIDTH : 0;
}

export function getPositionOfValue(value: number, scale: SliderScale): number {
  'worklet';
  const detentWidth = getDetentWidth(scale);
  const detentOffset =
    ((Math.sign(value - scale.detent) + 1) * detentWidth) / 2;
  return (value / scale.max) * (1 - detentWidth) + detentOffset;
}

export function getValueAtPosition(
  position: number,
  scale: SliderScale,
): number {
  'worklet';
  const { max, step, detent } = scale;
  const detentWidth = getDetentWidth(scale);
  const roundToStep = (offset: number): number =>
    Math.round(((offset / (1 - detentWidth)) * max) / step) * step;

  const detentDistance = position - getPositionOfValue(detent, scale);
  if (Math.abs(detentDistance) < detentWidth / 2) {
    return detent;
  }
  return detentDistance < 0
    ? Math.max(0, Math.min(detent, roundToStep(position)))
    : Math.min(max, Math.max(detent, roundToStep(position - detentWidth)));
}

/** Returns the next stop above (`1`) or below (`-1`) `value`. */
export function getAdjacentStop(
  value: number,
  direction: 1 | -1,
  { max, step, detent }: SliderScale,
): number {
  if (direction === 1) {
    const nextStep = Math.min(max, (Math.floor(value / step) + 1) * step);
    return value < detent ? Math.min(detent, nextStep) : nextStep;
  }
  const previousStep = Math.max(0, (Math.ceil(value / step) - 1) * step);
  return value > detent ? Math.max(detent, previousStep) : previousStep;
}
