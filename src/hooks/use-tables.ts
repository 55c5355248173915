import { use } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import { ScreenTablesContext } from '@/context/screen-tables';
import type { Tables } from '@/domain';

export function useTables(): Tables {
  const { records } = useRuntime();
  return useStore(use(ScreenTablesContext) ?? records.state, (state) => state.tables);
}
