import { FlashList, useFlashListContext, type FlashListProps } from '@shopify/flash-list';
import { View, type ViewProps } from 'react-native';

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

/** The app's only use of FlashList. */
export function RecyclingList<Item>(props: Omit<FlashListProps<Item>, 'CellRendererComponent'>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // The default would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      CellRendererComponent={ListCell}
    />
  );
}
