import { createStore } from 'zustand/vanilla';

import { PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from '@/constants/billing';
import type { Entitlement } from '@/domain';
import { logFailure } from '@/lib/logging';
import { rejectAfterTimeout } from '@/lib/timeout';

import type { Billing, PurchaseResult, StoreStatus } from '../types';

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
  const state = createStore(() => ({ isPending: false }));
  const runQuery = <Result>(query: Promise<Result>) =>
    catchStoreFailure(rejectAfterTimeout(query, STORE_TIMEOUT_MS));
  const fetchProduct = () => runQuery(billing.fetchStoreProduct(PRO_PRODUCT_ID));

  function applyStatus({ entitlement, isPending }: StoreStatus): void {
    state.setState({ isPending: isPending && !entitlement.isPro });
    storeEntitlement(entitlement);
  }

  async function refreshEntitlement(): Promise<void> {
    const stored = getEntitlement();
    const status = await runQuery(billing.getStatus());
    if (!status) return;
    // Offline, an unsynchronized store cache looks like "no purchase", so a downgrade needs a
    // reachable store. It must also not overwrite a purchase that completed during the query.
    if (
      !status.entitlement.isPro &&
      ((stored.isPro && !(await fetchProduct())) || getEntitlement() !== stored)
    )
      return;
    // StoreKit does not list a purchase that awaits approval, so its absence clears nothing.
    applyStatus({ ...status, isPending: status.isPending || state.getState().isPending });
  }

  async function purchasePro(): Promise<SubscriptionOutcome> {
    const result =
      (await fetchProduct()) && (await catchStoreFailure(billing.purchase(PRO_PRODUCT_ID)));
    if (result?.outcome === 'purchased') applyStatus({ ...result, isPending: false });
    if (result?.outcome === 'pending') state.setState({ isPending: !getEntitlement().isPro });
    return result?.outcome ?? 'unavailable';
  }

  async function restorePro(): Promise<SubscriptionOutcome> {
    const status = (await fetchProduct()) && (await catchStoreFailure(billing.restore()));
    if (!status) return 'unavailable';
    if (status === 'cancelled') return status;
    applyStatus(status);
    if (status.entitlement.isPro) return 'restored';
    return status.isPending ? 'pending' : 'not_subscribed';
  }

  return { state, fetchProduct, refreshEntitlement, purchasePro, restorePro };
}
