import { Platform } from 'react-native';

import { PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from '@/constants/billing';

import {
  approvePurchase,
  billingModule,
  createStorePurchase,
  deferPurchase,
  STORE_PRODUCT,
} from '../../../dev/testing/fakeNativeBilling';
import { createUnsettledPromise, resolveAfterDelay } from '../../../dev/testing/fakeNativeModule';
import { createStoreBilling } from './store-billing';
import { createSubscriptionController } from './subscription-controller';

const NOW = new Date('2027-01-07T12:00:00Z');
const PURCHASE = createStorePurchase();
const NETWORK_ERROR = new Error('NETWORK_ERROR');

function createFixture({ isPro = false, nativeModule = billingModule } = {}) {
  const stored = { entitlement: { isPro } };
  const controller = createSubscriptionController(
    createStoreBilling(nativeModule, { getNow: () => NOW }),
    {
      getEntitlement: () => stored.entitlement,
      storeEntitlement: (entitlement) => Object.assign(stored, { entitlement }),
    },
  );
  const getFlags = () => ({ isPro: stored.entitlement.isPro, ...controller.state.getState() });
  return { ...controller, stored, getFlags };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test('time in the payment sheet does not count toward the timeout', async () => {
  billingModule.launchPurchase.mockImplementation(() =>
    resolveAfterDelay(60_000, { status: 'completed', purchases: [PURCHASE] }),
  );
  const { purchasePro, stored } = createFixture();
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
  billingModule.fetchProduct.mockImplementation(() => resolveAfterDelay(20_000, STORE_PRODUCT));
  const onOutcome = jest.fn();
  void createFixture().purchasePro().then(onOutcome);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onOutcome).toHaveBeenCalledWith('unavailable');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(billingModule.launchPurchase).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', { status: 'cancelled', purchases: [] }],
  ['unavailable', { status: 'completed', purchases: [createStorePurchase('unverified')] }],
  ['unavailable', { status: 'completed', purchases: [{ ...PURCHASE, productId: 'other' }] }],
])('the outcome %s for %j grants nothing', async (expected, result) => {
  billingModule.launchPurchase.mockResolvedValue(result);
  const { purchasePro, getFlags } = createFixture();
  expect(await purchasePro()).toBe(expected);
  expect(getFlags()).toEqual({ isPro: false, isPending: false });
});

test('an already owned subscription is queried and granted', async () => {
  approvePurchase();
  billingModule.launchPurchase.mockResolvedValue({ status: 'ownership_changed', purchases: [] });
  expect(await createFixture().purchasePro()).toBe('purchased');
});

test.each([false, true])(
  'without the native module the store is unavailable and isPro stays %s',
  async (isPro) => {
    const { purchasePro, restorePro, refreshEntitlement, stored } = createFixture({
      isPro,
      nativeModule: null,
    });
    await refreshEntitlement();
    expect([await purchasePro(), await restorePro()]).toEqual(['unavailable', 'unavailable']);
    expect(stored.entitlement).toEqual({ isPro });
  },
);

test.each([
  ['a reachable store', false, undefined],
  ['a failed query', true, 'queryPurchases'],
  ['an empty offline cache', true, 'fetchProduct'],
])('no purchase from %s leaves isPro %s', async (_description, expected, failingMethod) => {
  if (failingMethod) billingModule[failingMethod].mockRejectedValue(NETWORK_ERROR);
  const { refreshEntitlement, stored } = createFixture({ isPro: true });
  await refreshEntitlement();
  expect(stored.entitlement.isPro).toBe(expected);
});

test('a stale query does not overwrite a purchase that completed meanwhile', async () => {
  billingModule.queryPurchases.mockImplementation(() =>
    resolveAfterDelay(5000, [createStorePurchase('pending')]),
  );
  const { refreshEntitlement, purchasePro, getFlags } = createFixture();
  void refreshEntitlement();
  await purchasePro();
  await jest.advanceTimersByTimeAsync(5000);
  expect(getFlags()).toEqual({ isPro: true, isPending: false });
});

test('restore keeps Pro when its query hangs', async () => {
  billingModule.queryPurchases.mockImplementation(createUnsettledPromise);
  const { restorePro, stored } = createFixture({ isPro: true });
  const outcome = restorePro();
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
  expect([await outcome, stored.entitlement.isPro]).toEqual(['unavailable', true]);
});

describe('a pending purchase', () => {
  let fixture;
  beforeEach(async () => {
    deferPurchase();
    fixture = createFixture();
    expect(await fixture.purchasePro()).toBe('pending');
  });

  test('stays pending through a refresh and a failed restore', async () => {
    await fixture.refreshEntitlement();
    billingModule.queryPurchases.mockRejectedValue(NETWORK_ERROR);
    expect(await fixture.restorePro()).toBe('unavailable');
    expect(fixture.getFlags()).toEqual({ isPro: false, isPending: true });
  });

  test.each(['refreshEntitlement', 'restorePro', 'purchasePro'])(
    'ends when %s grants Pro',
    async (method) => {
      approvePurchase();
      billingModule.launchPurchase.mockResolvedValue({
        status: 'completed',
        purchases: [PURCHASE],
      });
      await fixture[method]();
      expect(fixture.getFlags()).toEqual({ isPro: true, isPending: false });
    },
  );

  test('ends when restore finds no purchase', async () => {
    billingModule.queryPurchases.mockResolvedValue([]);
    expect(await fixture.restorePro()).toBe('not_subscribed');
    expect(fixture.getFlags()).toEqual({ isPro: false, isPending: false });
  });
});

if (Platform.OS === 'android')
  describe('Google Play', () => {
    test.each([
      ['refreshEntitlement', undefined],
      ['restorePro', 'pending'],
    ])('reports a pending purchase to %s after a launch', async (method, expected) => {
      deferPurchase();
      const fixture = createFixture();
      expect(await fixture[method]()).toBe(expected);
      expect(fixture.getFlags()).toEqual({ isPro: false, isPending: true });
      expect(billingModule.acknowledgePurchase).not.toHaveBeenCalled();
    });

    test('gets a failed acknowledgement again at the next query', async () => {
      billingModule.acknowledgePurchase.mockRejectedValueOnce(NETWORK_ERROR);
      const { purchasePro, refreshEntitlement } = createFixture();
      expect(await purchasePro()).toBe('purchased');
      billingModule.queryPurchases.mockResolvedValue([PURCHASE]);
      await refreshEntitlement();
      expect(billingModule.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
    });
  });

if (Platform.OS === 'ios')
  describe('App Store sign-in', () => {
    test('has no timeout', async () => {
      billingModule.synchronizePurchases.mockImplementation(() =>
        resolveAfterDelay(40_000, 'completed').finally(approvePurchase),
      );
      const outcome = createFixture().restorePro();
      await jest.advanceTimersByTimeAsync(40_000);
      expect(await outcome).toBe('restored');
    });

    test.each([false, true])('that is cancelled leaves isPro %s', async (isPro) => {
      billingModule.synchronizePurchases.mockResolvedValue('cancelled');
      const { restorePro, stored } = createFixture({ isPro });
      expect([await restorePro(), stored.entitlement]).toEqual(['cancelled', { isPro }]);
    });

    test('that fails still accepts a cached subscription', async () => {
      approvePurchase();
      billingModule.synchronizePurchases.mockRejectedValue(NETWORK_ERROR);
      expect(await createFixture().restorePro()).toBe('restored');
    });

    test('that fails does not downgrade', async () => {
      billingModule.synchronizePurchases.mockRejectedValue(NETWORK_ERROR);
      const { restorePro, stored } = createFixture({ isPro: true });
      expect([await restorePro(), stored.entitlement.isPro]).toEqual(['unavailable', true]);
    });
  });
