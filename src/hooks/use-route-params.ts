import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { NumericRange } from '@/constants/limits';
import { dateSchema, findRow, type RecordTableName } from '@/domain';
import type { Period } from '@/lib/calendar';

import { useTables } from './use-tables';

/** Reads route parameters, which a deep link can set to anything. An invalid one counts as absent. */
export function useRouteParams() {
  const params = useLocalSearchParams();
  const tables = useTables();

  function getText(name: string): string | undefined {
    const value = params[name];
    return typeof value === 'string' ? value : undefined;
  }

  return {
    getText,
    getChoice: <Value extends string>(name: string, values: readonly Value[]) =>
      values.find((value) => value === getText(name)),
    getRecord: <Name extends RecordTableName>(name: string, tableName: Name) =>
      findRow(tables, tableName, getText(name)),
    getNumber(name: string, { min, max }: NumericRange): number | undefined {
      const value = Number(getText(name));
      return value >= min && value <= max ? value : undefined;
    },
  };
}

export function usePeriodParams(): Period | undefined {
  const params = useLocalSearchParams();
  const startDate = dateSchema.safeParse(params.startDate).data;
  const endDate = dateSchema.safeParse(params.endDate).data;
  return useMemo(
    () => (startDate && endDate ? { startDate, endDate } : undefined),
    [startDate, endDate],
  );
}
