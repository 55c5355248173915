import { PRO_PRODUCT_ID } from '@/constants/billing';

import { createStoreBilling } from './store-billing';
import { createSubscriptionController } from './subscription-controller';

const NOW = new Date('2027-01-07T12:00:00Z');
const PRODUCT = {
  productId: PRO_PRODUCT_ID,
  displayName: 'Pro',
  displayPrice: '€9,99',
  billingPeriod: 'P1Y',
};
const PURCHASE = { productId: PRO_PRODUCT_ID, state: 'purchased' };

const rejectRequest = () => Promise.reject(new Error('NETWORK_ERROR'));
const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

/** `overrides` replaces methods of the native module; null simulates a build without it. */
function createFixture(overrides, isPro = false) {
  const nativeModule = overrides && {
    fetchProduct: async () => PRODUCT,
    queryPurchases: async () => [],
    launchPurchase: async () => ({ status: 'completed', purchases: [PURCHASE] }),
    acknowledgePurchase: jest.fn(async () => undefined),
    ...overrides,
  };
  const stored = { entitlement: { isPro } };
  const controller = createSubscriptionController(
    createStoreBilling(nativeModule, { getNow: () => NOW }),
    {
      getEntitlement: () => stored.entitlement,
      storeEntitlement: (entitlement) => Object.assign(stored, { entitlement }),
    },
  );
  return { ...controller, stored, nativeModule };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test('time in the payment sheet does not count toward the timeout', async () => {
  const { purchasePro, stored } = createFixture({
    launchPurchase: () => resolveAfter(60_000, { status: 'completed', purchases: [PURCHASE] }),
  });
  const outcome = purchasePro();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('purchased');
  expect(stored.entitlement).toEqual({
    isPro: true,
    productId: PRO_PRODUCT_ID,
    lastCheckedAt: NOW.toISOString(),
  });
});

test('a slow query is unavailable after 15 seconds and opens no payment sheet later', async () => {
  const launchPurchase = jest.fn();
  const onOutcome = jest.fn();
  void createFixture({ fetchProduct: () => resolveAfter(20_000, PRODUCT), launchPurchase })
    .purchasePro()
    .then(onOutcome);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onOutcome).toHaveBeenCalledWith('unavailable');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(launchPurchase).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', { status: 'cancelled', purchases: [] }],
  ['pending', { status: 'pending', purchases: [] }],
  [
    'pending',
    {
      status: 'completed',
      purchases: [{ ...PURCHASE, state: 'pending', unacknowledgedToken: 'token' }],
    },
  ],
  ['unavailable', { status: 'completed', purchases: [{ ...PURCHASE, state: 'unverified' }] }],
  ['unavailable', { status: 'completed', purchases: [{ ...PURCHASE, productId: 'other' }] }],
])('the outcome %s for %j grants nothing', async (expected, result) => {
  const { purchasePro, stored, nativeModule } = createFixture({
    launchPurchase: async () => result,
  });
  expect(await purchasePro()).toBe(expected);
  expect(stored.entitlement).toEqual({ isPro: false });
  expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
});

test('an already owned subscription is queried, granted and acknowledged', async () => {
  const { purchasePro, nativeModule } = createFixture({
    launchPurchase: async () => ({ status: 'ownership_changed', purchases: [] }),
    queryPurchases: async () => [{ ...PURCHASE, unacknowledgedToken: 'token' }],
  });
  expect(await purchasePro()).toBe('purchased');
  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
});

test.each([false, true])(
  'without the native module the store is unavailable and isPro stays %s',
  async (isPro) => {
    const { purchasePro, restorePro, refreshEntitlement, stored } = createFixture(null, isPro);
    await refreshEntitlement();
    expect([await purchasePro(), await restorePro()]).toEqual(['unavailable', 'unavailable']);
    expect(stored.entitlement).toEqual({ isPro });
  },
);

test.each([
  ['a reachable store', false, {}],
  ['a failed query', true, { queryPurchases: rejectRequest }],
  ['an empty offline cache', true, { fetchProduct: rejectRequest }],
])('no purchase from %s leaves isPro %s', async (_description, expected, overrides) => {
  const { refreshEntitlement, stored } = createFixture(overrides, true);
  await refreshEntitlement();
  expect(stored.entitlement.isPro).toBe(expected);
});

test('a stale query does not overwrite a purchase that completed meanwhile', async () => {
  const { refreshEntitlement, purchasePro, stored } = createFixture({
    queryPurchases: () => resolveAfter(5000, []),
  });
  void refreshEntitlement();
  await purchasePro();
  await jest.advanceTimersByTimeAsync(5000);
  expect(stored.entitlement.isPro).toBe(true);
});

test('restore waits for the sign-in sheet, then queries', async () => {
  const outcome = createFixture({
    synchronizePurchases: () => resolveAfter(40_000),
    queryPurchases: async () => [PURCHASE],
  }).restorePro();
  await jest.advanceTimersByTimeAsync(40_000);
  expect(await outcome).toBe('restored');
});
