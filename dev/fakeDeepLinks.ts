import type { DeepLinks } from '../src/services/deepLinks';
import { createEmitter } from './emitter';

export interface FakeDeepLinks extends DeepLinks {
  /** The URL that launches the app. Set it before the app starts. */
  initialUrl: string | null;
  /** Delivers `url` to the running app. */
  openUrl(url: string): void;
}

export function createFakeDeepLinks(): FakeDeepLinks {
  const { subscribe, emit } = createEmitter<string>();
  const deepLinks: FakeDeepLinks = {
    initialUrl: null,
    getInitialUrl: async () => deepLinks.initialUrl,
    subscribe,
    openUrl: emit,
  };
  return deepLinks;
}
