/** Returns null when `values` is empty. The last index wins a tie. */
export function findNearestIndex(
  values: number[],
  target: number,
): number | null {
  'worklet';
  let nearestIndex: number | null = null;
  let nearestDistance = Infinity;
  values.forEach((value, index) => {
    const distance = Math.abs(value - target);
    if (distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}
