import { router } from 'expo-router';
import { useMemo } from 'react';

import {
  calculateProfitAfterLosses,
  getBatchName,
  hasIncompleteCost,
  isProduced,
  listIncompleteCostBatches,
  selectSales,
  type ProfitEstimate,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import type { Period } from '@/lib/calendar';

import { Banner, ItemGroup, ValueRow } from '../ui';

/** What the estimate does not include: incomplete batch costs and stock losses. */
export function EstimateNotes({ estimate, period }: { estimate: ProfitEstimate; period: Period }) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const [batch, ...otherBatches] = useMemo(
    () =>
      tables.batches.filter(isProduced).some(hasIncompleteCost)
        ? listIncompleteCostBatches(tables, selectSales(tables, { period }))
        : [],
    [tables, period],
  );
  return (
    <>
      {batch && (
        <Banner
          message={`Profit is too high: the cost of ${getBatchName(tables, batch)}${otherBatches.length > 0 ? ` and ${otherBatches.length} more` : ''} leaves out a material.`}
          action={{ label: 'Open batch', onPress: () => router.push(`/batches/${batch.id}`) }}
        />
      )}
      {estimate.stockLosses !== 0 && (
        <ItemGroup>
          <ValueRow
            title="Stock losses"
            value={formatCurrency(estimate.stockLosses)}
            onPress={() => router.push({ pathname: '/report/losses', params: { ...period } })}
          />
          <ValueRow
            isTotal
            title="Profit after losses"
            value={formatCurrency(calculateProfitAfterLosses(estimate))}
          />
        </ItemGroup>
      )}
    </>
  );
}
