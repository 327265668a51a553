/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type ProgressReporter = (fraction: number) => Promise<void>;

const REPORT_INTERVAL_MS = 50;

/** Lets pending renders and touches run before more synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a function for a long task to await between steps. At intervals it
 * calls `onProgress` and yields to the event loop, so that the UI can render.
 */
export function createProgressReporter(
  onProgress?: ProgressListener,
): ProgressReporter {
  let nextReportTime = 0;
  return async fraction => {
    if (onProgress && performance.now() >= nextReportTime) {
      onProgress(fraction);
      await yieldToEventLoop();
      nextReportTime = performance.now() + REPORT_INTERVAL_MS;
    }
  };
}

/** Maps one stage's progress onto its range of the whole task's progress. */
export function createStageReporter(
  reportProgress: ProgressReporter,
  startFraction: number,
  endFraction: number,
): ProgressReporter {
  return fraction =>
    reportProgress(startFraction + fraction * (endFraction - startFraction));
}
