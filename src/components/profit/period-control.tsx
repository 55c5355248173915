import { useMemo, useState } from 'react';

import { openPaywall } from '@/hooks/navigation';
import { useToday } from '@/hooks/use-current-time';
import { getMonthPeriod, getPresetPeriod, type Period, type PeriodPreset } from '@/lib/calendar';

import { DateBox, FieldRow, SegmentedControl } from '../ui';

export type PeriodChoice = PeriodPreset | 'custom';

export const PROFIT_PERIOD_CHOICES = ['this_month', 'last_30_days', 'this_year', 'custom'] as const;

const CHOICE_LABELS: Record<PeriodChoice, string> = {
  this_month: 'This month',
  last_30_days: 'Last 30 days',
  this_year: 'This year',
  all_time: 'All time',
  custom: 'Custom',
};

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
    selected === 'custom' && !isCustomAllowed ? openPaywall('custom_period') : setChoice(selected);
  return {
    choice,
    period,
    isReversed: period.endDate < period.startDate,
    selectChoice,
    setCustomPeriod,
  };
}

export function PeriodControl({
  choices = PROFIT_PERIOD_CHOICES,
  selection,
}: {
  choices?: readonly PeriodChoice[];
  selection: ReturnType<typeof usePeriodSelection>;
}) {
  const { choice, period, isReversed, selectChoice, setCustomPeriod } = selection;
  return (
    <>
      <SegmentedControl
        label="Period"
        options={choices.map((value) => ({ value, label: CHOICE_LABELS[value] }))}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'custom' && (
        <FieldRow>
          <DateBox
            label="From"
            value={period.startDate}
            onChange={(startDate) => setCustomPeriod({ ...period, startDate })}
          />
          <DateBox
            label="To"
            value={period.endDate}
            onChange={(endDate) => setCustomPeriod({ ...period, endDate })}
            error={isReversed ? 'This is before the From date.' : undefined}
          />
        </FieldRow>
      )}
    </>
  );
}
