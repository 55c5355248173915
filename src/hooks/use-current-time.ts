import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import { getDatePart, type IsoDate, type LocalDateTime } from '@/lib/calendar';

export function useNow(): LocalDateTime {
  return useStore(useRuntime().currentTime);
}

export function useToday(): IsoDate {
  return useStore(useRuntime().currentTime, getDatePart);
}
