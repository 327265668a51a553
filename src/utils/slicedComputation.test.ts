import { runInSlices } from './slicedComputation';

function* computeForever() {
  for (;;) {
    yield;
  }
}

test('runInSlices resolves with the result of the computation', async () => {
  function* computeAnswer() {
    yield;
    return 42;
  }

  await expect(
    runInSlices(computeAnswer(), new AbortController().signal),
  ).resolves.toBe(42);
});

test('runInSlices lets a timer abort an unfinished computation', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 20);

  await expect(
    runInSlices(computeForever(), controller.signal),
  ).rejects.toThrow('aborted');
});
