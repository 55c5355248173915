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

export function isFreeLimitReached(tables: Tables, freeLimit: FreeLimit): boolean {
  const { activeCount, limit } = getUsage(tables, freeLimit);
  return !tables.entitlement.isPro && activeCount >= limit;
}

export function assertBelowFreeLimit(tables: Tables, freeLimit: FreeLimit): void {
  if (isFreeLimitReached(tables, freeLimit)) {
    throw new DomainError(freeLimit, 'Free-tier limit reached', getUsage(tables, freeLimit));
  }
}
