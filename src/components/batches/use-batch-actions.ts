import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime';
import {
  cancelBatch,
  countSoldUnits,
  isProduced,
  markBatchCured,
  markBatchNotCured,
  repricePlaceholder,
  type Batch,
  type BatchStatus,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { usePaywall } from '@/hooks/use-paywall';
import { describeCancellation } from '@/messages/batch-messages';
import { formatCount } from '@/messages/phrases';

import type { MenuAction } from '../ui';
import { useCureReminderOffer } from './use-cure-reminder-offer';
import { usePourOffers } from './use-pour-offers';

/** Returns the actions that the batch's status allows. The first is its next step. */
export function useBatchActions(batch: Batch): [MenuAction, ...MenuAction[]] {
  const { overlays, records } = useRuntime();
  const formatter = useFormatter();
  const { openLimitedEditor } = usePaywall();
  const runCommand = useCommand();
  const { id, status } = batch;
  const hasUsedMaterials = isProduced(batch) && batch.recipeSnapshot !== undefined;
  const { findOfferedReminder, offerCureReminder } = useCureReminderOffer(id);

  const { countMovableUnits, offerSaleMove } = usePourOffers(id);

  async function confirmSoldOut() {
    const choice = await overlays.showDialog({
      title: `${formatCount(batch.unitsRemaining, 'candle')} left`,
      message: 'Say where they went, so that your profit stays right.',
      actions: [
        { value: 'sale', label: 'Record their sale' },
        { value: 'write_off', label: 'Write them off', variant: 'tinted' },
      ],
    });
    if (choice === 'sale') router.push(`/sales/new?batchId=${id}&qty=${batch.unitsRemaining}`);
    if (choice === 'write_off') router.push(`/batches/${id}/write-off?remainderReason=other`);
  }

  async function confirmCancel() {
    const cancelAction = { value: 'cancel', label: 'Cancel batch', variant: 'danger' } as const;
    const choice = await overlays.showDialog({
      title: 'Cancel this batch?',
      ...describeCancellation(
        batch,
        { previous: records.getTables(), next: records.previewCommand(cancelBatch, { id }) },
        formatter,
      ),
      actions: hasUsedMaterials
        ? [{ value: 'write_off', label: 'Write off instead', variant: 'tinted' }, cancelAction]
        : [cancelAction],
      dismissLabel: 'Keep batch',
    });
    if (choice === 'cancel')
      runCommand(cancelBatch, { id }, { message: 'Batch cancelled', canUndo: true });
    if (choice === 'write_off')
      router.push(`/batches/${id}/write-off?remainderReason=failed_batch`);
  }

  const edit = {
    label: hasUsedMaterials ? 'Correct pour' : 'Edit batch',
    onPress: () => router.push(`/batches/${id}/edit`),
  };
  const sell = { label: 'Record sale', onPress: () => router.push(`/sales/new?batchId=${id}`) };
  const makeAgain = {
    label: 'Make again',
    onPress: () => router.push(`/batches/new?sourceId=${id}`),
  };
  const openRecipe = {
    label: 'Open recipe',
    onPress: () => router.push(`/recipes/${batch.recipeId}`),
  };
  const remind = findOfferedReminder()
    ? { label: 'Remind me when cured', onPress: offerCureReminder }
    : {
        label: 'Add reminder',
        onPress: () => openLimitedEditor('reminder_limit', `/reminders/new?batchId=${id}`),
      };
  const cancel: MenuAction[] =
    countSoldUnits(batch) === 0
      ? [{ label: 'Cancel batch', variant: 'danger', onPress: confirmCancel }]
      : [];
  const markNotCured =
    hasUsedMaterials && batch.curedDate
      ? [
          {
            label: 'Mark not cured',
            onPress: () =>
              runCommand(markBatchNotCured, { id }, { message: 'Curing again', canUndo: true }),
          },
        ]
      : [];
  const inStockActions = [
    { label: 'Write off', onPress: () => router.push(`/batches/${id}/write-off`) },
    { label: 'Mark sold out', onPress: confirmSoldOut },
    ...markNotCured,
    ...(batch.unitsRemaining > 0 && countMovableUnits() > 0
      ? [{ label: 'Move earlier sales here', onPress: offerSaleMove }]
      : []),
    edit,
    makeAgain,
    openRecipe,
    remind,
    ...cancel,
  ];
  const actionsByStatus: Record<BatchStatus, [MenuAction, ...MenuAction[]]> = {
    planned: [
      { label: 'Mark poured', onPress: () => router.push(`/batches/${id}/pour`) },
      edit,
      openRecipe,
      remind,
      ...cancel,
    ],
    poured: [
      {
        label: 'Mark cured',
        onPress: () =>
          runCommand(markBatchCured, { id }, { message: 'Marked cured', canUndo: true }),
      },
      sell,
      ...inStockActions,
    ],
    cured: [sell, ...inStockActions],
    sold_out: [makeAgain, edit, ...markNotCured, openRecipe, remind],
    cancelled: [makeAgain, openRecipe],
  };
  if (!isProduced(batch) || !batch.placeholder) return actionsByStatus[status];
  return [
    {
      label: 'Log the pour',
      onPress: () => router.replace(`/batches/new?recipeId=${batch.recipeId}`),
    },
    openRecipe,
    {
      label: 'Use today’s recipe cost',
      onPress: () =>
        runCommand(repricePlaceholder, { id }, { message: 'Cost updated', canUndo: true }),
    },
    ...(batch.unitsRemaining > 0 ? inStockActions.slice(0, 1) : []),
  ];
}
