import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type PropsWithChildren } from 'react';

import { useRuntime } from '@/context/runtime';
import { createScreenTablesStore, ScreenTablesContext } from '@/context/screen-tables';

/** Passes writes on to a screen only while it is focused, so that covered screens recompute nothing. */
function ScreenScope({ children }: PropsWithChildren) {
  const { records } = useRuntime();
  const isFocused = useIsFocused();
  const [store] = useState(() => createScreenTablesStore(records.getTables()));
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    store.setState({ tables: records.getTables(), isFrozen: false });
    return records.state.subscribe(
      ({ tables }) => store.getState().isFrozen || store.setState({ tables }),
    );
  }, [isFocused, records, store]);
  return <ScreenTablesContext value={store}>{children}</ScreenTablesContext>;
}

export function renderScreenScope({ children }: PropsWithChildren) {
  return <ScreenScope>{children}</ScreenScope>;
}
