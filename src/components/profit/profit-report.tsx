import { router } from 'expo-router';

import {
  calculateMarginPercent,
  calculateProfit,
  calculateProfitByChannel,
  calculateProfitByRecipe,
  calculateStockValue,
  getRow,
  type SalesProfit,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { usePeriodSelection, type PeriodChoice } from '@/hooks/use-period-selection';
import { useTables } from '@/hooks/use-tables';
import { filterByPeriod, type Period } from '@/lib/calendar';
import { CHANNEL_LABELS } from '@/messages/labels';
import { formatMargin, formatPeriod, joinCaption } from '@/messages/phrases';

import { CategoryBreakdown } from '../expenses/category-breakdown';
import { FigureCard, ItemGroup, ListItem, ScrollScreen, Section, ValueRow } from '../ui';
import { EstimateNotes } from './estimate-notes';
import { PeriodControl } from './period-control';
import { listProfitParts } from './profit-parts';

export function ProfitReport(props: { initialChoice?: PeriodChoice; initialPeriod?: Period }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const selection = usePeriodSelection({ ...props, isCustomAllowed: tables.entitlement.isPro });
  const { period } = selection;
  const estimate = calculateProfit(tables, period);
  const recipeTotals = calculateProfitByRecipe(tables, period);
  const stockValue = calculateStockValue(tables, useToday());

  const renderBreakdownItem = (
    title: string,
    totals: SalesProfit & { key: string; unitCount: number },
    filterName: 'recipeId' | 'channel',
  ) => (
    <ListItem
      key={totals.key}
      title={title}
      caption={`${totals.unitCount} sold for ${formatCurrency(totals.revenue)}`}
      value={formatCurrency(totals.profit)}
      valueColor={totals.profit < 0 ? 'danger' : 'text'}
      valueCaption={formatMargin(calculateMarginPercent(totals))}
      onPress={() =>
        router.push({ pathname: '/sales', params: { ...period, [filterName]: totals.key } })
      }
    />
  );

  return (
    <ScrollScreen title="Profit report">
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
      {recipeTotals.length > 0 && (
        <>
          <Section title="By recipe" value="Profit before expenses">
            <ItemGroup>
              {recipeTotals.map((totals) =>
                renderBreakdownItem(getRow(tables, 'recipes', totals.key).name, totals, 'recipeId'),
              )}
            </ItemGroup>
          </Section>
          <Section title="By channel" value="Profit before expenses">
            <ItemGroup>
              {calculateProfitByChannel(tables, period).map((totals) =>
                renderBreakdownItem(CHANNEL_LABELS[totals.key], totals, 'channel'),
              )}
            </ItemGroup>
          </Section>
        </>
      )}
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
