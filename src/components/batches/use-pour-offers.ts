import { useRuntime } from '@/context/runtime';
import { getRow, movePlaceholderSales, type Tables } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { formatCount } from '@/messages/phrases';

import { useCureReminderOffer } from './use-cure-reminder-offer';

/** The questions that follow a pour: placeholder sales to move to it, then a cure reminder. */
export function usePourOffers(batchId: string) {
  const { overlays, records } = useRuntime();
  const runCommand = useCommand();
  const { offerCureReminder } = useCureReminderOffer(batchId);

  function countMovableUnits(): number {
    const next = records.tryCommand(movePlaceholderSales, { batchId });
    const countUnits = (tables: Tables) => getRow(tables, 'batches', batchId).unitsRemaining;
    return next ? countUnits(records.getTables()) - countUnits(next) : 0;
  }

  async function offerSaleMove(): Promise<void> {
    const count = countMovableUnits();
    if (count === 0) return;
    const choice = await overlays.showDialog({
      title: `Did ${formatCount(count, 'sold candle')} come from this batch?`,
      message:
        'You sold them before their pour was logged. Moving them takes them out of this batch, at its real cost.',
      actions: [{ value: 'move', label: 'Move them here' }],
      dismissLabel: 'Leave them',
    });
    if (choice)
      runCommand(movePlaceholderSales, { batchId }, { message: 'Sales moved', canUndo: true });
  }

  return {
    countMovableUnits,
    offerSaleMove,
    offerAfterPour: () => offerSaleMove().then(offerCureReminder),
  };
}
