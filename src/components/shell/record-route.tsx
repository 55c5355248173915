import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { findRow, type RecordTableName, type RowTypes } from '@/domain';
import { useTables } from '@/hooks/use-tables';

import { MissingRecordScreen } from './missing-record-screen';

interface RecordRouteProps<Name extends RecordTableName> {
  tableName: Name;
  children(row: RowTypes[Name]): ReactNode;
}

/** Renders the row named by the `id` route parameter, or the not-found screen. */
export function RecordRoute<Name extends RecordTableName>({
  tableName,
  children,
}: RecordRouteProps<Name>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = findRow(useTables(), tableName, id);
  const [hasExisted] = useState(row !== undefined);
  const isFocused = useIsFocused();
  if (row) return children(row);
  // A screen that deleted its own row stays blank during its closing transition.
  return hasExisted && !isFocused ? null : <MissingRecordScreen />;
}
