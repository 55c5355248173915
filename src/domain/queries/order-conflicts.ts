import type { ReplayEntry } from '../ledger/replay';
import { getStockHistory, listHistoryChanges } from '../ledger/stock-history';
import { hasPrice, type StockMovement } from '../schemas/movement';
import type { TableChange } from '../schemas/tables';

/** Two movements of one material, in ledger order, of which `later` may really have come first. */
export interface OrderConflict {
  /**
   * `count`: `earlier` is a count on the date of `later`, which it may include.
   * `supply`: `earlier` is a pour, which may have used the opening stock or purchase `later`.
   */
  kind: 'count' | 'supply';
  earlier: StockMovement;
  later: StockMovement;
}

const MAX_UNCOVERED_RATIO = 0.1;

function isUncoveredUse({ movement, isSkipped, quantity, onHand }: ReplayEntry): boolean {
  return (
    movement.type === 'batch_use' &&
    !isSkipped &&
    quantity < 0 &&
    onHand / quantity > MAX_UNCOVERED_RATIO
  );
}

function findCountConflict(
  later: StockMovement,
  precedingEntries: readonly ReplayEntry[],
): OrderConflict | undefined {
  const isRemoval = later.type === 'adjustment' && later.quantity < 0;
  if (!isRemoval && later.type !== 'purchase' && later.type !== 'batch_use') return undefined;
  const count = precedingEntries.findLast(({ movement }) => movement.type === 'count')?.movement;
  return count?.date === later.date ? { kind: 'count', earlier: count, later } : undefined;
}

function findSupplyConflict(
  entry: ReplayEntry,
  precedingEntries: readonly ReplayEntry[],
  followingEntries: readonly ReplayEntry[],
): OrderConflict | undefined {
  if (entry.movement.type === 'purchase') {
    const startIndex = precedingEntries.findLastIndex(({ movement }) => hasPrice(movement)) + 1;
    const use = precedingEntries.slice(startIndex).find(isUncoveredUse);
    return use && { kind: 'supply', earlier: use.movement, later: entry.movement };
  }
  if (entry.movement.type !== 'batch_use') return undefined;
  const findFollowing = (type: StockMovement['type']) =>
    followingEntries.find(({ movement }) => movement.type === type)?.movement;
  const later =
    findFollowing('opening_stock') ??
    (isUncoveredUse(entry) ? findFollowing('purchase') : undefined);
  return later && { kind: 'supply', earlier: entry.movement, later };
}

/** Lists the conflicts of the movements to which a change gives a new position. */
export function listOrderConflicts({ previous, next }: TableChange): OrderConflict[] {
  return listHistoryChanges(previous, next).flatMap(
    ({ materialId, previousEntries, nextEntries }) => {
      const previousDates = new Map(
        previousEntries.map(({ movement }) => [movement.id, movement.date]),
      );
      const history = getStockHistory(next, materialId);
      return nextEntries
        .filter(({ movement }) => previousDates.get(movement.id) !== movement.date)
        .flatMap((entry) => {
          const index = history.lastIndexOf(entry);
          const precedingEntries = history.slice(0, index);
          return [
            findSupplyConflict(entry, precedingEntries, history.slice(index + 1)),
            findCountConflict(entry.movement, precedingEntries),
          ].filter((conflict) => conflict !== undefined);
        });
    },
  );
}
