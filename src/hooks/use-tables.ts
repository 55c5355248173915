import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import type { Tables } from '@/domain';

export function useTables(): Tables {
  return useStore(useRuntime().records.state, (state) => state.tables);
}
