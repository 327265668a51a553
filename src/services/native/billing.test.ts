import responses from '../../../__tests__/fixtures/native/billingResponses.json';
import { createBilling } from './billing';

function createNativeModule(respond) {
  const listeners = new Set();
  return {
    getProduct: respond,
    purchaseProduct: respond,
    restorePurchases: respond,
    getEntitlement: respond,
    onEntitlementChange(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: response => listeners.forEach(listener => listener(response)),
  };
}

const createBillingReturning = response =>
  createBilling(createNativeModule(async () => response));

const ENTITLEMENT_STATUSES = [
  'purchased',
  'pending',
  'notPurchased',
  'refunded',
];
const STATUSES_BY_METHOD = {
  getProduct: ['available'],
  purchase: ['purchased', 'cancelled', 'pending'],
  restore: [...ENTITLEMENT_STATUSES, 'cancelled'],
  getEntitlement: ENTITLEMENT_STATUSES,
};

describe.each(Object.entries(STATUSES_BY_METHOD))('%s', (method, statuses) => {
  test.each(statuses)('returns the native %s response', async status => {
    const billing = createBillingReturning(responses[status]);

    expect(await billing[method]()).toEqual(responses[status]);
  });

  test.each(Object.keys(responses).filter(key => !statuses.includes(key)))(
    'returns unavailable for the native %s response',
    async status => {
      const billing = createBillingReturning(responses[status]);

      expect(await billing[method]()).toEqual({ status: 'unavailable' });
    },
  );

  test('returns unavailable when the native module rejects', async () => {
    const billing = createBilling(
      createNativeModule(() => Promise.reject(new Error('Native failure'))),
    );

    expect(await billing[method]()).toEqual({ status: 'unavailable' });
  });
});

test('a purchased response without a receiptId does not grant Pro', async () => {
  const billing = createBillingReturning({ status: 'purchased' });

  expect(await billing.purchase()).toEqual({ status: 'unavailable' });
});

describe('onEntitlementChange', () => {
  function subscribeToEntitlement() {
    const nativeModule = createNativeModule(jest.fn());
    const listener = jest.fn();
    const unsubscribe =
      createBilling(nativeModule).onEntitlementChange(listener);
    return { emit: nativeModule.emit, listener, unsubscribe };
  }

  test('passes a refund to the listener', () => {
    const { emit, listener } = subscribeToEntitlement();

    emit(responses.refunded);

    expect(listener).toHaveBeenCalledWith({ status: 'refunded' });
  });

  test('reports an unknown status as unavailable', () => {
    const { emit, listener } = subscribeToEntitlement();

    emit({ status: 'expired' });

    expect(listener).toHaveBeenCalledWith({ status: 'unavailable' });
  });

  test('stops calling a removed listener', () => {
    const { emit, listener, unsubscribe } = subscribeToEntitlement();

    unsubscribe();
    emit(responses.refunded);

    expect(listener).not.toHaveBeenCalled();
  });
});
