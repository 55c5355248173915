import { use } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import { TablesOverrideContext } from '@/context/tables-override';
import type { Tables } from '@/domain';

export function useTables(): Tables {
  const override = use(TablesOverrideContext);
  return useStore(useRuntime().records.state, (state) => override?.getTables() ?? state.tables);
}
