import type { Settings } from '../src/domain/settings/settings';
import { SETTINGS_STORAGE_KEY } from '../src/services/settingsStorage';
import { PURCHASED_ENTITLEMENT } from './fakeBilling';
import type { FakeServices } from './fakeServices';

export async function seedEntitlement(
  { billing, secureStorage }: FakeServices,
  isPro: boolean,
): Promise<void> {
  if (isPro) {
    billing.entitlement = PURCHASED_ENTITLEMENT;
    await secureStorage.setItem(
      'proReceiptId',
      PURCHASED_ENTITLEMENT.receiptId,
    );
  } else {
    billing.entitlement = { status: 'notPurchased' };
    await secureStorage.removeItem('proReceiptId');
  }
}

export async function seedSettings(
  { keyValueStorage }: FakeServices,
  settings: Partial<Settings>,
): Promise<void> {
  const json = await keyValueStorage.getItem(SETTINGS_STORAGE_KEY);
  await keyValueStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({ ...JSON.parse(json ?? '{}'), ...settings }),
  );
}
