import * as z from 'zod/mini';

import { PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from '@/constants/billing';
import { logFailure } from '@/lib/logging';
import { rejectAfterTimeout } from '@/lib/timeout';

import type { Billing, Clock, StoreStatus } from '../types';

interface NativePurchase {
  productId: string;
  state: 'purchased' | 'pending' | 'unverified';
  /** Android only. */
  unacknowledgedToken?: string | null;
}

/** The interface of `modules/store-billing`. Store errors arrive as rejections. */
export interface StoreBillingModule {
  fetchProduct(productId: string): Promise<unknown>;
  queryPurchases(): Promise<NativePurchase[]>;
  launchPurchase(productId: string): Promise<{
    status: 'completed' | 'pending' | 'cancelled' | 'ownership_changed';
    purchases: NativePurchase[];
  }>;
  /** Android only. */
  acknowledgePurchase?(token: string): Promise<void>;
  /** iOS only. Can show the store's sign-in sheet. */
  synchronizePurchases?(): Promise<'completed' | 'cancelled'>;
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}

const storeProductSchema = z.object({
  productId: z.string(),
  displayName: z.string(),
  displayPrice: z.string(),
  billingPeriod: z.string().check(z.regex(/^P\d+[DWMY]$/)),
});

/** `nativeModule` is null in a build that lacks the module; the store is then unavailable. */
export function createStoreBilling(nativeModule: StoreBillingModule | null, clock: Clock): Billing {
  function getModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('Native module StoreBilling is not linked');
    return nativeModule;
  }

  function hasProPurchase(purchases: NativePurchase[], state: NativePurchase['state']): boolean {
    return purchases.some(
      (purchase) => purchase.productId === PRO_PRODUCT_ID && purchase.state === state,
    );
  }

  function processPurchases(purchases: NativePurchase[]): StoreStatus {
    // Google Play refunds a purchase left unacknowledged for three days. Each query retries.
    for (const { state, unacknowledgedToken } of purchases) {
      if (state !== 'purchased' || !unacknowledgedToken) continue;
      getModule()
        .acknowledgePurchase?.(unacknowledgedToken)
        .catch((error: unknown) => logFailure('acknowledgePurchase', error));
    }
    const isPro = hasProPurchase(purchases, 'purchased');
    return {
      entitlement: {
        isPro,
        productId: isPro ? PRO_PRODUCT_ID : undefined,
        lastCheckedAt: clock.getNow().toISOString(),
      },
      isPending: hasProPurchase(purchases, 'pending'),
    };
  }

  const queryPurchases = () => rejectAfterTimeout(getModule().queryPurchases(), STORE_TIMEOUT_MS);
  const getStatus = async () => processPurchases(await queryPurchases());

  return {
    getStatus,

    fetchStoreProduct: async (productId) =>
      storeProductSchema.parse(await getModule().fetchProduct(productId)),

    async purchase(productId) {
      const { status, purchases: reported } = await getModule().launchPurchase(productId);
      if (status === 'cancelled' || status === 'pending') return { outcome: status };
      const purchases = status === 'ownership_changed' ? await queryPurchases() : reported;
      const { entitlement, isPending } = processPurchases(purchases);
      if (entitlement.isPro) return { outcome: 'purchased', entitlement };
      return { outcome: isPending ? 'pending' : 'unavailable' };
    },

    async restore() {
      try {
        if ((await getModule().synchronizePurchases?.()) === 'cancelled') return 'cancelled';
      } catch (error) {
        // An unsynchronized cache can confirm a subscription, but not its absence.
        const status = await getStatus();
        if (status.entitlement.isPro) return status;
        throw error;
      }
      return getStatus();
    },

    subscribeToChanges(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChange', listener);
      return () => subscription?.remove();
    },
  };
}
