import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from '../fakeBilling';
import { createFakePriceSource } from '../fakePriceSource';
import { addDevMenuItems } from './devMenu';

const nativeServices = createNativeServices();
const billing = createFakeBilling();
const priceSource = createFakePriceSource(nativeServices.clock);
const services: Services = { ...nativeServices, billing, priceSource };

addDevMenuItems(billing, priceSource);

function Root(): ReactElement {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
