import type { WidgetPublisher } from '../src/services/widgetPublisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** Makes `publish` reject. */
  isFailing: boolean;
  /** The summary that the widgets and the watch would show now. */
  summaryJson: string | null;
  /** Every published value, oldest first. */
  readonly history: Array<string | null>;
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const publisher: FakeWidgetPublisher = {
    isFailing: false,
    summaryJson: null,
    history: [],
    async publish(summaryJson) {
      if (publisher.isFailing) {
        throw new Error('widget publisher isFailing is true');
      }
      publisher.summaryJson = summaryJson;
      publisher.history.push(summaryJson);
    },
  };
  return publisher;
}
