import { router, type Href } from 'expo-router';

import { isFreeLimitReached, type FreeLimit, type Tables } from '@/domain';
import { PRO_REASON_MESSAGES } from '@/messages/error-messages';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(reason: keyof typeof PRO_REASON_MESSAGES): void {
  router.push({ pathname: '/pro', params: { reason } });
}

/** Opens the paywall instead of an editor whose save the free tier would refuse. */
export function openLimitedEditor(
  tables: Tables,
  freeLimit: FreeLimit,
  href: Href,
  method: 'push' | 'replace' = 'push',
): void {
  if (isFreeLimitReached(tables, freeLimit)) openPaywall(freeLimit);
  else router[method](href);
}
