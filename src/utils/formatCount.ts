import { groupThousands } from '../domain/formatter';

/** `1 holding`, `2 holdings`. Pass `plural` for an irregular noun. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}
