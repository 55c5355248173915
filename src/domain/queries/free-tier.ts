import { FREE_RECIPE_LIMIT, FREE_REMINDER_LIMIT } from '@/constants/limits';

import { DomainError } from '../schemas/errors';
import type { Tables } from '../schemas/tables';
import { selectPendingReminders } from './reminders';

export type FreeLimit = 'recipe_limit' | 'reminder_limit';

function getUsage(tables: Tables, freeLimit: FreeLimit) {
  return freeLimit === 'recipe_limit'
    ? {
        activeCount: tables.recipes.filter((recipe) => !recipe.archived).length,
        limit: FREE_RECIPE_LIMIT,
      }
    : {
        activeCount: selectPendingReminders(tables.reminders).length,
        limit: FREE_REMINDER_LIMIT,
      };
}

/** Returns how many records must be archived or finished before `addedCount` more fit. */
export function countExcessRecords(tables: Tables, freeLimit: FreeLimit, addedCount = 1): number {
  const { activeCount, limit } = getUsage(tables, freeLimit);
  return tables.entitlement.isPro ? 0 : Math.max(activeCount + addedCount - limit, 0);
}

export function isFreeLimitReached(tables: Tables, freeLimit: FreeLimit): boolean {
  return countExcessRecords(tables, freeLimit) > 0;
}

export function assertBelowFreeLimit(tables: Tables, freeLimit: FreeLimit, addedCount = 1): void {
  const excessCount = countExcessRecords(tables, freeLimit, addedCount);
  if (excessCount > 0)
    throw new DomainError(freeLimit, 'Free-tier limit exceeded', { addedCount, excessCount });
}
