import { getNextEntitlementStatus } from './entitlement';

test.each(['free', 'pending', 'refunded'] as const)(
  'a purchase turns the status %s into pro',
  status => {
    expect(getNextEntitlementStatus(status, 'purchased')).toBe('pro');
  },
);

test.each(['unavailable', 'pending'] as const)(
  'the answer %s keeps Pro',
  storeStatus => {
    expect(getNextEntitlementStatus('pro', storeStatus)).toBe('pro');
  },
);

test.each(['refunded', 'notPurchased'] as const)(
  'the answer %s revokes Pro',
  storeStatus => {
    expect(getNextEntitlementStatus('pro', storeStatus)).toBe('refunded');
  },
);

test('a declined pending purchase returns to the free tier', () => {
  expect(getNextEntitlementStatus('pending', 'notPurchased')).toBe('free');
});
