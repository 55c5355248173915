import { router } from 'expo-router';

import { calculateRestockTotal, listRestockItems } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { joinCaption } from '@/messages/phrases';

import { Banner, FigureCard, ListItem, ListScreen } from '../ui';

export function RestockList() {
  const { formatCurrency, formatInUnit } = useFormatter();
  const items = listRestockItems(useTables());
  return (
    <ListScreen
      title="Restock list"
      header={
        items.length > 0 && (
          <FigureCard
            label="Estimated cost"
            value={formatCurrency(calculateRestockTotal(items))}
            caption="Covers your planned batches and leaves twice the reorder level. Tap an item when you’ve bought it."
          >
            {items.some(({ estimatedCost }) => estimatedCost === undefined) && (
              <Banner message="This leaves out materials with no purchase yet." />
            )}
          </FigureCard>
        )
      }
      sections={[{ key: '', items }]}
      getItemKey={({ material }) => material.id}
      renderItem={({
        material: { id, name, displayUnit, onHand, supplierNote },
        reserved,
        quantityToBuy,
        estimatedCost,
      }) => (
        <ListItem
          title={name}
          caption={joinCaption(
            `${formatInUnit(onHand, displayUnit)} on hand`,
            reserved > 0 && `${formatInUnit(reserved, displayUnit)} reserved`,
          )}
          note={supplierNote}
          value={quantityToBuy > 0 ? `Buy ${formatInUnit(quantityToBuy, displayUnit)}` : 'Buy some'}
          valueCaption={
            estimatedCost === undefined ? 'No price yet' : `about ${formatCurrency(estimatedCost)}`
          }
          onPress={() => router.push(`/purchases/new?materialId=${id}&quantity=${quantityToBuy}`)}
        />
      )}
      emptyView={{
        icon: 'checkmark-circle',
        title: 'Nothing to restock',
        message:
          'Materials appear here when they reach their reorder level, or would after your planned batches.',
      }}
    />
  );
}
