import { PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from '@/constants/billing';
import type { Entitlement } from '@/domain';
import { logFailure } from '@/lib/logging';
import { rejectAfterTimeout } from '@/lib/timeout';

import type { Billing, PurchaseResult } from '../types';

export type SubscriptionOutcome = PurchaseResult['outcome'] | 'restored' | 'not_subscribed';

interface EntitlementStorage {
  getEntitlement(): Entitlement;
  storeEntitlement(entitlement: Entitlement): void;
}

/** Resolves to `undefined` when the store fails. */
function catchStoreFailure<Result>(request: Promise<Result>): Promise<Result | undefined> {
  return request.catch((error: unknown) => {
    logFailure('Store request', error);
    return undefined;
  });
}

/** A store failure keeps the stored entitlement. Methods reject only when storing it fails. */
export function createSubscriptionController(
  billing: Billing,
  { getEntitlement, storeEntitlement }: EntitlementStorage,
) {
  const runQuery = <Result>(query: Promise<Result>) =>
    catchStoreFailure(rejectAfterTimeout(query, STORE_TIMEOUT_MS));
  const fetchProduct = () => runQuery(billing.fetchStoreProduct(PRO_PRODUCT_ID));

  async function refreshEntitlement(): Promise<void> {
    const stored = getEntitlement();
    const status = await runQuery(billing.getStatus());
    if (!status) return;
    // Offline, an unsynchronized store cache looks like "no purchase", so a downgrade needs a
    // reachable store. It must also not overwrite a purchase that completed during the query.
    if (!status.isPro && ((stored.isPro && !(await fetchProduct())) || getEntitlement() !== stored))
      return;
    storeEntitlement(status);
  }

  async function purchasePro(): Promise<SubscriptionOutcome> {
    const result =
      (await fetchProduct()) && (await catchStoreFailure(billing.purchase(PRO_PRODUCT_ID)));
    if (result?.outcome === 'purchased') storeEntitlement(result.entitlement);
    return result?.outcome ?? 'unavailable';
  }

  async function restorePro(): Promise<SubscriptionOutcome> {
    const entitlement = (await fetchProduct()) && (await catchStoreFailure(billing.restore()));
    if (!entitlement) return 'unavailable';
    storeEntitlement(entitlement);
    return entitlement.isPro ? 'restored' : 'not_subscribed';
  }

  return { fetchProduct, refreshEntitlement, purchasePro, restorePro };
}
