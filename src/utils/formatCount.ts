/** `1 holding`, `2 holdings`. Pass `plural` for an irregular noun. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
