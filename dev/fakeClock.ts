import type { IsoInstant } from '../src/domain/calendarDate';
import type { Clock } from '../src/services/clock';

/** The instant at which tests, screenshots and benchmarks start. */
export const DEFAULT_NOW: IsoInstant = '2027-01-11T09:41:00.000Z';

export interface FakeClock extends Clock {
  /** Moves the wall clock only, as changing the date in Settings does. */
  setNow(now: IsoInstant): void;
  /** Moves the wall clock and the monotonic clock. */
  advance(durationMs: number): void;
}

/** The clock is frozen unless `getElapsedMs` supplies a running time source. */
export function createFakeClock(
  initialNow: IsoInstant = DEFAULT_NOW,
  getElapsedMs: () => number = () => 0,
): FakeClock {
  let advancedMs = 0;
  let wallOffsetMs = 0;

  const getMonotonicMs = (): number => getElapsedMs() + advancedMs;
  const setNow = (now: IsoInstant): void => {
    const epochMs = Date.parse(now);
    if (Number.isNaN(epochMs)) {
      throw new RangeError(`now must be an ISO instant, received "${now}"`);
    }
    wallOffsetMs = epochMs - getMonotonicMs();
  };
  setNow(initialNow);

  return {
    now: () => new Date(wallOffsetMs + getMonotonicMs()),
    getMonotonicMs,
    setNow,
    advance(durationMs) {
      advancedMs += durationMs;
    },
  };
}
