import { router } from 'expo-router';
import { useState } from 'react';

import { summarizeSalesDay } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate, type IsoDate } from '@/lib/calendar';
import { EXPENSE_CATEGORY_LABELS } from '@/messages/labels';
import { formatCount, truncateNote } from '@/messages/phrases';

import { OutletFilter } from '../outlets/outlet-filter';
import { DeductionList } from '../profit/deduction-list';
import { ActionBar, Button, FigureCard, ItemGroup, ScrollScreen, Section, ValueRow } from '../ui';

export function SalesDay({ date, initialOutletId }: { date: IsoDate; initialOutletId?: string }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const [outletId, setOutletId] = useState(initialOutletId);
  const day = summarizeSalesDay(tables, date, outletId);
  const { cashTakings, cardTakings, takings } = day;
  return (
    <ScrollScreen
      title={formatDate(date, 'ddd D MMM YYYY')}
      footer={
        <ActionBar>
          <Button
            label="Add booth fee"
            isFlexible
            onPress={() =>
              router.push({
                pathname: '/expenses/new',
                params: { category: 'booth_fee', date, outletId },
              })
            }
          />
        </ActionBar>
      }
    >
      <OutletFilter outlets={tables.outlets} outletId={outletId} onChange={setOutletId} />
      <FigureCard
        label="What is left"
        value={formatCurrency(day.netProfit)}
        color={day.netProfit < 0 ? 'danger' : 'primary'}
        caption={`${formatCount(day.unitCount, 'candle')} in ${formatCount(day.saleCount, 'sale')}`}
      />
      <DeductionList
        additions={
          cashTakings || cardTakings
            ? {
                Cash: cashTakings,
                Card: cardTakings,
                'Not recorded': takings - cashTakings - cardTakings,
              }
            : {}
        }
        totalLabel="Takings"
        total={takings}
      />
      <DeductionList
        deductions={{
          'Tax collected': day.tax,
          'Fees and postage': day.fees,
          'Cost of goods sold': day.costOfGoodsSold,
        }}
        totalLabel="Profit before expenses"
        total={day.profit}
      />
      {day.expenses.length > 0 && (
        <Section title="Expenses">
          <ItemGroup>
            {day.expenses.map(({ id, category, note, amount }) => (
              <ValueRow
                key={id}
                title={EXPENSE_CATEGORY_LABELS[category]}
                caption={truncateNote(note)}
                value={formatCurrency(-amount)}
                onPress={() => router.push(`/expenses/${id}`)}
              />
            ))}
          </ItemGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
