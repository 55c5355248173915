import { router, type Href } from 'expo-router';

import { useRuntime } from '@/context/runtime';
import { isFreeLimitReached, type FreeLimit } from '@/domain';

export function usePaywall() {
  const { overlays, records } = useRuntime();

  /** `addedCount` is the number of records that `resumeAction` would add. */
  function openPaywall(
    reason: FreeLimit | 'custom_period',
    resumeAction: () => void,
    addedCount?: number,
  ): void {
    overlays.state.setState({ interruptedAction: resumeAction });
    router.push({ pathname: '/pro', params: { reason, addedCount } });
  }

  /** Opens the paywall first when the free tier would refuse the editor's save. */
  function openLimitedEditor(
    freeLimit: FreeLimit,
    href: Href,
    method: 'push' | 'replace' = 'push',
  ): void {
    const openEditor = () => router[method](href);
    if (isFreeLimitReached(records.getTables(), freeLimit)) openPaywall(freeLimit, openEditor);
    else openEditor();
  }

  return { openPaywall, openLimitedEditor };
}
