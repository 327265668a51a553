import type { Services } from '../src/services/services';
import type { SqlDriver } from '../src/services/sqlDriver';
import type { WebCrypto } from '../src/services/webCrypto';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from './fakeAppLifecycle';
import { createFakeAppWindow, type FakeAppWindow } from './fakeAppWindow';
import {
  createFakeAuthentication,
  type FakeAuthentication,
} from './fakeAuthentication';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import { createFakeDeepLinks, type FakeDeepLinks } from './fakeDeepLinks';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import { createFakePriceSource, type FakePriceSource } from './fakePriceSource';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import {
  createFakeWidgetPublisher,
  type FakeWidgetPublisher,
} from './fakeWidgetPublisher';
import {
  createFaultInjectingSqlDriver,
  type FaultInjectingSqlDriver,
} from './faultInjectingSqlDriver';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  appWindow: FakeAppWindow;
  authentication: FakeAuthentication;
  billing: FakeBilling;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  deepLinks: FakeDeepLinks;
  files: FakeFiles;
  haptics: FakeHaptics;
  keyValueStorage: FakeStorage;
  notifications: FakeNotifications;
  priceSource: FakePriceSource;
  secureStorage: FakeStorage;
  sqlDriver: FaultInjectingSqlDriver;
  widgetPublisher: FakeWidgetPublisher;
}

/**
 * SQLite and WebCrypto are real and the other services are controllable fakes.
 * Whatever renders the app supplies a `DatePicker` for its own platform.
 */
export function createFakeServices(
  sqlDriver: SqlDriver,
  clock: FakeClock = createFakeClock(),
): FakeServices {
  return {
    appLifecycle: createFakeAppLifecycle(),
    appWindow: createFakeAppWindow(),
    authentication: createFakeAuthentication(),
    billing: createFakeBilling(),
    clock,
    connectivity: createFakeConnectivity(),
    // The DOM types reject a Uint8Array that could be on a SharedArrayBuffer.
    crypto: crypto as unknown as WebCrypto,
    DatePicker: () => null,
    deepLinks: createFakeDeepLinks(),
    files: createFakeFiles(clock),
    generateId: () => crypto.randomUUID(),
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeStorage(),
    notifications: createFakeNotifications(),
    priceSource: createFakePriceSource(clock),
    secureStorage: createFakeStorage(),
    sqlDriver: createFaultInjectingSqlDriver(sqlDriver),
    widgetPublisher: createFakeWidgetPublisher(),
  };
}
