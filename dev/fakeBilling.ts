import { PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from '@/constants/billing';
import type { Billing, Clock } from '@/services/types';

/** `delay` slows every query; `slow_payment` slows only the payment sheet. */
export const BILLING_MODES = [
  'succeed',
  'cancel',
  'fail',
  'delay',
  'slow_payment',
  'pending',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const DELAY_MS = STORE_TIMEOUT_MS + 5000;

/** A store that reads its behavior from, and records the subscription in, the mutable `state`. */
export function createFakeBilling(state: { billing: BillingMode; isPro: boolean }, clock: Clock) {
  const listeners = new Set<() => void>();
  const waitForDelay = () => new Promise((resolve) => setTimeout(resolve, DELAY_MS));

  async function connectToStore() {
    const isOffline = typeof navigator !== 'undefined' && navigator.onLine === false;
    if (state.billing === 'fail' || isOffline)
      throw new Error(`Store is unavailable (billing=${state.billing}, isOffline=${isOffline})`);
    if (state.billing === 'delay') await waitForDelay();
  }

  async function getStatus() {
    await connectToStore();
    return {
      isPro: state.isPro,
      productId: state.isPro ? PRO_PRODUCT_ID : undefined,
      lastCheckedAt: clock.getNow().toISOString(),
    };
  }

  const billing: Billing = {
    getStatus,
    restore: getStatus,
    async fetchStoreProduct(productId) {
      await connectToStore();
      return {
        productId,
        displayName: 'Pourbook Pro',
        displayPrice: '$19.99',
        billingPeriod: 'P1Y',
      };
    },
    async purchase() {
      await connectToStore();
      if (state.billing === 'cancel') return { outcome: 'cancelled' };
      if (state.billing === 'pending') return { outcome: 'pending' };
      if (state.billing === 'slow_payment') await waitForDelay();
      state.isPro = true;
      return { outcome: 'purchased', entitlement: await getStatus() };
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  /** Approves a pending purchase or lapses the subscription, outside the app. */
  function setSubscribed(isPro: boolean) {
    state.isPro = isPro;
    for (const listener of listeners) listener();
  }

  return { ...billing, setSubscribed };
}
