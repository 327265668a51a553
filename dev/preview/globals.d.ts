import type { FakeServices } from '../fakeServices';

declare global {
  interface Window {
    /** The running app's services, for the panel and the browser tests. */
    fakes: FakeServices;
  }
}
