import { yieldToEventLoop } from './progress';

/** A computation that yields wherever it can be paused. */
export type SlicedComputation<Result> = Generator<void, Result, void>;

/** Half a frame at 60 Hz, which leaves time to handle touches and render. */
const SLICE_DURATION_MS = 8;

/** As `items.map(transform)`, pausing before each item. */
export function* mapInSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): SlicedComputation<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    yield;
    results.push(transform(item));
  }
  return results;
}

export function runToCompletion<Result>(
  computation: SlicedComputation<Result>,
): Result {
  let step = computation.next();
  while (!step.done) {
    step = computation.next();
  }
  return step.value;
}

/** Yields to the event loop between slices. Rejects once `signal` aborts. */
export async function runInSlices<Result>(
  computation: SlicedComputation<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceEndTime = 0;
  for (;;) {
    if (performance.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = performance.now() + SLICE_DURATION_MS;
    }
    if (signal?.aborted) {
      throw new Error('computation was aborted by its signal');
    }
    const step = computation.next();
    if (step.done) {
      return step.value;
    }
  }
}
