import { router } from 'expo-router';
import { memo, useMemo } from 'react';

import { SPACING } from '@/constants/theme';
import { calculateProfit, hasRecords } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { usePeriodSelection } from '@/hooks/use-period-selection';
import { useTables } from '@/hooks/use-tables';
import type { IsoDate } from '@/lib/calendar';
import { ESTIMATE_DISCLAIMER } from '@/messages/labels';

import { BackupNotice } from '../backup/backup-notice';
import { SeriesClockNotice } from '../expenses/series-clock-notice';
import { NO_MATERIALS } from '../inventory/material-list';
import { EstimateNotes } from '../profit/estimate-notes';
import { PeriodControl } from '../profit/period-control';
import { AppText, EmptyView, ItemGroup, ScrollScreen, ValueRow } from '../ui';
import { AttentionLists } from './attention-lists';
import { NextStep } from './next-step';
import { ProfitChart } from './profit-chart';
import { ShortcutRow } from './shortcut-row';
import { StockChangeNotice } from './stock-change-notice';
import { SummaryCard } from './summary-card';

/** Memoized, so that switching between periods that end today does not render it. */
const DashboardDetails = memo(function DashboardDetails({ endDate }: { endDate: IsoDate }) {
  return (
    <>
      <ShortcutRow />
      <BackupNotice />
      <NextStep />
      <ProfitChart endDate={endDate} />
      <AttentionLists />
    </>
  );
});

/** Memoized, because the navigator renders a route again whenever its focus changes. */
export const DashboardOverview = memo(function DashboardOverview() {
  const tables = useTables();
  const selection = usePeriodSelection({ isCustomAllowed: tables.entitlement.isPro });
  const { choice, period } = selection;
  const today = useToday();
  const estimate = useMemo(() => calculateProfit(tables, period), [tables, period]);
  return (
    <ScrollScreen
      title="Pourbook"
      placement="tab"
      footer={
        <AppText
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={{ padding: SPACING.xs }}
        >
          {ESTIMATE_DISCLAIMER}
        </AppText>
      }
    >
      <StockChangeNotice />
      <SeriesClockNotice />
      <PeriodControl selection={selection} />
      <SummaryCard
        estimate={estimate}
        period={period}
        onOpenReport={() => router.push({ pathname: '/report', params: { choice, ...period } })}
      />
      {hasRecords(tables) ? (
        <>
          <EstimateNotes estimate={estimate} period={period} />
          <DashboardDetails endDate={period.endDate < today ? period.endDate : today} />
        </>
      ) : (
        <>
          <EmptyView {...NO_MATERIALS} />
          <ItemGroup>
            <ValueRow
              title="Calculator: what to weigh"
              onPress={() => router.push('/calculator')}
            />
            <ValueRow
              title="Choose your currency and units"
              onPress={() => router.push('/settings')}
            />
            <ValueRow title="New phone? Restore a backup" onPress={() => router.push('/backup')} />
          </ItemGroup>
        </>
      )}
    </ScrollScreen>
  );
});
