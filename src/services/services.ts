import type { AppLifecycle } from './appLifecycle';
import type { AppWindow } from './appWindow';
import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './datePicker';
import type { DeepLinks } from './deepLinks';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Notifications } from './notifications';
import type { PriceSource } from './priceSource';
import type { SqlDriver } from './sqlDriver';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { WebCrypto } from './webCrypto';
import type { WidgetPublisher } from './widgetPublisher';

/** Every platform capability. An entry point creates it and passes it to App. */
export interface Services {
  appLifecycle: AppLifecycle;
  appWindow: AppWindow;
  authentication: Authentication;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  crypto: WebCrypto;
  DatePicker: DatePicker;
  deepLinks: DeepLinks;
  files: Files;
  /** Returns a UUID. */
  generateId(): string;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  notifications: Notifications;
  /** Null when the build has no `PRICE_API_URL`. */
  priceSource: PriceSource | null;
  secureStorage: SecureStorage;
  sqlDriver: SqlDriver;
  widgetPublisher: WidgetPublisher;
}
