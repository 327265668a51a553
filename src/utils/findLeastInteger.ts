/**
 * Binary search from 0 to `max` inclusive. `predicate` must stay true once it
 * is true. Returns null when it is false at `max`.
 */
export function findLeastInteger(
  max: number,
  predicate: (value: number) => boolean,
): number | null {
  let lowerBound = 0;
  let upperBound = max + 1;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (predicate(midpoint)) {
      upperBound = midpoint;
    } else {
      lowerBound = midpoint + 1;
    }
  }
  return upperBound > max ? null : upperBound;
}
