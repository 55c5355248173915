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
  let isPending = false;
  const waitForDelay = () => new Promise((resolve) => setTimeout(resolve, DELAY_MS));

  async function connectToStore() {
    const isOffline = typeof navigator !== 'undefined' && navigator.onLine === false;
    if (state.billing === 'fail' || isOffline)
      throw new Error(`Store is unavailable (billing=${state.billing}, isOffline=${isOffline})`);
    if (state.billing === 'delay') await waitForDelay();
  }

  async function getStatus() {
    await connectToStore();
    const entitlement = {
      isPro: state.isPro,
      productId: state.isPro ? PRO_PRODUCT_ID : undefined,
      lastCheckedAt: clock.getNow().toISOString(),
    };
    return { entitlement, isPending };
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
      isPending = state.billing === 'pending';
      if (isPending) return { outcome: 'pending' };
      if (state.billing === 'slow_payment') await waitForDelay();
      state.isPro = true;
      return { outcome: 'purchased', entitlement: (await getStatus()).entitlement };
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  /** Approves or declines a pending purchase, or lapses the subscription, outside the app. */
  function setSubscribed(isPro: boolean) {
    state.isPro = isPro;
    isPending = false;
    for (const listener of listeners) listener();
  }

  return { ...billing, setSubscribed };
}
