import type { PeriodChoice, usePeriodSelection } from '@/hooks/use-period-selection';

import { DateBox, FieldRow, SegmentedControl } from '../ui';

export const PROFIT_PERIOD_CHOICES = ['this_month', 'last_30_days', 'this_year', 'custom'] as const;

const CHOICE_LABELS: Record<PeriodChoice, string> = {
  this_month: 'This month',
  last_30_days: 'Last 30 days',
  this_year: 'This year',
  all_time: 'All time',
  custom: 'Custom',
};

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
