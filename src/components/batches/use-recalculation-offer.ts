import { useRuntime } from '@/context/runtime';
import {
  getBatchName,
  listCostChanges,
  recalculateBatchCosts,
  type CostChange,
  type TableChange,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { formatCount } from '@/wording/phrases';

export function useRecalculationOffer() {
  const { overlays, records } = useRuntime();
  const runCommand = useCommand();
  const { formatCurrency } = useFormatter();

  async function offerRecalculation(changes: readonly CostChange[]): Promise<void> {
    if (changes.length === 0) return;
    const choice = await overlays.showDialog({
      title: `Recalculate ${formatCount(changes.length, 'batch', 'batches')}?`,
      message:
        'Here is the cost per candle that your purchases now give. Recalculating also updates the profit on candles already sold.',
      details: changes.map(({ batch, unitCost, totalCost }) => ({
        label: getBatchName(records.getTables(), batch),
        caption: `Whole batch ${formatCurrency(batch.totalCost ?? 0)} to ${formatCurrency(totalCost)}`,
        value: `${formatCurrency(batch.unitCost ?? 0)} → ${formatCurrency(unitCost)}`,
      })),
      actions: [{ value: 'recalculate', label: 'Recalculate cost' }],
      dismissLabel: 'Keep old cost',
    });
    if (choice)
      runCommand(
        recalculateBatchCosts,
        { ids: changes.map(({ batch }) => batch.id) },
        { message: 'Cost recalculated', canUndo: true },
      );
  }

  /** Offers recalculation for the batches that a change to stock movements affected, if any. */
  function offerAfterChange(change: TableChange | undefined): void {
    if (change) void offerRecalculation(listCostChanges(change.previous, change.next));
  }

  return { offerRecalculation, offerAfterChange };
}
