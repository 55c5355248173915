import {
  countSoldUnits,
  getRow,
  isProduced,
  listBatchCostLines,
  listRepricedBatches,
  listStockChanges,
  type Batch,
  type TableChange,
  type Temperatures,
} from '@/domain';
import { addQuantities } from '@/lib/decimal';
import type { NumberFormatter } from '@/lib/number-format';
import { deviceLocale } from '@/services/device-locale';

import { BATCH_STATUS_LABELS, WRITE_OFF_REASON_LABELS } from './labels';
import { formatCount, joinCaption } from './phrases';

export function getBatchStatusLabel(batch: Batch): string {
  return batch.status === 'sold_out' && countSoldUnits(batch) === 0
    ? 'Written off'
    : BATCH_STATUS_LABELS[batch.status];
}

export function formatTemperatures(temperatures: Temperatures | undefined): string | undefined {
  if (!temperatures) return undefined;
  const { unit, oilAdded, poured, room } = temperatures;
  return joinCaption(
    ...Object.entries({ Oil: oilAdded, Pour: poured, Room: room }).map(
      ([label, value]) =>
        value !== undefined &&
        `${label}\u00a0${String(value).replace('.', deviceLocale.decimalSeparator)}\u00a0°${unit}`,
    ),
  );
}

/** Says what cancelling `batch` does, from the tables before and after that command. */
export function describeCancellation(
  batch: Batch,
  { previous, next }: TableChange,
  { formatInUnit }: NumberFormatter,
) {
  const stockChanges = listStockChanges(previous, next);
  const uses = isProduced(batch) ? listBatchCostLines(previous, batch.id) : [];
  const burnTestCount = previous.burnTests.length - next.burnTests.length;
  const repricedCount = listRepricedBatches({ previous, next }).length;
  const sentences = [
    uses.length > 0
      ? 'It will count as never poured. If the candles were ruined, write them off instead.'
      : 'It stays in your list as cancelled. Your materials don’t change.',
    burnTestCount > 0 && `This deletes its ${formatCount(burnTestCount, 'burn test')}.`,
    repricedCount > 0 &&
      `The cost of ${formatCount(repricedCount, 'later batch', 'later batches')} changes.`,
  ];
  return {
    message: sentences.filter(Boolean).join(' '),
    details: [
      ...batch.writeOffs.map(({ reason, quantity }) => ({
        label: `${WRITE_OFF_REASON_LABELS[reason]}, ${formatCount(quantity, 'candle')}`,
        value: 'Write-off deleted',
      })),
      ...uses.map(({ materialId }) => {
        const { name, displayUnit } = getRow(next, 'materials', materialId);
        const change = stockChanges.find((candidate) => candidate.materialId === materialId);
        return change
          ? {
              label: name,
              value: `${formatInUnit(addQuantities(change.onHand, -change.previousOnHand), displayUnit)} back`,
            }
          : { label: name, caption: 'You’ve counted it since', value: 'None back' };
      }),
    ],
  };
}
