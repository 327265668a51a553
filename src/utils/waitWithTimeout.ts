export const TIMED_OUT = Symbol('timedOut');

/** Resolves to `TIMED_OUT` after `timeoutMs`. `promise` is not cancelled. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | typeof TIMED_OUT> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
