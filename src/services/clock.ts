export interface Clock {
  /** The wall clock, which the user can change. */
  now(): Date;
  /** Unaffected by wall clock changes, and advances while the device sleeps. */
  getMonotonicMs(): number;
}
