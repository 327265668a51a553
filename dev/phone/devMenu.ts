import { DevSettings } from 'react-native';

import { BILLING_MODES, type FakeBilling } from '../fakeBilling';
import { type FakePriceSource, PRICE_SOURCE_MODES } from '../fakePriceSource';

/** Adds the fakes' controls to React Native's Dev Menu. */
export function addDevMenuItems(
  billing: FakeBilling,
  priceSource: FakePriceSource,
): void {
  for (const mode of PRICE_SOURCE_MODES) {
    DevSettings.addMenuItem(`Prices: ${mode}`, () => {
      priceSource.mode = mode;
    });
  }
  for (const mode of BILLING_MODES) {
    DevSettings.addMenuItem(`Billing: ${mode}`, () => {
      billing.mode = mode;
    });
  }
  DevSettings.addMenuItem('Approve the purchase', billing.approvePurchase);
  DevSettings.addMenuItem('Refund the purchase', billing.refund);
}
