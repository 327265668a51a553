export interface Connectivity {
  /**
   * Calls `listener` with the current state and then on each change. Returns a
   * function that removes it.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
