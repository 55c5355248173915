import { useState, type ReactElement } from 'react';

import { Button } from './button';
import { ItemGroup } from './card';

/** Shows the first items of a list inside a scroll view, and more on request. `renderItem` sets the key. */
export function ExpandableGroup<Item>({
  items,
  renderItem,
  initialCount = 7,
}: {
  initialCount?: number;
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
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
