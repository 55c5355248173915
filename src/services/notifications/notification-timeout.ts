import { rejectAfterTimeout } from '@/lib/timeout';

const NOTIFICATION_TIMEOUT_MS = 10_000;

/** For every notification call but the permission prompt, which waits for the user. */
export function applyNotificationTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(call, NOTIFICATION_TIMEOUT_MS);
}
