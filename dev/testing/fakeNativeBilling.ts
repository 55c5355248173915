// The native side of modules/store-billing. Each platform has only its own functions.
import { Platform } from 'react-native';

import { PRO_PRODUCT_ID } from '@/constants/billing';

import { createNativeModule } from './fakeNativeModule';

export const STORE_PRODUCT = {
  productId: PRO_PRODUCT_ID,
  displayName: 'Pro',
  displayPrice: '€9,99',
  billingPeriod: 'P1Y',
};

export const createStorePurchase = (state = 'purchased') => ({
  productId: PRO_PRODUCT_ID,
  state,
  ...(Platform.OS === 'android' && { unacknowledgedToken: 'token' }),
});

export const billingModule = createNativeModule({
  fetchProduct: async () => STORE_PRODUCT,
  queryPurchases: async () => [],
  launchPurchase: async () => ({ status: 'completed', purchases: [createStorePurchase()] }),
  ...Platform.select({
    ios: { synchronizePurchases: async () => 'completed' },
    android: { async acknowledgePurchase() {} },
  }),
});

/** StoreKit reports a pending purchase once; Google Play also lists it in every query. */
export function deferPurchase() {
  const purchases = Platform.OS === 'android' ? [createStorePurchase('pending')] : [];
  const status = Platform.OS === 'android' ? 'completed' : 'pending';
  billingModule.launchPurchase.mockResolvedValue({ status, purchases });
  billingModule.queryPurchases.mockResolvedValue(purchases);
}

/** Activates the subscription outside the app. */
export function approvePurchase() {
  billingModule.queryPurchases.mockResolvedValue([createStorePurchase()]);
  billingModule.emit('onPurchasesChange');
}
