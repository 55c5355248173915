import { createContext } from 'react';

import type { Tables } from '@/domain';

/** Lets one screen keep reading earlier tables, so that it does not change while it closes. */
export function createTablesOverride() {
  let overridingTables: Tables | undefined;
  return {
    getTables: () => overridingTables,
    setTables(tables: Tables | undefined) {
      overridingTables = tables;
    },
  };
}

export const TablesOverrideContext = createContext<
  ReturnType<typeof createTablesOverride> | undefined
>(undefined);
