import {
  findRow,
  getBatchName,
  getRow,
  listAbsorbingCounts,
  type CostChange,
  type OrderConflict,
  type RecordTables,
  type StockChange,
  type StockMovement,
  type Tables,
} from '@/domain';
import { formatDate } from '@/lib/calendar';
import { sortByKey } from '@/lib/collections';
import type { NumberFormatter } from '@/lib/number-format';

import { formatCount } from './phrases';

export function describeCostChanges(
  tables: RecordTables,
  changes: readonly CostChange[],
  { formatCurrency }: NumberFormatter,
) {
  return {
    title: `New cost for ${formatCount(changes.length, 'batch', 'batches')}`,
    message: 'The cost per candle, before and after. Your profit uses the new cost.',
    details: changes.map(({ batch, previous }) => ({
      label: getBatchName(tables, batch),
      caption: `Whole batch ${formatCurrency(previous.totalCost)} → ${formatCurrency(batch.totalCost)}`,
      value: `${formatCurrency(previous.unitCost)} → ${formatCurrency(batch.unitCost)}`,
    })),
    actions: [{ value: 'undo', label: 'Undo my change', variant: 'tinted' as const }],
    dismissLabel: 'Done',
  };
}

export const STOCK_CHANGE_MESSAGE =
  'Pourbook now adds up stock by date, not in the order you entered it. That changes these amounts. Your entries and batch costs are the same.';

export function describeStockChanges(
  tables: RecordTables,
  changes: readonly StockChange[],
  { formatInUnit }: NumberFormatter,
) {
  return changes.flatMap(({ materialId, previousOnHand, onHand }) => {
    const material = findRow(tables, 'materials', materialId);
    if (!material) return [];
    const amounts = [previousOnHand, onHand].map((amount) =>
      formatInUnit(amount, material.displayUnit),
    );
    return { label: material.name, value: amounts.join(' → ') };
  });
}

/** Says which later counts keep the previewed change from reaching today's stock, if any. */
export function describeAbsorbingCounts(
  previous: Tables,
  next: Tables | undefined,
): string | undefined {
  const [count, ...others] = next ? listAbsorbingCounts({ previous, next }) : [];
  if (!count) return undefined;
  const { name } = getRow(previous, 'materials', count.materialId);
  const text = `Your ${count.type === 'count' ? 'count' : 'opening stock'} of ${name} on ${formatDate(count.date)} comes after this, so its amount on hand won’t change.`;
  return others.length > 0
    ? `${text} The same goes for ${formatCount(others.length, 'other material')}.`
    : text;
}

const RECORD_NOUNS: Partial<Record<StockMovement['type'], string>> = {
  batch_use: 'pour',
  purchase: 'purchase',
  adjustment: 'removal',
};

/** Words the question about `conflicts`, which are of one kind. Yes means that they are reversed. */
export function describeOrderQuestion(tables: RecordTables, conflicts: readonly OrderConflict[]) {
  const [{ kind, earlier, later } = {}] = sortByKey(conflicts, (conflict) => conflict.earlier.date);
  if (!earlier || !later) throw new RangeError('conflicts must not be empty');
  const date = formatDate(earlier.date);
  if (kind === 'count') {
    return {
      title: `Did your count include this ${RECORD_NOUNS[later.type]}?`,
      message: `You also counted on ${date}. Say yes if you counted after this ${RECORD_NOUNS[later.type]}.`,
    };
  }
  const batchName =
    'batchId' in earlier && getBatchName(tables, getRow(tables, 'batches', earlier.batchId));
  if (conflicts.some((conflict) => conflict.later.type === 'opening_stock')) {
    return {
      title: 'Was that amount from before the pour?',
      message: `${batchName} was poured on ${date}, before the stock that you entered. Say yes if the pour should come out of that stock.`,
    };
  }
  return {
    title: 'Had the purchase arrived by the pour?',
    message: `${batchName}, poured on ${date}, used more than you had entered by then. Say yes to move the order of ${formatDate(later.date)} to just before that pour.`,
  };
}
