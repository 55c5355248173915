import { router } from 'expo-router';

import {
  calculateMarginPercent,
  calculateProfit,
  calculateProfitByChannel,
  calculateProfitByOutlet,
  calculateProfitByRecipe,
  calculateStockValue,
  findRow,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { usePeriodSelection, type PeriodChoice } from '@/hooks/use-period-selection';
import { useTables } from '@/hooks/use-tables';
import { filterByPeriod, type Period } from '@/lib/calendar';
import { CHANNEL_LABELS, NO_OUTLET_LABEL, OTHER_AMOUNTS_LABEL } from '@/messages/labels';
import { formatMargin, formatPeriod, joinCaption } from '@/messages/phrases';

import { CategoryBreakdown } from '../expenses/category-breakdown';
import { FigureCard, ItemGroup, ScrollScreen, Section, TextButton, ValueRow } from '../ui';
import { EstimateNotes } from './estimate-notes';
import { PeriodControl } from './period-control';
import { ProfitBreakdown } from './profit-breakdown';
import { listProfitParts } from './profit-parts';

export function ProfitReport(props: { initialChoice?: PeriodChoice; initialPeriod?: Period }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const selection = usePeriodSelection({ ...props, isCustomAllowed: tables.entitlement.isPro });
  const { period } = selection;
  const estimate = calculateProfit(tables, period);

  const stockValue = calculateStockValue(tables, useToday());

  return (
    <ScrollScreen
      title="Profit report"
      headerActions={<TextButton label="Years" onPress={() => router.push('/report/year')} />}
    >
      <PeriodControl selection={selection} />
      <FigureCard
        label="Estimated profit"
        value={formatCurrency(estimate.profit)}
        color={estimate.profit < 0 ? 'danger' : 'primary'}
        caption={joinCaption(formatPeriod(period), formatMargin(calculateMarginPercent(estimate)))}
      />
      <ItemGroup>
        {listProfitParts(estimate, period).map(({ amount, ...part }) => (
          <ValueRow key={part.title} {...part} value={formatCurrency(amount)} />
        ))}
      </ItemGroup>
      <EstimateNotes estimate={estimate} period={period} />
      <ProfitBreakdown
        title="By recipe"
        note="Profit before expenses"
        groups={calculateProfitByRecipe(tables, period)}
        getLabel={({ key }) => findRow(tables, 'recipes', key)?.name ?? OTHER_AMOUNTS_LABEL}
        getFilter={({ key }) => ({ ...period, recipeId: key })}
      />
      <ProfitBreakdown
        title="By market or shop"
        note="After its expenses"
        groups={tables.outlets.length > 0 ? calculateProfitByOutlet(tables, period) : []}
        getLabel={({ key }) => findRow(tables, 'outlets', key)?.name ?? NO_OUTLET_LABEL}
        getFilter={({ key }) => ({ ...period, outletId: key })}
      />
      <ProfitBreakdown
        title="By channel"
        note="Profit before expenses"
        groups={calculateProfitByChannel(tables, period)}
        getLabel={({ key }) => CHANNEL_LABELS[key]}
        getFilter={({ key }) => ({ ...period, channel: key })}
      />
      {estimate.expenses > 0 && (
        <Section title="Expenses by category">
          <CategoryBreakdown
            expenses={filterByPeriod(tables.expenses, period)}
            onSelect={(category) =>
              router.push({ pathname: '/expenses', params: { ...period, category } })
            }
          />
        </Section>
      )}
      <Section title="Stock value today" value="At cost">
        <ItemGroup>
          <ValueRow
            title="Materials"
            value={formatCurrency(stockValue.materials.total)}
            onPress={() => router.push('/report/stock')}
          />
          <ValueRow
            title="Finished candles"
            value={formatCurrency(stockValue.candles.total)}
            onPress={() => router.push('/report/stock')}
          />
        </ItemGroup>
      </Section>
    </ScrollScreen>
  );
}
