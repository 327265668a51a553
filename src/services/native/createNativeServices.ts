import AsyncStorage from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { randomUUID } from 'react-native-quick-crypto';

import NativeBilling from '../../specs/NativeBilling';
import NativeDevice from '../../specs/NativeDevice';
import { createHttpPriceSource } from '../httpPriceSource';
import type { Services } from '../services';
import { appLifecycle } from './appLifecycle';
import { appWindow } from './appWindow';
import { authentication } from './authentication';
import { createBilling } from './billing';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createDeepLinks } from './deepLinks';
import { files } from './files';
import { haptics } from './haptics';
import { notifications } from './notifications';
import { parsePriceApiUrl } from './priceApiUrl';
import { secureStorage } from './secureStorage';
import { sqlDriver } from './sqlDriver';
import { webCrypto } from './webCrypto';
import { widgetPublisher } from './widgetPublisher';

/** Call once, while the entry point loads: it registers global handlers. */
export function createNativeServices(): Services {
  const priceApiUrl = parsePriceApiUrl(Config.PRICE_API_URL);
  return {
    appLifecycle,
    appWindow,
    authentication,
    billing: createBilling(NativeBilling),
    clock: {
      now: () => new Date(),
      getMonotonicMs: () => NativeDevice.getMonotonicMs(),
    },
    connectivity: createConnectivity(),
    crypto: webCrypto,
    DatePicker,
    deepLinks: createDeepLinks(),
    files,
    generateId: () => randomUUID(),
    haptics,
    // The default store is the only one that iOS backups exclude.
    keyValueStorage: AsyncStorage,
    notifications,
    priceSource:
      priceApiUrl === null ? null : createHttpPriceSource(priceApiUrl),
    secureStorage,
    sqlDriver,
    widgetPublisher,
  };
}
