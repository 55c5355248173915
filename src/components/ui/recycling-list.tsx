import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useDeferredValue, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { useChangeEffect } from '@/hooks/use-change-effect';

/** FlashList throws on a layout event that arrives after the data shrank below the cell's `index`. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/** Fills a phone's screen in two layout passes instead of five. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };
/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;

interface RecyclingListProps<Item> extends Omit<FlashListProps<Item>, 'CellRendererComponent'> {
  /** The list scrolls to its top when this changes. */
  scrollKey?: string;
}

/** The app's only use of FlashList. */
export function RecyclingList<Item>({ scrollKey, ...props }: RecyclingListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useChangeEffect(scrollKey, () => listRef.current?.scrollToTop({ animated: false }));
  // Rows beyond the viewport are drawn after the first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      ref={listRef}
      drawDistance={drawDistance}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      // The default would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      CellRendererComponent={ListCell}
    />
  );
}
