import { collectInBatches } from './collectInBatches';

function createTask(result, durationMs) {
  return jest.fn(
    () => new Promise(resolve => setTimeout(() => resolve(result), durationMs)),
  );
}

function startCollecting(tasks) {
  const batches = [];
  const failureCount = collectInBatches(tasks, {
    maxConcurrency: 2,
    flushIntervalMs: 500,
    onBatch: async results => batches.push(results),
  });
  return { batches, failureCount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fast tasks arrive in one batch', async () => {
  const { batches } = startCollecting([1, 2, 3].map(n => createTask(n, 10)));

  await jest.advanceTimersByTimeAsync(20);

  expect(batches).toEqual([[1, 2, 3]]);
});

test('a slow task delays the others by flushIntervalMs at most', async () => {
  const { batches } = startCollecting([
    createTask('slow', 8_000),
    createTask('fast', 10),
  ]);

  await jest.advanceTimersByTimeAsync(500);

  expect(batches).toEqual([['fast']]);
});

test('a rejected task is counted and the others still arrive', async () => {
  const { batches, failureCount } = startCollecting([
    () => Promise.reject(new Error('injected failure')),
    createTask('fast', 10),
  ]);

  await jest.advanceTimersByTimeAsync(10);

  expect(await failureCount).toBe(1);
  expect(batches).toEqual([['fast']]);
});

test('no more than maxConcurrency tasks run at once', async () => {
  const tasks = [1, 2, 3].map(n => createTask(n, 100));
  startCollecting(tasks);

  await jest.advanceTimersByTimeAsync(50);

  expect(tasks.map(task => task.mock.calls.length)).toEqual([1, 1, 0]);
});
