import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { calculateStockValue, findCostOmissions, getBatchName } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { joinCaption } from '@/messages/phrases';

import { DateBox, FigureCard, ListItem, ListScreen } from '../ui';

export function StockValueList() {
  const tables = useTables();
  const { formatCurrency, formatInUnit, formatUnitCost } = useFormatter();
  const [date, setDate] = useState(useToday());
  const { materials, candles } = useMemo(() => calculateStockValue(tables, date), [tables, date]);
  const materialItems = materials.lines.map(
    ({ id, material: { name, onHand, displayUnit, avgUnitCost }, value }) => ({
      id,
      value,
      title: name,
      caption: `${formatInUnit(onHand, displayUnit)} at ${formatUnitCost(avgUnitCost, displayUnit)}`,
      onPress: () => router.push(`/materials/${id}`),
    }),
  );
  const candleItems = candles.lines.map(({ id, batch, value }) => ({
    id,
    value,
    title: getBatchName(tables, batch),
    caption: joinCaption(
      `${batch.unitsRemaining} at ${formatCurrency(batch.unitCost)}`,
      findCostOmissions(batch.recipeSnapshot) && INCOMPLETE_COST_LABEL,
    ),
    onPress: () => router.push(`/batches/${id}`),
  }));
  return (
    <ListScreen
      title="Stock value"
      header={
        <FigureCard
          label="Materials and candles, at cost"
          value={formatCurrency(materials.total + candles.total)}
        >
          <DateBox label="At the end of" value={date} onChange={setDate} />
        </FigureCard>
      }
      sections={[
        { key: 'Finished candles', items: candleItems },
        { key: 'Materials', items: materialItems },
      ]}
      getSectionTitle={({ key, items }) => ({
        title: key,
        value: formatCurrency(items === materialItems ? materials.total : candles.total),
      })}
      getItemKey={({ id }) => id}
      renderItem={(item) => <ListItem {...item} value={formatCurrency(item.value)} />}
      emptyView={{
        icon: 'cube',
        title: 'Nothing in stock',
        message: 'Add a purchase or pour a batch to see its value here.',
      }}
    />
  );
}
