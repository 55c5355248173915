import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import type { Settings } from '@/domain';
import { memoizeByIdentity } from '@/lib/memoize';
import { createNumberFormatter, type NumberFormatter } from '@/lib/number-format';
import { deviceLocale } from '@/services/device-locale';

const getFormatter = memoizeByIdentity((settings: Settings) =>
  createNumberFormatter({ ...deviceLocale, ...settings }),
);

export function useFormatter(): NumberFormatter {
  return getFormatter(useStore(useRuntime().records.state, (state) => state.tables.settings));
}
