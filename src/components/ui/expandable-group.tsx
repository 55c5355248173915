import { useState, type ReactElement } from 'react';

import { Button } from './button';
import { ItemGroup } from './card';

const INITIAL_ITEM_COUNT = 7;

/** Shows the first items of a list inside a scroll view, and more on request. `renderItem` sets the key. */
export function ExpandableGroup<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      <ItemGroup>{items.slice(0, visibleCount).map(renderItem)}</ItemGroup>
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount})`}
          variant="neutral"
          onPress={() => setVisibleCount(visibleCount * 4)}
        />
      )}
    </>
  );
}
