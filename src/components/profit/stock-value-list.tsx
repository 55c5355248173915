import { router } from 'expo-router';

import { calculateStockValue, findCostOmissions, getBatchName } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { INCOMPLETE_COST_LABEL } from '@/wording/labels';
import { joinCaption } from '@/wording/phrases';

import { ListItem, ListScreen } from '../ui';

export function StockValueList() {
  const tables = useTables();
  const { formatCurrency, formatQuantity, formatUnitCost } = useFormatter();
  const { materials, candles } = calculateStockValue(tables);
  const materialItems = materials.lines.map(
    ({ id, material: { name, onHand, unit, avgUnitCost }, value }) => ({
      id,
      value,
      title: name,
      caption: `${formatQuantity(onHand, unit)} at ${formatUnitCost(avgUnitCost, unit)}`,
      onPress: () => router.push(`/materials/${id}`),
    }),
  );
  const candleItems = candles.lines.map(({ id, batch, value }) => ({
    id,
    value,
    title: getBatchName(tables, batch),
    caption: joinCaption(
      `${batch.unitsRemaining} at ${formatCurrency(batch.unitCost ?? 0)}`,
      findCostOmissions(batch.recipeSnapshot) && INCOMPLETE_COST_LABEL,
    ),
    onPress: () => router.push(`/batches/${id}`),
  }));
  return (
    <ListScreen
      title="Stock value"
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
