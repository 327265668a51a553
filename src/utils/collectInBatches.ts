import { Semaphore } from 'async-mutex';

import { TIMED_OUT, waitWithTimeout } from './waitWithTimeout';

interface BatchOptions<Result> {
  maxConcurrency: number;
  /** The longest that a result waits for slower tasks. */
  flushIntervalMs: number;
  onBatch(results: Result[]): Promise<unknown>;
}

/**
 * Runs `tasks` and passes their results to `onBatch` in as few calls as
 * `flushIntervalMs` allows. Resolves with the number of tasks that rejected.
 */
export async function collectInBatches<Result>(
  tasks: Array<() => Promise<Result>>,
  { maxConcurrency, flushIntervalMs, onBatch }: BatchOptions<Result>,
): Promise<number> {
  const semaphore = new Semaphore(maxConcurrency);
  const results: Result[] = [];
  const completion = Promise.allSettled(
    tasks.map(async task => results.push(await semaphore.runExclusive(task))),
  );

  let isComplete = false;
  while (!isComplete) {
    isComplete =
      (await waitWithTimeout(completion, flushIntervalMs)) !== TIMED_OUT;
    if (results.length > 0) {
      await onBatch(results.splice(0));
    }
  }
  const outcomes = await completion;
  return outcomes.filter(({ status }) => status === 'rejected').length;
}
