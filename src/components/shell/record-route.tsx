import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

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
  return row ? children(row) : <MissingRecordScreen />;
}
