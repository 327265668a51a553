/** iOS reports `inactive` during a Face ID prompt and in the app switcher. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
}

/** Calls `listener` on each change to `active`. Returns a function that removes it. */
export function subscribeToForeground(
  appLifecycle: AppLifecycle,
  listener: () => void,
): () => void {
  return appLifecycle.subscribe(state => {
    if (state === 'active') {
      listener();
    }
  });
}
