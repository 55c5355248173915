import { useMemo, useState } from 'react';

import { getMonthPeriod, getPresetPeriod, type Period, type PeriodPreset } from '@/lib/calendar';

import { useToday } from './use-current-time';
import { usePaywall } from './use-paywall';

export type PeriodChoice = PeriodPreset | 'custom';

interface SelectionOptions {
  initialChoice?: PeriodChoice;
  initialPeriod?: Period;
  isCustomAllowed: boolean;
}

export function usePeriodSelection({
  initialChoice = 'this_month',
  initialPeriod,
  isCustomAllowed,
}: SelectionOptions) {
  const today = useToday();
  const { openPaywall } = usePaywall();
  const [storedChoice, setChoice] = useState(initialChoice);
  const [customPeriod, setCustomPeriod] = useState(
    initialPeriod ?? { ...getMonthPeriod(today), endDate: today },
  );
  const choice = storedChoice === 'custom' && !isCustomAllowed ? 'this_month' : storedChoice;
  const period = useMemo(
    () => (choice === 'custom' ? customPeriod : getPresetPeriod(choice, today)),
    [choice, customPeriod, today],
  );
  const selectChoice = (selected: PeriodChoice) =>
    selected === 'custom' && !isCustomAllowed
      ? openPaywall('custom_period', () => setChoice(selected))
      : setChoice(selected);
  return {
    choice,
    period,
    isReversed: period.endDate < period.startDate,
    selectChoice,
    setCustomPeriod,
  };
}
