import { useDeferredValue } from 'react';

/** More than the tallest phone shows at once. */
const INITIAL_ROW_COUNT = 12;

/**
 * For a list inside a form or scroll view, which cannot be virtualised. Returns
 * the first of `rows` on mount, then all of them in an interruptible render.
 */
export function useDeferredRows<Row>(rows: readonly Row[]): Row[] {
  return rows.slice(0, useDeferredValue(Infinity, INITIAL_ROW_COUNT));
}
