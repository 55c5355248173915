import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Tables } from '@/domain';

/** One screen's copy of the tables. While `isFrozen` it ignores writes, so that it does not change as it closes. */
export function createScreenTablesStore(tables: Tables) {
  return createStore(() => ({ tables, isFrozen: false }));
}

export const ScreenTablesContext = createContext<
  ReturnType<typeof createScreenTablesStore> | undefined
>(undefined);
