export interface WidgetPublisher {
  /**
   * Writes `summaryJson` to shared device storage, reloads the widgets and
   * updates the watch. Null clears the summary.
   */
  publish(summaryJson: string | null): Promise<void>;
}
