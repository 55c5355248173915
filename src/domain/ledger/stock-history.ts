import type { IsoDate } from '@/lib/calendar';
import { countCommonPrefix, sliceChangedRange, sortByKey } from '@/lib/collections';
import { memoizeGrouping } from '@/lib/incremental-grouping';
import { memoizeByIdentity } from '@/lib/memoize';

import {
  hasPrice,
  type OpeningStock,
  type Purchase,
  type StockMovement,
} from '../schemas/movement';
import type { RecordTables } from '../schemas/tables';
import { replayMovements, type ReplayEntry } from './replay';

const groupByMaterial = memoizeGrouping((movement: StockMovement) => movement.materialId);

/** The latest replay of each material, keyed by its first entered movement. */
const latestReplays = new WeakMap<StockMovement, readonly ReplayEntry[]>();

/** Ledger order is date, then entry order, which is the order of the table. */
export function sortInLedgerOrder<Row extends { date: IsoDate }>(rows: readonly Row[]): Row[] {
  return sortByKey(rows, (row) => row.date);
}

const replayGroup = memoizeByIdentity((group: readonly StockMovement[]) => {
  const [cacheKey] = group;
  if (!cacheKey) return [];
  const entries = replayMovements(sortInLedgerOrder(group), latestReplays.get(cacheKey));
  latestReplays.set(cacheKey, entries);
  return entries;
});

/** Returns the material's movements in ledger order, each with its running balance. */
export function getStockHistory(
  tables: Pick<RecordTables, 'movements'>,
  materialId: string,
): readonly ReplayEntry[] {
  return replayGroup(groupByMaterial(tables.movements).get(materialId) ?? []);
}

/** The entries of one material from the first that a change affects, before and after that change. */
export interface HistoryChange {
  materialId: string;
  previousEntries: readonly ReplayEntry[];
  nextEntries: readonly ReplayEntry[];
}

export function listHistoryChanges(previous: RecordTables, next: RecordTables): HistoryChange[] {
  const { removed, added } = sliceChangedRange(previous.movements, next.movements);
  const materialIds = new Set(removed.concat(added).map((movement) => movement.materialId));
  return Array.from(materialIds, (materialId) => {
    const previousHistory = getStockHistory(previous, materialId);
    const nextHistory = getStockHistory(next, materialId);
    const startIndex = countCommonPrefix(previousHistory, nextHistory);
    return {
      materialId,
      previousEntries: previousHistory.slice(startIndex),
      nextEntries: nextHistory.slice(startIndex),
    };
  });
}

export function findLastPricedMovement(
  history: readonly ReplayEntry[],
): Purchase | OpeningStock | undefined {
  const movement = history.findLast((entry) => hasPrice(entry.movement))?.movement;
  return movement && hasPrice(movement) ? movement : undefined;
}
